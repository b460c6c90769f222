import { View } from 'react-native';

import { AttributeTile } from '@/components/attribute-tile';
import { Card } from '@/components/card';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { TileGrid } from '@/components/tile-grid';
import { useVehicles } from '@/features/vehicles/api/use-vehicles';
import { formatDate } from '@/lib/format-date';
import { formatMoney } from '@/lib/format-number';
import { SyncBadge } from '@/sync/components/sync-badge';
import type { Synced } from '@/sync/overlay-writes';

import type { Ticket } from '../api/use-tickets';
import { describeTicketDate, isOverdue } from '../lib/ticket';
import { TicketStatusChip } from './ticket-status-chip';

export function TicketSummary({ ticket, today }: { ticket: Synced<Ticket>; today: string }) {
  const vehicle = useVehicles().rows.find(({ id }) => id === ticket.vehicleId);
  return (
    <Card>
      <View>
        <Row isWrapping justify="space-between">
          <Text variant="display" isTabular>
            {formatMoney(ticket.amount)}
          </Text>
          <TicketStatusChip ticket={ticket} today={today} />
        </Row>
        <Text variant="subhead" color={isOverdue(ticket, today) ? 'danger' : 'text'}>
          {describeTicketDate(ticket, today)}
        </Text>
      </View>
      <View>
        <Text variant="small" color="secondary">
          {ticket.location}
        </Text>
        {vehicle && (
          <Text variant="small" color="secondary">
            {vehicle.nickname} · {vehicle.plate}
          </Text>
        )}
        {/* Selectable, because the city's payment site asks for the number. */}
        <Text variant="small" color="caption" selectable>
          Ticket no. {ticket.number}
        </Text>
      </View>
      <SyncBadge sync={ticket.sync} />
      <TileGrid>
        <AttributeTile
          icon="calendar-outline"
          label="Issued"
          value={formatDate(ticket.issuedOn, 'withYear')}
        />
        <AttributeTile
          icon="alarm-outline"
          label="Due"
          value={formatDate(ticket.dueOn, 'withYear')}
        />
      </TileGrid>
    </Card>
  );
}
