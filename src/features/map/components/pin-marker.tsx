import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme/use-theme';

/** A 44 dp pin whose tip is at the bottom center. */
export function PinMarker() {
  const { colors } = useTheme();
  return (
    <Svg width={44} height={44} viewBox="0 0 44 44">
      <Path
        d="M22 42.5C13 32 7.5 24.5 7.5 16.5a14.5 14.5 0 0 1 29 0C36.5 24.5 31 32 22 42.5Z"
        fill={colors.primary}
        stroke={colors.onPrimary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={22} cy={16.5} r={5} fill={colors.onPrimary} />
    </Svg>
  );
}
