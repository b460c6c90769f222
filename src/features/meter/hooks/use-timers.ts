import { useEffect, useMemo, useState } from 'react';

import { MINUTE_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';
import { useServices } from '@/services/services';

import { useTimerSources } from '../api/use-timer-sources';
import { getLeadTime, getTimerState } from '../lib/timer-schedule';
import { buildTimers } from '../lib/timers';

/** Returns the parked cars. It updates once a minute, and at the instant when a state changes. */
export function useTimers() {
  const { clock } = useServices();
  const sources = useTimerSources();
  const [transitionTime, setTransitionTime] = useState(0);
  const now = Math.max(useNow(MINUTE_MS), transitionTime);
  const timers = useMemo(
    () =>
      buildTimers(sources, now).map((timer) => ({ ...timer, state: getTimerState(timer, now) })),
    [sources, now],
  );

  const nextTransitionTime = Math.min(
    ...timers
      .flatMap((timer) => [getLeadTime(timer) ?? 0, timer.endsAt])
      .filter((instant) => instant > now),
  );
  useEffect(() => {
    if (nextTransitionTime === Infinity) return;
    const timeout = setTimeout(
      () => setTransitionTime(nextTransitionTime),
      nextTransitionTime - clock.now(),
    );
    return () => clearTimeout(timeout);
  }, [nextTransitionTime, clock]);

  return { timers, now, timeZone: sources.city?.timeZone };
}
