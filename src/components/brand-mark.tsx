import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/use-theme';

const OPEN_CURB_COLOR = '#6EE7B7';

/** An E drawn as a street: two curbs, one of them open, around a dashed center line. */
export function BrandMark({ size = 48 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={colors.primary} />
        <G fill="none" stroke={colors.onPrimary} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M31 28V72H70" strokeWidth={11} />
          <Path d="M47 28H70" strokeWidth={11} stroke={OPEN_CURB_COLOR} />
          <Path d="M45 50H52M63 50H70" strokeWidth={6} />
        </G>
      </Svg>
    </View>
  );
}
