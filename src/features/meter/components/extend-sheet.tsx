import { useFormik } from 'formik';
import Joi from 'joi';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { createFormValidator, getFieldProps } from '@/lib/form-validation';
import { formatDuration } from '@/lib/format-duration';

import { useTimerActions } from '../hooks/use-timer-actions';
import { getExtendedExpiry, paidMinutesSchema, parsePaidMinutes } from '../lib/session-input';
import type { Timer } from '../lib/timers';
import { MinutesField } from './minutes-field';
import { PastDeadlineWarning, PaymentEstimate } from './payment-estimate';

const validate = createFormValidator<{ minutes: string }>(
  Joi.object({ minutes: paidMinutesSchema }),
);

interface ExtendSheetProps {
  timer: Timer;
  now: number;
  timeZone: string | undefined;
  isOpen: boolean;
  onClose(): void;
}

export function ExtendSheet({ timer, now, timeZone, isOpen, onClose }: ExtendSheetProps) {
  const { session, restriction } = timer;
  const { extendTimer } = useTimerActions();
  const form = useFormik({
    initialValues: { minutes: '30' },
    validate,
    async onSubmit(values) {
      if (await extendTimer(session, Number(values.minutes))) onClose();
    },
  });
  const minutes = parsePaidMinutes(form.values.minutes);
  const estimate = { expiresAt: getExtendedExpiry(session, minutes ?? 0, now), now, timeZone };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Extend timer"
      subtitle="Pay the meter, then add the time here."
      footer={
        <Button
          label={minutes === null ? 'Add time' : `Add ${formatDuration(minutes)}`}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <MinutesField label="Minutes to add" {...getFieldProps(form, 'minutes')} />
      {minutes !== null && (
        <PaymentEstimate
          minutes={minutes}
          zone={timer.zone}
          ratePerHour={session.ratePerHour}
          {...estimate}
        />
      )}
      <PastDeadlineWarning restriction={restriction} {...estimate} />
    </Sheet>
  );
}
