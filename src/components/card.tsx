import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { createStyles } from '@/theme/create-styles';
import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/use-theme';

import { PressableScale } from './pressable-scale';
import { useFadeInStyle } from './use-fade-in-style';

interface CardProps extends PropsWithChildren {
  onPress?(): void;
  /** The tone of a status stripe on the left edge. */
  stripe?: Tone;
  isPadded?: boolean;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, stripe, isPadded = true, style, children, ...props }: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const fadeInStyle = useFadeInStyle();
  const cardStyle = [styles.card, isPadded && styles.padded, style, fadeInStyle];
  const content = (
    <>
      {stripe && <View style={[styles.stripe, { backgroundColor: colors[stripe] }]} />}
      {children}
    </>
  );

  return onPress ? (
    <PressableScale {...props} onPress={() => onPress()} style={cardStyle}>
      {content}
    </PressableScale>
  ) : (
    <Animated.View {...props} role={props['aria-label'] ? 'group' : undefined} style={cardStyle}>
      {content}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
}));
