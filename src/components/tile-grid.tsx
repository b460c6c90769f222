import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/metrics';

const SINGLE_COLUMN_FONT_SCALE = 1.5;

/** Lays tiles out in two columns, or in one when the system text size is large. */
export function TileGrid({ children }: PropsWithChildren) {
  const flexBasis = useWindowDimensions().fontScale >= SINGLE_COLUMN_FONT_SCALE ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexBasis }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
