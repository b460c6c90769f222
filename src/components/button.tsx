import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/use-theme';

import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

const labelColors = {
  primary: 'onPrimary',
  outlined: 'text',
  tonal: 'accent',
  text: 'accent',
  floating: 'text',
  danger: 'onPrimary',
  dangerText: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof labelColors;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` as the accessible name. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** The action of a banner, toast or empty state. */
export type Action = Pick<ButtonProps, 'label' | 'onPress'>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = labelColors[variant];

  return (
    <PressableScale
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
        <Text
          variant={isCompact ? 'label' : 'bodyStrong'}
          weight="semibold"
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.content]}>
          <ActivityIndicator color={colors[color]} />
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, tones, radii, shadows, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  outlined: { backgroundColor: colors.card, borderColor: colors.inputBorder },
  tonal: { backgroundColor: tones.accent.fill, borderColor: tones.accent.subtleBorder },
  text: {},
  floating: {
    backgroundColor: colors.card,
    borderColor: colors.floatingBorder,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  danger: { backgroundColor: colors.dangerFill },
  dangerText: {},
}));
