import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { TileGrid } from '@/components/tile-grid';

import type { History } from '../api/use-history';
import { METRICS, sumTotals } from '../lib/metrics';

const TOTALS = [
  { label: 'Spent', metric: METRICS.spend },
  { label: 'Parked', metric: METRICS.time },
  { label: 'Timed', metric: METRICS.sessions },
  { label: 'Paid', metric: METRICS.tickets },
];

export function HistoryTotals({ history }: { history: History }) {
  const totals = sumTotals(history.months);
  return (
    <>
      <SectionLabel>{history.startDate ? '30-day totals' : 'All-time totals'}</SectionLabel>
      <TileGrid>
        {TOTALS.map(({ label, metric }) => (
          <Card key={label} style={styles.tile}>
            <View accessible>
              <Text variant="caption">{label}</Text>
              <Text variant="subhead" isTabular>
                {metric.formatTotal(totals)}
              </Text>
            </View>
          </Card>
        ))}
      </TileGrid>
    </>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
