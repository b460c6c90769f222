import { StyleSheet } from 'react-native';

import { sizes } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';

import type { Action } from './button';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

/** A text button without padding, for the end of a banner, toast or section label. */
export function InlineAction({ label, onPress, color = 'accent' }: Action & { color?: ColorName }) {
  return (
    <PressableScale onPress={() => onPress()} style={styles.action}>
      <Text variant="label" weight="semibold" color={color} align="center">
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
