import { Card } from '@/components/card';
import { DateField } from '@/components/date-field';
import { Field } from '@/components/field';
import { FilterChips } from '@/components/filter-chips';
import { SaveFooter } from '@/components/save-footer';
import { Screen } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { MissingRecordScreen } from '@/features/vehicles/components/missing-record-screen';
import { VehicleField } from '@/features/vehicles/components/vehicle-field';
import { getFieldProps } from '@/lib/form-validation';
import type { StackScreenProps } from '@/navigation/routes';

import { useTickets } from '../api/use-tickets';
import { PhotoField } from '../components/photo-field';
import { useTicketForm } from '../hooks/use-ticket-form';
import { TICKET_STATUS_OPTIONS } from '../lib/ticket';
import { amountMask, MAX_NOTES_LENGTH } from '../lib/ticket-form';

export function TicketFormScreen({ route }: StackScreenProps<'TicketForm'>) {
  const ticketId = route.params?.ticketId;
  const tickets = useTickets();

  if (ticketId && !tickets.rows.some(({ id }) => id === ticketId)) {
    return <MissingRecordScreen recordName="ticket" collection={tickets} />;
  }
  return <TicketForm ticketId={ticketId} />;
}

function TicketForm({ ticketId }: { ticketId?: string }) {
  const { form, dueDateHint, photos, setIssuedOn, addPhotos, removePhoto } =
    useTicketForm(ticketId);

  return (
    <Screen
      title={ticketId ? 'Edit ticket' : 'Add ticket'}
      footer={<SaveFooter label="Save ticket" form={form} />}
    >
      <Card>
        <PhotoField photos={photos} onAdd={addPhotos} onRemove={removePhoto} />
      </Card>
      <Card>
        <TextField
          label="Ticket number"
          autoCapitalize="characters"
          autoCorrect={false}
          {...getFieldProps(form, 'number')}
        />
        <TextField
          label="Amount"
          prefix="$"
          inputMode="decimal"
          returnKeyType="done"
          mask={amountMask}
          {...getFieldProps(form, 'amount')}
        />
        <TextField
          label="Location"
          placeholder="Street or address"
          autoCapitalize="words"
          {...getFieldProps(form, 'location')}
        />
        <DateField
          label="Issue date"
          {...getFieldProps(form, 'issuedOn')}
          onChangeText={setIssuedOn}
        />
        <DateField label="Due date" hint={dueDateHint} {...getFieldProps(form, 'dueOn')} />
      </Card>
      <Card>
        <VehicleField
          value={form.values.vehicleId}
          onChange={(vehicleId) => form.setFieldValue('vehicleId', vehicleId)}
        />
        <Field label="Status">
          <FilterChips
            label="Status"
            isWrapping
            options={TICKET_STATUS_OPTIONS}
            value={form.values.status}
            onChange={(status) => form.setFieldValue('status', status)}
          />
        </Field>
        {form.values.status === 'paid' && (
          <DateField label="Payment date" {...getFieldProps(form, 'paidOn')} />
        )}
        <TextField
          label="Notes"
          placeholder="What happened (optional)"
          multiline
          characterLimit={MAX_NOTES_LENGTH}
          {...getFieldProps(form, 'notes')}
        />
      </Card>
    </Screen>
  );
}
