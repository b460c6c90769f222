import { useEffect, useState } from 'react';

import { useServices } from '@/services/services';

import { useForegroundEffect } from './use-foreground-effect';

/** Returns epoch milliseconds, refreshed every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  useForegroundEffect(() => setNow(clock.now()));

  return now;
}
