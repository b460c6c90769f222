import type { Schema } from '@/api/types';
import { MINUTE_MS } from '@/lib/time-units';

export type Alert = Schema<'AlertResponse'>;
export type AlertCheckTimes = Schema<'AlertCheckTimes'>;
export type AlertFilter = 'all' | 'emergency' | Alert['source'];

const MAX_CHECK_AGE_MS = 15 * MINUTE_MS;

export function isEmergency({ severity }: Alert): boolean {
  return severity === 'severe' || severity === 'extreme';
}

export function matchesFilter(alert: Alert, filter: AlertFilter): boolean {
  return filter === 'emergency' ? isEmergency(alert) : filter === 'all' || filter === alert.source;
}

/** An alert whose severity changes is unread again. */
export function getReadKey({ id, severity }: Alert): string {
  return `${id}:${severity}`;
}

export function listSources(filter: AlertFilter): Alert['source'][] {
  return filter === 'weather' || filter === 'city' ? [filter] : ['weather', 'city'];
}

/** Returns the oldest check among the sources behind `filter`, or null before the first. */
export function getCheckTime(checkTimes: AlertCheckTimes, filter: AlertFilter): number | null {
  const times = listSources(filter).flatMap((source) => checkTimes[source] ?? []);
  return times.length > 0 ? Math.min(...times.map(Date.parse)) : null;
}

export function isCheckOverdue(checkTime: string | null, now: number): boolean {
  return checkTime === null || now - Date.parse(checkTime) > MAX_CHECK_AGE_MS;
}
