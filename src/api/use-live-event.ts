import { useEffect, useEffectEvent } from 'react';

import { useBackend } from './backend-context';
import type { LiveEventName } from './live-connection';

/** Calls `handler` with each event's payload, and with null when it must refetch to catch up. */
export function useLiveEvent<Payload = unknown>(
  name: LiveEventName,
  handler: (payload: Payload | null) => void,
): void {
  const { liveConnection } = useBackend();
  const handleEvent = useEffectEvent(handler);
  useEffect(
    () => liveConnection.subscribe(name, (payload) => handleEvent(payload as Payload | null)),
    [liveConnection, name],
  );
}
