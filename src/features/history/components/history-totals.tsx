import { AttributeTile } from '@/components/attribute-tile';
import { SectionLabel } from '@/components/section-label';
import { TileGrid } from '@/components/tile-grid';

import type { History } from '../api/use-history';
import { METRICS, sumTotals } from '../lib/metrics';

export function HistoryTotals({ history }: { history: History }) {
  const totals = sumTotals(history.months);
  return (
    <>
      <SectionLabel>{history.startDate ? '30-day totals' : 'All-time totals'}</SectionLabel>
      <TileGrid>
        <AttributeTile icon="wallet" label="Spend" value={METRICS.spend.formatTotal(totals)} />
        <AttributeTile icon="time" label="Time parked" value={METRICS.time.formatTotal(totals)} />
        <AttributeTile icon="car" label="Parked" value={METRICS.sessions.formatTotal(totals)} />
        <AttributeTile icon="receipt" label="Paid" value={METRICS.tickets.formatTotal(totals)} />
      </TileGrid>
    </>
  );
}
