import { StatTile } from '@/components/stat-tile';
import { TileGrid } from '@/components/tile-grid';
import { formatCount, formatShortMoney } from '@/lib/format-number';

import type { Ticket } from '../api/use-tickets';
import { getTicketTotals } from '../lib/ticket';

/** Cents would not fit the tile of a narrow phone from $1,000 on. */
const formatTotal = (amount: number) =>
  formatShortMoney(amount < 1000 ? amount : Math.round(amount));

export function TicketTotals({ tickets, today }: { tickets: Ticket[]; today: string }) {
  const { unpaidCount, unpaidAmount, paidThisYearAmount } = getTicketTotals(tickets, today);
  return (
    <TileGrid>
      <StatTile
        icon={unpaidCount > 0 ? 'alert-circle' : 'receipt'}
        tone={unpaidCount > 0 ? 'danger' : 'neutral'}
        value={formatTotal(unpaidAmount)}
        label={
          unpaidCount > 0 ? `Unpaid · ${formatCount(unpaidCount, 'ticket')}` : 'Nothing unpaid'
        }
      />
      <StatTile
        icon="checkmark-circle"
        tone="success"
        value={formatTotal(paidThisYearAmount)}
        label="Paid this year"
      />
    </TileGrid>
  );
}
