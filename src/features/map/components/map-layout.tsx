import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomClearance } from '@/components/use-bottom-clearance';
import { applyOpacity } from '@/theme/color';
import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

interface MapLayoutProps {
  /** Receives the heights that `header` and `card` cover. */
  renderMap(padding: { top: number; bottom: number }): ReactNode;
  header: ReactNode;
  notices: ReactNode;
  controls: ReactNode;
  card: ReactNode;
  onWidthChange(width: number): void;
}

/** A full-screen map under floating controls. Touches between the controls reach the map. */
export function MapLayout({
  renderMap,
  header,
  notices,
  controls,
  card,
  onWidthChange,
}: MapLayoutProps) {
  const styles = useStyles();
  const { land } = useTheme().map;
  const top = useSafeAreaInsets().top + spacing.sm;
  const bottom = useBottomClearance() + spacing.xs;
  const [headerHeight, setHeaderHeight] = useState(104);
  const [cardHeight, setCardHeight] = useState(104);

  return (
    <View
      style={styles.screen}
      // A screen below the top of the stack can be laid out with no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onWidthChange(layout.width)}
    >
      {renderMap({ top: top + headerHeight, bottom: bottom + cardHeight })}
      <LinearGradient
        colors={[land, applyOpacity(land, 0)]}
        locations={[0.4, 1]}
        style={[styles.scrim, { height: top + 56 }]}
      />
      <View style={[styles.overlay, { paddingTop: top, paddingBottom: bottom }]}>
        <View
          style={styles.group}
          onLayout={({ nativeEvent: { layout } }) => setHeaderHeight(layout.height || headerHeight)}
        >
          {header}
        </View>
        <View style={[styles.group, styles.notices]}>{notices}</View>
        <View style={styles.group}>{controls}</View>
        <View
          onLayout={({ nativeEvent: { layout } }) => setCardHeight(layout.height || cardHeight)}
        >
          {card}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ map, sizes }) => ({
  screen: { flex: 1, backgroundColor: map.land },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  overlay: {
    flex: 1,
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  group: { gap: spacing.sm, pointerEvents: 'box-none' },
  notices: { flex: 1 },
}));
