import { useState } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Fab } from '@/components/fab';
import { FilterChips } from '@/components/filter-chips';
import { ListScreen } from '@/components/list-screen';
import { GuestPrompt } from '@/features/auth/components/guest-prompt';
import { ReminderStatus } from '@/features/reminders/components/reminder-status';
import { useVehicles } from '@/features/vehicles/api/use-vehicles';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';
import { useToday } from '@/features/zones/hooks/use-today';
import type { StackScreenProps } from '@/navigation/routes';
import { CollectionPlaceholder } from '@/sync/components/collection-placeholder';

import { type TicketStatus, useTickets } from '../api/use-tickets';
import { TicketRow } from '../components/ticket-row';
import { TicketTotals } from '../components/ticket-totals';
import { hasDueReminder, TICKET_STATUS_OPTIONS, TICKET_STATUSES } from '../lib/ticket';

const BENEFIT = 'Keep its photos in one place, and get a reminder before it’s due.';
const filterOptions = [{ value: null, label: 'All' }, ...TICKET_STATUS_OPTIONS];

export function TicketsScreen({ navigation }: StackScreenProps<'Tickets'>) {
  const tickets = useTickets();
  const { rows: vehicles } = useVehicles();
  const today = useToday();
  const [status, setStatus] = useState<TicketStatus | null>(null);
  const hasTickets = tickets.rows.length > 0;

  const addAction = {
    label: 'Add ticket',
    onPress() {
      // A filter could hide the new ticket.
      setStatus(null);
      navigation.navigate('TicketForm');
    },
  };

  return (
    <ListScreen
      title="Tickets"
      data={tickets.rows.filter((ticket) => !status || ticket.status === status)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <TicketRow
          ticket={item}
          vehicleName={vehicles.find(({ id }) => id === item.vehicleId)?.nickname}
          today={today}
        />
      )}
      onRefresh={tickets.refetch}
      // A ticket can be added offline even when the list has never loaded.
      fab={(hasTickets || !!tickets.error) && <Fab {...addAction} />}
      listHeader={
        <>
          <DataStatusBanner fetchedAt={tickets.dataUpdatedAt} sourceUpdatedAt={null} />
          {hasTickets && (
            <>
              {tickets.rows.some((ticket) => hasDueReminder(ticket, today)) && (
                <ReminderStatus category="tickets" />
              )}
              <TicketTotals tickets={tickets.rows} today={today} />
              <FilterChips<TicketStatus | null>
                label="Status"
                options={filterOptions}
                value={status}
                onChange={setStatus}
              />
            </>
          )}
        </>
      }
      empty={
        status && hasTickets ? (
          <EmptyState
            icon="receipt-outline"
            tone="neutral"
            title={`No ${TICKET_STATUSES[status].label.toLowerCase()} tickets`}
            action={{ label: 'Show all tickets', onPress: () => setStatus(null) }}
          />
        ) : (
          <CollectionPlaceholder
            collection={tickets}
            guest={<GuestPrompt icon="receipt-outline" title="Got a ticket?" message={BENEFIT} />}
            empty={
              <EmptyState
                icon="receipt-outline"
                title="No tickets"
                message="If you get one, add it here to keep its photos and get a reminder before it’s due."
                action={addAction}
              />
            }
          />
        )
      }
    />
  );
}
