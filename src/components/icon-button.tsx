import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import type { ColorName } from '@/theme/palettes';

import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: 'plain' | 'filled' | 'floating';
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  size = variant === 'plain' ? 24 : 22,
  isDisabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={size} color={color} />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  filled: { backgroundColor: colors.input },
  floating: {
    width: sizes.control,
    height: sizes.control,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    boxShadow: shadows.floating,
  },
}));
