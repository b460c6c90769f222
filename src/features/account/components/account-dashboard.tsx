import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/api-error';
import { useSession } from '@/api/use-session';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { StatTile } from '@/components/stat-tile';
import { Text } from '@/components/text';
import { TileGrid } from '@/components/tile-grid';
import { useHistory } from '@/features/history/api/use-history';
import { ChartSkeleton } from '@/features/history/components/history-skeleton';
import { MonthChart } from '@/features/history/components/month-chart';
import { useChartMonthCount } from '@/features/history/hooks/use-chart-month-count';
import { selectChartMonths } from '@/features/history/lib/chart';
import { formatParkedTime, METRICS } from '@/features/history/lib/metrics';
import { useTickets } from '@/features/tickets/api/use-tickets';
import { getTicketTotals } from '@/features/tickets/lib/ticket';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';
import { useToday } from '@/features/zones/hooks/use-today';
import { formatCount, formatShortMoney } from '@/lib/format-number';
import { spacing } from '@/theme/metrics';

const UNKNOWN_VALUE = '–';
const CHART_HEIGHT = 72;

export function AccountDashboard() {
  const { navigate } = useNavigation();
  const { isExpired } = useSession();
  const { history, fetchedAt, error, refetch } = useHistory();
  const tickets = useTickets();
  const { unpaidCount, unpaidAmount } = getTicketTotals(tickets.rows, useToday());
  const monthCount = useChartMonthCount();
  const currentMonth = history?.months.at(-1);

  function renderChart() {
    if (history?.months.every((month) => METRICS.spend.getValue(month) === 0)) {
      return (
        <Text variant="small" color="caption">
          {history.startDate ? 'No spend in the last 30 days.' : 'No spend yet.'} Meter timers and
          paid tickets add up here.
        </Text>
      );
    }
    if (history) {
      return (
        <MonthChart
          months={selectChartMonths(history, monthCount)}
          metric={METRICS.spend}
          height={CHART_HEIGHT}
          selectedMonth={currentMonth?.month}
          onPressMonth={() => navigate('History')}
        />
      );
    }
    if (isExpired) return <Banner tone="neutral" message="Sign in to see your spend." />;
    if (!error) return <ChartSkeleton height={CHART_HEIGHT + spacing.xxl} />;
    const action = { label: 'Retry', onPress: refetch };
    return <Banner tone="danger" message={getErrorMessage(error)} action={action} />;
  }

  return (
    <>
      <DataStatusBanner fetchedAt={fetchedAt} sourceUpdatedAt={null} />
      <TileGrid>
        <StatTile
          icon="time"
          value={currentMonth ? formatParkedTime(currentMonth) : UNKNOWN_VALUE}
          label="Parked this month"
          onPress={() => navigate('History')}
        />
        <StatTile
          icon="receipt"
          tone={unpaidCount > 0 ? 'danger' : 'neutral'}
          value={tickets.isLoaded ? formatShortMoney(unpaidAmount) : UNKNOWN_VALUE}
          label={unpaidCount > 0 ? formatCount(unpaidCount, 'unpaid ticket') : 'Unpaid tickets'}
          onPress={() => navigate('Tickets')}
        />
      </TileGrid>
      <Card isPadded={false}>
        <ListRow title={METRICS.spend.title} value="History" onPress={() => navigate('History')} />
        <View style={styles.chart}>{renderChart()}</View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ chart: { padding: spacing.lg, paddingTop: 0 } });
