import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/use-theme';

const OPEN_SPOT_COLOR = '#6EE7B7';

/** An E whose middle arm is a dashed lane line. Keep it equal to assets/source/mark.svg. */
export function BrandMark({ size = 48 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={colors.primary} />
        <G fill="none" strokeWidth={11} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M69 28H40a9 9 0 0 0-9 9V63a9 9 0 0 0 9 9H69M31 50H44"
            stroke={colors.onPrimary}
          />
          <Path d="M60 50H69" stroke={OPEN_SPOT_COLOR} />
        </G>
      </Svg>
    </View>
  );
}
