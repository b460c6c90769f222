import { SECOND_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';

import { useTimers } from '../hooks/use-timers';
import { formatTimeLeft } from '../lib/describe-timer';

function TimeLeft({ endsAt }: { endsAt: number }) {
  return formatTimeLeft(endsAt - useNow(SECOND_MS));
}

/** The text of the tab bar's center button: the time left on the timer that ends first. */
export function ParkTabLabel() {
  const { timers } = useTimers();
  const timer = timers.find(({ state }) => state !== 'expired') ?? timers[0];
  return timer ? <TimeLeft endsAt={timer.endsAt} /> : 'Park';
}
