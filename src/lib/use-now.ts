import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services';

/** Returns epoch milliseconds, refreshed every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const refreshNow = () => setNow(clock.now());
    const timer = setInterval(refreshNow, intervalMs);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        refreshNow();
      }
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return now;
}
