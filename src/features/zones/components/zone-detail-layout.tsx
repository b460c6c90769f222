import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, type ReactNode, type Ref, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { useNavigateBack } from '@/components/use-navigate-back';
import { applyOpacity } from '@/theme/color';
import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { SHEET_OVERLAP, ZONE_MAP_HEIGHT } from './zone-map';

interface ZoneDetailLayoutProps extends PropsWithChildren {
  scrollRef: Ref<ScrollView>;
  map: ReactNode;
  /** Floats over the map, opposite the Back button. */
  action: ReactNode;
  footer: ReactNode;
}

/** A map with a sheet of content that scrolls up over the screen, above a fixed footer. */
export function ZoneDetailLayout({
  scrollRef,
  map,
  action,
  footer,
  children,
}: ZoneDetailLayoutProps) {
  const styles = useStyles();
  const { land } = useTheme().map;
  const insets = useSafeAreaInsets();
  const navigateBack = useNavigateBack();
  const [isMapHidden, setIsMapHidden] = useState(false);

  return (
    <View style={styles.screen}>
      <ScrollView
        ref={scrollRef}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsMapHidden(nativeEvent.contentOffset.y > ZONE_MAP_HEIGHT)
        }
      >
        {map}
        {/* Keeps the status bar legible over the curb lines. */}
        <LinearGradient
          colors={[land, applyOpacity(land, 0)]}
          locations={[0.4, 1]}
          style={[styles.scrim, { height: insets.top + spacing.lg }]}
        />
        <Row justify="space-between" style={[styles.buttons, { top: insets.top + spacing.sm }]}>
          <IconButton icon="chevron-back" label="Back" variant="floating" onPress={navigateBack} />
          {action}
        </Row>
        <View style={styles.sheet}>
          <View style={[styles.column, styles.content]}>{children}</View>
        </View>
      </ScrollView>
      {isMapHidden && <View style={[styles.statusBarCover, { height: insets.top }]} />}
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        <View style={styles.column}>{footer}</View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  buttons: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  sheet: {
    marginTop: -SHEET_OVERLAP,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  content: { gap: 14, paddingVertical: 20 },
  statusBarCover: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.card },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
