import { useEffect, useSyncExternalStore } from 'react';

import { useToast } from '@/components/toast';

import { useDataLayer } from './use-data-layer';

/** Tells the user about each write that the queue dropped. */
export function useSyncNotices(): void {
  const { notices } = useDataLayer();
  const showToast = useToast();
  const messages = useSyncExternalStore(notices.subscribe, notices.getState);

  useEffect(() => {
    if (messages.length === 0) return;
    showToast({ tone: 'warning', title: 'Not synced', message: [...new Set(messages)].join(' ') });
    notices.setState(notices.getState().slice(messages.length));
  }, [messages, notices, showToast]);
}
