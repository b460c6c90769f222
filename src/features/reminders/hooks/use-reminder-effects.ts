import { useLinkTo } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useSession } from '@/api/use-session';
import { useTimerSources } from '@/features/meter/api/use-timer-sources';
import { usePlaceSchedules } from '@/features/schedules/api/use-place-schedules';
import { useTickets } from '@/features/tickets/api/use-tickets';
import { useForegroundEffect } from '@/lib/use-foreground-effect';
import { useServices } from '@/services/services';
import { useDataLayer } from '@/sync/use-data-layer';
import { useSignOutCleanup } from '@/sync/use-sign-out-cleanup';

import { reconcileReminders } from '../api/reconcile-reminders';
import { useNotificationPreferences } from '../api/use-notification-preferences';
import { useReminderRecord } from '../api/use-reminder-record';
import { useNotificationPermission } from './use-notification-permission';
import { useRequestNotificationPermission } from './use-request-notification-permission';

/** These hooks keep the reminders' sources loaded, and a change to any of them reconciles. */
function useReconciliation(): void {
  const { push } = useServices();
  const dataLayer = useDataLayer();
  const { accountId } = useSession();
  const timerSources = useTimerSources();
  const { rows: tickets } = useTickets();
  const placeSchedules = usePlaceSchedules();
  const { rows: preferences } = useNotificationPreferences();
  const permission = useNotificationPermission();

  useEffect(() => {
    void reconcileReminders(dataLayer, push);
  }, [dataLayer, push, accountId, timerSources, tickets, placeSchedules, preferences, permission]);

  useForegroundEffect(() => void reconcileReminders(dataLayer, push));

  useSignOutCleanup(() => push.dismissAll());
}

/** Prompts when the first reminder is waiting for the permission, at most once per launch. */
function usePermissionPrompt(): void {
  const isUndetermined = useNotificationPermission()?.status === 'undetermined';
  const hasUnscheduledReminders = useReminderRecord()?.isComplete === false;
  const requestPermission = useRequestNotificationPermission();
  const hasPrompted = useRef(false);

  useEffect(() => {
    if (!isUndetermined || !hasUnscheduledReminders || hasPrompted.current) return;
    hasPrompted.current = true;
    void requestPermission();
  }, [isUndetermined, hasUnscheduledReminders, requestPermission]);
}

function useNotificationTaps(): void {
  const { push } = useServices();
  const linkTo = useLinkTo();
  useEffect(
    () => push.subscribeToTaps((url) => linkTo(url.replace('evenside://', '/'))),
    [push, linkTo],
  );
}

/** Keeps reminders scheduled and opens tapped notifications. Mount it once. */
export function useReminderEffects(): void {
  useReconciliation();
  usePermissionPrompt();
  useNotificationTaps();
}
