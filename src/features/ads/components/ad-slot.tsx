import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { BrandMark } from '@/components/brand-mark';
import { Card } from '@/components/card';
import { InlineAction } from '@/components/inline-action';
import { ListRow } from '@/components/list-row';
import { Row } from '@/components/row';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { useIsPremium } from '@/features/premium/hooks/use-is-premium';
import type { AdPlacement } from '@/services/ads';
import { useServices } from '@/services/services';
import { spacing } from '@/theme/metrics';

interface AdSlotProps {
  placement: AdPlacement;
  style?: StyleProp<ViewStyle>;
}

/** A labelled ad, in line with the content. Premium users see none and request none. */
export function AdSlot({ placement, style }: AdSlotProps) {
  const { ads } = useServices();
  const navigation = useNavigation();
  const openPath = useLinkTo();
  const isVisible = useIsPremium() === false;
  const { data: ad } = useQuery({
    queryKey: ['ad', placement],
    queryFn: () => ads.loadAd(placement),
    enabled: isVisible,
    meta: { persist: false },
  });
  if (!isVisible || !ad) return null;

  return (
    <Card isPadded={false} aria-label="Advertisement" style={style}>
      <Row style={styles.header}>
        <StatusChip label="Ad" />
        <Text variant="caption" style={styles.advertiser}>
          {ad.advertiser}
        </Text>
        <InlineAction label="Remove ads" onPress={() => navigation.navigate('Premium')} />
      </Row>
      <ListRow
        leading={<BrandMark size={40} />}
        title={ad.title}
        subtitle={ad.message}
        onPress={() => openPath(ad.path)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  advertiser: { flex: 1 },
});
