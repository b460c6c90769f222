import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { FilterChips } from '@/components/filter-chips';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';

import type { History } from '../api/use-history';
import { useChartMonthCount } from '../hooks/use-chart-month-count';
import { selectChartMonths } from '../lib/chart';
import { type MetricName, METRICS } from '../lib/metrics';
import { AXIS_WIDTH, MonthChart } from './month-chart';

const METRIC_OPTIONS = (['spend', 'time', 'sessions', 'tickets'] as const).map((value) => ({
  value,
  label: METRICS[value].label,
}));

export function AnalyticsCard({ history }: { history: History }) {
  const navigation = useNavigation();
  const [metricName, setMetricName] = useState<MetricName>('spend');
  const [requestedPageIndex, setPageIndex] = useState(0);
  const [pressedMonth, setPressedMonth] = useState<string>();
  const pageSize = useChartMonthCount(AXIS_WIDTH);
  const lastPageIndex = Math.ceil(history.months.length / pageSize) - 1;
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const months = selectChartMonths(history, pageSize, pageIndex);
  const selection = months.find(({ month }) => month === pressedMonth) ?? months.at(-1);
  const metric = METRICS[metricName];
  if (!selection) return null;

  return (
    <>
      <FilterChips<MetricName>
        label="Chart"
        options={METRIC_OPTIONS}
        value={metricName}
        onChange={setMetricName}
      />
      <Card>
        <Row align="flex-start" gap="xs">
          <View accessible aria-live="polite" style={styles.summary}>
            <Text variant="overline">{selection.name}</Text>
            <Text variant="stat" isTabular>
              {metric.formatTotal(selection)}
            </Text>
          </View>
          {lastPageIndex > 0 && (
            <>
              <IconButton
                icon="chevron-back"
                label="Earlier months"
                variant="filled"
                isDisabled={pageIndex === lastPageIndex}
                onPress={() => setPageIndex(pageIndex + 1)}
              />
              <IconButton
                icon="chevron-forward"
                label="Later months"
                variant="filled"
                isDisabled={pageIndex === 0}
                onPress={() => setPageIndex(pageIndex - 1)}
              />
            </>
          )}
        </Row>
        <Text variant="caption" style={styles.detail}>
          {metric.formatDetail(selection)}
        </Text>
        <MonthChart
          months={months}
          metric={metric}
          height={132}
          hasAxis
          selectedMonth={selection.month}
          onPressMonth={({ month, isLocked }) =>
            isLocked ? navigation.navigate('Premium') : setPressedMonth(month)
          }
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 }, detail: { marginTop: -10 } });
