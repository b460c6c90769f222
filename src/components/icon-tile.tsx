import { View } from 'react-native';

import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/use-theme';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps) {
  const { tones } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size / 4,
        borderWidth: 1,
        borderColor: tones[tone].subtleBorder,
        backgroundColor: tones[tone].fill,
      }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}
