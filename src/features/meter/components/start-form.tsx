import { useSession } from '@/api/use-session';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { type ChipOption, FilterChips } from '@/components/filter-chips';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { VehicleField } from '@/features/vehicles/components/vehicle-field';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';
import { DeadlineHeadline } from '@/features/zones/components/deadline-headline';
import { getFieldProps } from '@/lib/form-validation';
import { formatShortDayTime } from '@/lib/format-time';

import type { MeterSession } from '../api/use-meter-sessions';
import { type StartFormOptions, useStartForm } from '../hooks/use-start-form';
import { describeParkedCar } from '../lib/describe-timer';
import { getExpiry, parsePaidMinutes } from '../lib/session-input';
import { MinutesField } from './minutes-field';
import { PastDeadlineWarning, PaymentEstimate } from './payment-estimate';
import { ZoneCard } from './zone-card';

const KIND_OPTIONS: ChipOption<MeterSession['kind']>[] = [
  { value: 'deadline', label: 'Until I must move', icon: 'car-outline' },
  { value: 'meter', label: 'Set a time', icon: 'timer-outline' },
];
const LEAD_OPTIONS: ChipOption<number | null>[] = [
  ...[5, 10, 15].map((value) => ({ value, label: `${value} min` })),
  { value: null, label: 'None' },
];

export function StartForm({ onCancel, ...options }: StartFormOptions & { onCancel?(): void }) {
  const { isSignedIn } = useSession();
  const showToast = useToast();
  const { form, zoneChoice, deadline, kind, replacedTimer, now, timeZone, ...state } =
    useStartForm(options);
  const isMeter = kind === 'meter';
  const minutes = parsePaidMinutes(form.values.minutes);
  const estimate = { expiresAt: getExpiry(now, minutes ?? 0), now, timeZone };
  const freeUntil = deadline?.price.freeUntil;

  async function submitForm() {
    // The fields can be scrolled out of view under the fixed button.
    const [message] = Object.values(await form.validateForm());
    if (message) showToast({ tone: 'warning', title: 'Timer not started', message });
    await form.submitForm();
  }

  return (
    <Screen
      title={isMeter ? 'Meter timer' : 'Park here'}
      actions={onCancel && <IconButton icon="close" label="Cancel" onPress={onCancel} />}
      footer={
        <Button
          label={isMeter ? 'Start timer' : 'Remind me to move'}
          icon={isMeter ? 'timer-outline' : 'notifications-outline'}
          isLoading={form.isSubmitting}
          // Starting now would drop the block that the driver picked.
          isDisabled={zoneChoice.isLoading && !zoneChoice.isSuggested}
          onPress={submitForm}
        />
      }
    >
      <DataStatusBanner zones={zoneChoice.selection} />
      {!isSignedIn && (
        <Banner icon="person-circle" message="You’ll sign in when you start the timer." />
      )}
      {replacedTimer && (
        <Banner
          icon="swap-horizontal"
          message={`This ends the timer for ${describeParkedCar(replacedTimer)}.`}
        />
      )}
      <ZoneCard choice={zoneChoice} />
      {state.canParkUntilDeadline && (
        <FilterChips
          label="Stay"
          options={KIND_OPTIONS}
          value={kind}
          onChange={(value) => state.setKind(value)}
        />
      )}
      {isMeter && <PastDeadlineWarning restriction={deadline?.restriction} {...estimate} />}
      {isMeter && freeUntil && (
        <Banner
          tone="success"
          icon="cash-outline"
          message={`Meters here are free until ${formatShortDayTime(freeUntil, now, timeZone)}.`}
        />
      )}
      <Card>
        {isMeter ? (
          <MinutesField label="Minutes paid" {...getFieldProps(form, 'minutes')} />
        ) : (
          deadline &&
          timeZone && (
            <DeadlineHeadline deadline={deadline} clock={{ now, timeZone }} variant="stat" />
          )
        )}
        <Field
          label="Remind me before it ends"
          error={isMeter && form.submitCount > 0 ? form.errors.leadMinutes : undefined}
        >
          <FilterChips
            label="Reminder"
            options={LEAD_OPTIONS}
            isWrapping
            value={form.values.leadMinutes}
            onChange={(value) => form.setFieldValue('leadMinutes', value)}
          />
        </Field>
        {isSignedIn && <VehicleField value={state.vehicleId} onChange={state.setVehicleId} />}
      </Card>
      {isMeter && minutes !== null && (
        <PaymentEstimate
          minutes={minutes}
          zone={zoneChoice.zone}
          ratePerHour={zoneChoice.zone?.ratePerHour}
          {...estimate}
        />
      )}
      <Text variant="caption" align="center">
        {isMeter ? 'This is a reminder. It doesn’t pay the meter.' : 'Posted signs always apply.'}
      </Text>
    </Screen>
  );
}
