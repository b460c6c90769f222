import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { applyOpacity } from '@/theme/color';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

const BLOCK_SIZE = 96;
const CURB_OFFSET = 10;
const CORNER_INSET = 19;
const STREET_INDEXES = [-4, -3, -2, -1, 0, 1, 2, 3, 4];
const CURB_STATES = ['open', 'unknown', 'limited', 'open', 'unknown', 'full', 'unknown'] as const;

/** One path per availability state, covering both curbs of every block. */
const curbPaths = { open: '', limited: '', full: '', unknown: '' };
STREET_INDEXES.forEach((street, streetIndex) =>
  STREET_INDEXES.forEach((block, blockIndex) =>
    [-CURB_OFFSET, CURB_OFFSET].forEach((offset, sideIndex) => {
      const across = street * BLOCK_SIZE + offset;
      const along = block * BLOCK_SIZE + CORNER_INSET;
      const length = BLOCK_SIZE - 2 * CORNER_INSET;
      const seed = streetIndex * 3 + blockIndex * 2 + sideIndex * 4;
      curbPaths[getCurbState(seed)] += `M${along} ${across}h${length}`;
      curbPaths[getCurbState(seed + 5)] += `M${across} ${along}v${length}`;
    }),
  ),
);

const streetPath = STREET_INDEXES.map(
  (index) => `M-500 ${index * BLOCK_SIZE}H500M${index * BLOCK_SIZE} -500V500`,
).join('');

function getCurbState(seed: number) {
  return CURB_STATES[seed % CURB_STATES.length] ?? 'unknown';
}

interface StreetIllustrationProps extends PropsWithChildren {
  hasLocationDot?: boolean;
}

/** A decorative street grid in the map's colors. `children` are centered over it. */
export function StreetIllustration({ hasLocationDot = false, children }: StreetIllustrationProps) {
  const { map, colors } = useTheme();
  const transparent = applyOpacity(colors.background, 0);

  return (
    <View aria-hidden style={styles.frame}>
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="-200 -200 400 400"
          preserveAspectRatio="xMidYMid slice"
        >
          <G transform="rotate(-45)" fill="none" strokeLinecap="round">
            <Rect x={BLOCK_SIZE} y={0} width={BLOCK_SIZE} height={BLOCK_SIZE} fill={map.park} />
            <Path d={streetPath} stroke={map.road} strokeWidth={16} />
            {(['unknown', 'open', 'limited', 'full'] as const).map((state) => (
              <Path
                key={state}
                d={curbPaths[state]}
                stroke={map[state]}
                strokeWidth={state === 'unknown' ? 2 : 4.5}
              />
            ))}
          </G>
          {hasLocationDot && (
            <G fill={map.userLocation}>
              <Circle r={84} opacity={0.12} />
              <Circle r={44} opacity={0.2} />
              <Circle r={13} stroke={colors.onPrimary} strokeWidth={5} />
            </G>
          )}
        </Svg>
      </View>
      <LinearGradient
        colors={[colors.background, transparent, transparent, colors.background]}
        locations={[0, 0.35, 0.6, 1]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    overflow: 'hidden',
  },
});
