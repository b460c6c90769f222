import { useErrorToast } from '@/components/use-error-toast';
import { playConfirmHaptic } from '@/lib/haptics';
import { getCollectionRows } from '@/sync/collection';
import { createCollectionActions } from '@/sync/collection-actions';
import { useDataLayer } from '@/sync/use-data-layer';

import { readTimerSources } from '../api/read-timer-sources';
import { type MeterSession, meterSessionCollection } from '../api/use-meter-sessions';
import {
  buildEndedInput,
  buildExtendedInput,
  buildSessionInput,
  type SessionDraft,
} from '../lib/session-input';

/** Each action resolves with true once it is stored on the phone. None awaits the network. */
export function useTimerActions() {
  const dataLayer = useDataLayer();
  const showErrorToast = useErrorToast();
  const { clock } = dataLayer;
  const { create, update, discard } = createCollectionActions(dataLayer, meterSessionCollection);

  async function saveChange(write: () => Promise<unknown>): Promise<boolean> {
    try {
      await write();
      playConfirmHaptic();
      return true;
    } catch (error) {
      showErrorToast('Timer not saved', error);
      return false;
    }
  }

  const writeEnd = (session: MeterSession) =>
    update(session.id, buildEndedInput(session, clock.now()));

  function writeExtension(session: MeterSession, minutes: number) {
    const { zones, ruleSet } = readTimerSources(dataLayer);
    const meterHours = { zone: zones.find(({ id }) => id === session.zoneId), ruleSet };
    return update(session.id, buildExtendedInput(session, minutes, clock.now(), meterHours));
  }

  /** A car is in one spot at a time, so its running session ends first. */
  async function writeStart(id: string, draft: SessionDraft) {
    for (const session of getCollectionRows(dataLayer, meterSessionCollection)) {
      const isRunning = !session.endedAt && Date.parse(session.expiresAt) > draft.startedAt;
      if (isRunning && session.vehicleId === draft.vehicleId) await writeEnd(session);
    }
    await create({ ...buildSessionInput(draft), id });
  }

  return {
    startTimer: (id: string, draft: SessionDraft) => saveChange(() => writeStart(id, draft)),
    extendTimer: (session: MeterSession, minutes: number) =>
      saveChange(() => writeExtension(session, minutes)),
    endTimer: (session: MeterSession) => saveChange(() => writeEnd(session)),
    discardTimer: (session: MeterSession) => discard(session.id),
  };
}
