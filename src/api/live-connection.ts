import { io } from 'socket.io-client';

import type { ReadonlyStore } from '@/lib/store';

import type { Session } from './session';

export type LiveEventName =
  'availability' | 'reports' | 'alerts' | 'cityData' | 'chargers' | 'notification';

/** A null payload means that events may have been missed, and the handler should refetch. */
type LiveEventHandler = (payload: unknown) => void;

export function createLiveConnection(
  apiUrl: string,
  session: Session,
  isOnline: ReadonlyStore<boolean>,
) {
  const subscriptions = new Set<{ name: LiveEventName; handler: LiveEventHandler }>();

  function subscribe(name: LiveEventName, handler: LiveEventHandler): () => void {
    const subscription = { name, handler };
    subscriptions.add(subscription);
    return () => subscriptions.delete(subscription);
  }

  function dispatchEvent(eventName: string, payload: unknown = null) {
    for (const { name, handler } of subscriptions) {
      if (eventName === name || eventName === 'resync') handler(payload);
    }
  }

  /** Returns a function that disconnects. `onConnectionLost` runs when the server goes silent. */
  function connect(onConnectionLost: () => void): () => void {
    const socket = io(apiUrl, {
      transports: ['websocket'],
      reconnectionDelayMax: 30_000,
      auth: (sendAuth) => sendAuth({ token: session.getState().token }),
    });
    socket.onAny(dispatchEvent);
    socket.on('connect', () => dispatchEvent('resync'));
    socket.on('disconnect', (reason) => {
      if (reason !== 'io client disconnect') onConnectionLost();
    });

    const reconnect = () => socket.disconnect().connect();
    const unsubscribeFromSession = session.subscribe(reconnect);
    const unsubscribeFromConnectivity = isOnline.subscribe(() => {
      if (isOnline.getState()) reconnect();
    });
    return () => {
      unsubscribeFromSession();
      unsubscribeFromConnectivity();
      socket.disconnect();
    };
  }

  return { subscribe, connect };
}
