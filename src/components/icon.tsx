import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';

import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/use-theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
