import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/lib/use-is-large-text';
import { spacing } from '@/theme/metrics';

/** Lays tiles out in two columns, or in one when the system text size is large. */
export function TileGrid({ children }: PropsWithChildren) {
  const flexBasis = useIsLargeText() ? '100%' : '40%';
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
