import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStoredValue } from '@/api/use-stored-value';

import { useAlerts } from '../api/use-alerts';
import { type Alert, getReadKey } from '../lib/alert';

const MAX_READ_KEY_COUNT = 200;

function useReadKeys() {
  const [readKeys = [], setReadKeys] = useStoredValue<string[]>('read-alerts');
  return { readKeys, setReadKeys };
}

export function useUnreadAlertCount(): number {
  const { alerts = [] } = useAlerts();
  const { readKeys } = useReadKeys();
  return alerts.filter((alert) => !readKeys.includes(getReadKey(alert))).length;
}

/** Marks `alerts` as read while the calling screen is in front. */
export function useMarkAlertsRead(alerts: readonly Alert[]): void {
  const isFocused = useIsFocused();
  const { readKeys, setReadKeys } = useReadKeys();

  useEffect(() => {
    const keys = alerts.map(getReadKey);
    if (isFocused && keys.some((key) => !readKeys.includes(key))) {
      setReadKeys([...new Set([...keys, ...readKeys.slice(0, MAX_READ_KEY_COUNT)])]);
    }
  }, [alerts, isFocused, readKeys, setReadKeys]);
}
