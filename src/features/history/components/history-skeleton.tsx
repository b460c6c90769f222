import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Row } from '@/components/row';
import { Skeleton, SkeletonList } from '@/components/skeleton';
import { spacing } from '@/theme/metrics';

const BAR_HEIGHT_RATIOS = [0.4, 0.6, 0.5, 0.8, 1, 0.7];

export function ChartSkeleton({ height }: { height: number }) {
  return (
    <Row accessible role="progressbar" aria-label="Loading" align="flex-end" justify="space-around">
      {BAR_HEIGHT_RATIOS.map((ratio) => (
        <Skeleton key={ratio} width={26} height={height * ratio} />
      ))}
    </Row>
  );
}

export function HistorySkeleton() {
  return (
    <View style={styles.page}>
      <Card>
        <Skeleton width="35%" height={12} />
        <Skeleton width="50%" height={28} />
        <ChartSkeleton height={150} />
      </Card>
      <SkeletonList />
    </View>
  );
}

const styles = StyleSheet.create({ page: { gap: spacing.md } });
