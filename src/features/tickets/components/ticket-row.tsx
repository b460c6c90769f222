import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { ItemLayout } from '@/components/item-layout';
import { Text } from '@/components/text';
import { formatShortMoney } from '@/lib/format-number';
import { joinDetails } from '@/lib/text';
import { SyncBadge } from '@/sync/components/sync-badge';
import type { Synced } from '@/sync/overlay-writes';
import { spacing } from '@/theme/metrics';

import type { Ticket } from '../api/use-tickets';
import { useTicketPhotos } from '../hooks/use-ticket-photos';
import { describeTicketDate } from '../lib/ticket';
import { PhotoThumbnail } from './photo-thumbnail';
import { TicketStatusChip } from './ticket-status-chip';

interface TicketRowProps {
  ticket: Synced<Ticket>;
  vehicleName: string | undefined;
  today: string;
}

export function TicketRow({ ticket, vehicleName, today }: TicketRowProps) {
  const navigation = useNavigation();
  const [firstPhoto] = useTicketPhotos(ticket);

  return (
    <Card
      isPadded={false}
      onPress={() => navigation.navigate('TicketDetail', { ticketId: ticket.id })}
    >
      <ItemLayout
        leading={<PhotoThumbnail photo={firstPhoto} width={48} height={56} />}
        trailing={
          <>
            <Text variant="bodyStrong" isTabular>
              {formatShortMoney(ticket.amount)}
            </Text>
            <TicketStatusChip ticket={ticket} today={today} />
          </>
        }
        style={styles.row}
      >
        <Text variant="bodyStrong" numberOfLines={2}>
          {ticket.location}
        </Text>
        <Text variant="caption">{joinDetails(describeTicketDate(ticket, today), vehicleName)}</Text>
        <SyncBadge sync={ticket.sync} />
      </ItemLayout>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
