import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/lib/use-is-large-text';
import type { Tone } from '@/theme/palettes';

import { Card } from './card';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface StatTileProps {
  icon: IconName;
  tone?: Tone;
  value: string;
  label: string;
  onPress?(): void;
}

export function StatTile({ icon, tone, value, label, onPress }: StatTileProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card onPress={onPress} style={styles.tile}>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View>
        <Text variant={value.length > 6 ? 'cardTitle' : 'stat'} weight="bold" style={styles.value}>
          {value}
        </Text>
        <Text variant="caption">{label}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 }, value: { lineHeight: 34 } });
