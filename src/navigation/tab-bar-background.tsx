import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/use-theme';

/** Returns the top edge: a line with a notch that is concentric with the 64 dp center button. */
function buildEdgePath(width: number): string {
  const center = width / 2;
  return [
    `M0 0.5 H${center - 55}`,
    `Q${center - 42.5} 0.5 ${center - 40.4} 12.8`,
    `A41 41 0 0 0 ${center + 40.4} 12.8`,
    `Q${center + 42.5} 0.5 ${center + 55} 0.5`,
    `H${width}`,
  ].join(' ');
}

export function TabBarBackground({ height }: { height: number }) {
  const { colors } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth);
  const edgePath = buildEdgePath(width);

  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.background, { height }]}
    >
      <Svg width={width} height={height}>
        <Rect width={width} height={height} fill={colors.background} />
        <Path d={`${edgePath} V${height} H0 Z`} fill={colors.card} />
        <Path d={edgePath} fill="none" stroke={colors.border} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', left: 0, right: 0, bottom: 0, overflow: 'hidden' },
});
