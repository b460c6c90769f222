import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/use-theme';

const STROKE_WIDTH = 14;

interface DonutProps extends PropsWithChildren {
  /** The filled fraction, clamped to between 0 and 1. */
  progress: number;
  tone?: Tone;
  size?: number;
}

/** A progress ring. `children` are centered and must state the value in text. */
export function Donut({ progress, tone = 'accent', size = 168, children }: DonutProps) {
  const { colors, map } = useTheme();
  // The light palette's `warning` is darkened for text, and reads as brown in a wide stroke.
  const strokeColors = { ...colors, accent: colors.primary, warning: map.limited };
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.track} />
          {progress > 0 && (
            <Circle
              {...ring}
              stroke={strokeColors[tone]}
              strokeLinecap="round"
              strokeDasharray={[circumference * Math.min(progress, 1), circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: STROKE_WIDTH,
  },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
