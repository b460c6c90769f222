import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { DateField } from '@/components/date-field';
import { DeleteRecordButton } from '@/components/delete-record-button';
import { Field } from '@/components/field';
import { FilterChips } from '@/components/filter-chips';
import { SaveFooter } from '@/components/save-footer';
import { Screen } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { useToday } from '@/features/zones/hooks/use-today';
import { getFieldProps } from '@/lib/form-validation';
import type { StackScreenProps } from '@/navigation/routes';
import { RejectedWriteNotice } from '@/sync/components/rejected-write-notice';
import type { Synced } from '@/sync/overlay-writes';

import { type Permit, type PermitInput, usePermits } from '../api/use-permits';
import { useVehicles, type Vehicle } from '../api/use-vehicles';
import { MissingRecordScreen } from '../components/missing-record-screen';
import { PermitAreaNotice } from '../components/permit-area-notice';
import { useRecordForm } from '../hooks/use-record-form';
import { isStreetPermit, PERMIT_REMINDER_DAYS, PERMIT_TYPES } from '../lib/permit';
import { validatePermit } from '../lib/permit-form';

const typeOptions = PERMIT_TYPES.map((type) => ({ value: type, label: type }));

export function PermitFormScreen({ route }: StackScreenProps<'PermitForm'>) {
  const { vehicleId, permitId } = route.params;
  const vehicles = useVehicles();
  const permits = usePermits();
  const vehicle = vehicles.rows.find(({ id }) => id === vehicleId);
  const permit = permits.rows.find(({ id }) => id === permitId);

  if (!vehicle) return <MissingRecordScreen recordName="vehicle" collection={vehicles} />;
  if (permitId && !permit) return <MissingRecordScreen recordName="permit" collection={permits} />;
  return <PermitForm vehicle={vehicle} permit={permit} />;
}

function PermitForm({ vehicle, permit }: { vehicle: Vehicle; permit?: Synced<Permit> }) {
  const { create, update, remove, discard } = usePermits();
  const today = useToday();
  const { form, closeForm } = useRecordForm<PermitInput>({
    initialValues: {
      vehicleId: vehicle.id,
      type: permit?.type ?? PERMIT_TYPES[0],
      zoneCode: permit?.zoneCode ?? '',
      expiresOn: permit?.expiresOn ?? '',
    },
    validate: validatePermit,
    successTitle: 'Permit saved',
    async saveRecord(values) {
      const input = { ...values, zoneCode: values.zoneCode.trim() };
      await (permit ? update(permit.id, input) : create(input));
    },
  });
  const { type, zoneCode, expiresOn } = form.values;
  const isStreet = isStreetPermit({ type });
  const isExpired = expiresOn !== '' && expiresOn < today;

  return (
    <Screen
      overline={vehicle.nickname}
      title={permit ? 'Edit permit' : 'Add permit'}
      footer={<SaveFooter label="Save permit" form={form} />}
    >
      {permit && (
        <RejectedWriteNotice
          sync={permit.sync}
          onDiscard={() => {
            closeForm();
            discard(permit.id);
          }}
        />
      )}
      <Card>
        <Field label="Type">
          <FilterChips<string>
            label="Type"
            isWrapping
            options={typeOptions}
            value={type}
            onChange={(value) => form.setFieldValue('type', value)}
          />
        </Field>
        <TextField
          label={isStreet ? 'Permit area' : 'Lot or zone'}
          placeholder={isStreet ? 'The area number on your permit' : 'As printed on your permit'}
          autoCapitalize="words"
          autoCorrect={false}
          {...getFieldProps(form, 'zoneCode')}
        />
        {isStreet && !isExpired && <PermitAreaNotice zoneCode={zoneCode} />}
        <DateField
          label="Valid through"
          hint={isExpired ? undefined : `We remind you ${PERMIT_REMINDER_DAYS} days before.`}
          {...getFieldProps(form, 'expiresOn')}
        />
        {isExpired && (
          <Banner tone="warning" message="This permit has expired. Renewed it? Change the date." />
        )}
      </Card>
      {permit && (
        <DeleteRecordButton
          recordName="permit"
          message="Its reminder stops, and it no longer counts toward how long you can park."
          onClose={closeForm}
          onDelete={() => remove(permit.id)}
        />
      )}
    </Screen>
  );
}
