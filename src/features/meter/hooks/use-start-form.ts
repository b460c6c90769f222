import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import { useState } from 'react';

import { useSession } from '@/api/use-session';
import { useRequireAccount } from '@/features/auth/hooks/use-require-account';
import { createFormValidator } from '@/lib/form-validation';
import { SECOND_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';
import { useServices } from '@/services/services';

import type { MeterSession } from '../api/use-meter-sessions';
import { useTimerSources } from '../api/use-timer-sources';
import { selectDefaultVehicleId } from '../lib/select-default-vehicle';
import { getExpiry, meterFormSchema } from '../lib/session-input';
import { DEFAULT_LEAD_MIN } from '../lib/timer-schedule';
import { buildTimers, getVehicleDeadline } from '../lib/timers';
import { useTimerActions } from './use-timer-actions';
import { useZoneChoice } from './use-zone-choice';

const DEFAULT_PAID_MINUTES = 60;

interface StartFormValues {
  minutes: string;
  leadMinutes: number | null;
}

export interface StartFormOptions {
  zoneId: string | undefined;
  /** Suggests a vehicle that has no timer yet. */
  isAnotherCar: boolean;
  onStarted(sessionId: string): void;
}

const validateMeterForm = createFormValidator<StartFormValues>(meterFormSchema);

export function useStartForm({ zoneId, isAnotherCar, onStarted }: StartFormOptions) {
  const { clock } = useServices();
  const { isSignedIn } = useSession();
  const requireAccount = useRequireAccount();
  const { startTimer } = useTimerActions();
  const sources = useTimerSources();
  const now = useNow(10 * SECOND_MS);
  const zoneChoice = useZoneChoice(zoneId);
  const [chosenKind, setKind] = useState<MeterSession['kind']>('deadline');
  const [chosenVehicleId, setVehicleId] = useState<string | null>();

  const { zone, position } = zoneChoice;
  const runningTimers = buildTimers(sources, now).filter(({ endsAt }) => endsAt > now);
  const parkedVehicleIds = runningTimers.map(({ session }) => session.vehicleId);
  const vehicleId =
    chosenVehicleId === undefined
      ? selectDefaultVehicleId(sources, isAnotherCar ? parkedVehicleIds : [])
      : chosenVehicleId;
  const deadline = getVehicleDeadline(sources, zone, vehicleId, now);
  const canParkUntilDeadline =
    zone?.ratePerHour === 0 &&
    deadline?.status !== 'unknown' &&
    (deadline?.restriction?.startsAt ?? 0) > now;
  const kind = canParkUntilDeadline ? chosenKind : 'meter';

  async function submitForm({ minutes, leadMinutes }: StartFormValues) {
    // The meter has been running since the tap, also if signing in takes a while.
    const startedAt = clock.now();
    const expiresAt =
      kind === 'meter'
        ? getExpiry(startedAt, Number(minutes))
        : (getVehicleDeadline(sources, zone, vehicleId, startedAt)?.restriction?.startsAt ?? 0);
    // The curb closed since the last render, and the next render says so.
    if (expiresAt <= startedAt) return;
    if (!isSignedIn && !(await requireAccount())) return;
    const draft = { kind, vehicleId, zone, position, startedAt, expiresAt, leadMinutes };
    const sessionId = randomUUID();
    if (await startTimer(sessionId, { ...draft, ruleSet: sources.ruleSet })) onStarted(sessionId);
  }

  const form = useFormik<StartFormValues>({
    initialValues: { minutes: String(DEFAULT_PAID_MINUTES), leadMinutes: DEFAULT_LEAD_MIN },
    validate: (values) => (kind === 'meter' ? validateMeterForm(values) : {}),
    onSubmit: submitForm,
  });

  return {
    form,
    zoneChoice,
    deadline,
    kind,
    setKind,
    canParkUntilDeadline,
    vehicleId,
    setVehicleId,
    replacedTimer: runningTimers.find(({ session }) => session.vehicleId === vehicleId),
    now,
    timeZone: sources.city?.timeZone,
  };
}
