import { useTimers } from '@/features/meter/hooks/use-timers';
import { formatTimeLeft } from '@/features/meter/lib/describe-timer';
import { SECOND_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';

import { CenterTabItem, type TabProps } from './tab-bar-items';

function RunningTabItem({ endsAt, ...tabProps }: TabProps & { endsAt: number }) {
  const remainingMs = endsAt - useNow(SECOND_MS);
  const isExpired = remainingMs <= 0;
  const timeLeft = formatTimeLeft(remainingMs);
  return (
    <CenterTabItem
      {...tabProps}
      label={timeLeft}
      aria-label={`${tabProps.label}, ${isExpired ? timeLeft : `${timeLeft} left`}`}
      isUrgent={isExpired}
    />
  );
}

/** The tab bar's center button. It shows the time left on the timer that ends first. */
export function ParkTabItem(tabProps: TabProps) {
  const { timers } = useTimers();
  const timer = timers.find(({ state }) => state !== 'expired') ?? timers[0];
  return timer ? (
    <RunningTabItem {...tabProps} endsAt={timer.endsAt} />
  ) : (
    <CenterTabItem {...tabProps} />
  );
}
