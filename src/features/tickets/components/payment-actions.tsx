import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { useToast } from '@/components/toast';
import { useErrorToast } from '@/components/use-error-toast';
import { useCity } from '@/features/zones/api/use-city';
import { playConfirmHaptic } from '@/lib/haptics';

import { type Ticket, type TicketInput, useTickets } from '../api/use-tickets';
import { getTicketInput } from '../lib/ticket-form';

export function PaymentActions({ ticket, today }: { ticket: Ticket; today: string }) {
  const { update } = useTickets();
  const paymentUrl = useCity().data?.tickets.paymentUrl;
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  async function saveTicket(input: TicketInput): Promise<boolean> {
    try {
      await update(ticket.id, input);
      return true;
    } catch (error) {
      showErrorToast('Couldn’t save', error);
      return false;
    }
  }

  async function markPaid() {
    const previousInput = getTicketInput(ticket);
    if (await saveTicket({ ...previousInput, status: 'paid', paidOn: today })) {
      playConfirmHaptic();
      showToast({
        title: 'Marked paid',
        action: { label: 'Undo', onPress: () => saveTicket(previousInput) },
      });
    }
  }

  function openPaymentSite(url: string) {
    openURL(url).catch(() =>
      showToast({ tone: 'danger', title: 'Couldn’t open the city’s site', message: url }),
    );
  }

  return (
    <Row isWrapping>
      {!!paymentUrl && (
        <Button
          label="Pay on city site"
          icon="open-outline"
          variant="outlined"
          style={styles.button}
          onPress={() => openPaymentSite(paymentUrl)}
        />
      )}
      <Button label="Mark paid" icon="checkmark" style={styles.button} onPress={markPaid} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
