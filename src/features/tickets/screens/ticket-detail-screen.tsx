import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { DeleteRecordButton } from '@/components/delete-record-button';
import { IconButton } from '@/components/icon-button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { ReminderStatus } from '@/features/reminders/components/reminder-status';
import { MissingRecordScreen } from '@/features/vehicles/components/missing-record-screen';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';
import { useToday } from '@/features/zones/hooks/use-today';
import type { StackScreenProps } from '@/navigation/routes';
import { RejectedWriteNotice } from '@/sync/components/rejected-write-notice';

import { useTickets } from '../api/use-tickets';
import { PaymentActions } from '../components/payment-actions';
import { PhotoGrid } from '../components/photo-grid';
import { TicketSessions } from '../components/ticket-sessions';
import { TicketSummary } from '../components/ticket-summary';
import { useTicketPhotos } from '../hooks/use-ticket-photos';
import { hasDueReminder, isOpenTicket, isOverdue } from '../lib/ticket';

export function TicketDetailScreen({ navigation, route }: StackScreenProps<'TicketDetail'>) {
  const { ticketId } = route.params;
  const tickets = useTickets();
  const ticket = tickets.rows.find(({ id }) => id === ticketId);
  const photos = useTicketPhotos(ticket);
  const today = useToday();
  if (!ticket) return <MissingRecordScreen recordName="ticket" collection={tickets} />;

  const openForm = () => navigation.navigate('TicketForm', { ticketId });

  return (
    <Screen
      title="Ticket"
      actions={<IconButton icon="create-outline" label="Edit ticket" onPress={openForm} />}
      onRefresh={tickets.refetch}
      footer={isOpenTicket(ticket) && <PaymentActions ticket={ticket} today={today} />}
    >
      <DataStatusBanner fetchedAt={tickets.dataUpdatedAt} sourceUpdatedAt={null} />
      <RejectedWriteNotice
        sync={ticket.sync}
        onEdit={openForm}
        onDiscard={() => tickets.discard(ticketId)}
      />
      <TicketSummary ticket={ticket} today={today} />
      {isOverdue(ticket, today) && (
        <Banner
          tone="warning"
          message="Late fees may have been added. The city’s site has the current amount."
        />
      )}
      {hasDueReminder(ticket, today) && <ReminderStatus category="tickets" />}
      <TicketSessions ticket={ticket} />
      <SectionLabel>Photos</SectionLabel>
      {photos.length > 0 ? (
        <PhotoGrid photos={photos} />
      ) : (
        <ListGroup>
          <ListRow
            icon="camera"
            title="Add photos"
            subtitle="The ticket, the sign or your car"
            onPress={openForm}
          />
        </ListGroup>
      )}
      {!!ticket.notes && (
        <>
          <SectionLabel>Notes</SectionLabel>
          <Card>
            <Text selectable>{ticket.notes}</Text>
          </Card>
        </>
      )}
      <DeleteRecordButton
        recordName="ticket"
        message="Its photos are deleted too. This doesn’t cancel the ticket with the city."
        onClose={navigation.goBack}
        onDelete={() => tickets.remove(ticketId)}
      />
    </Screen>
  );
}
