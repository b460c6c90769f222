import type { Schema } from '@/api/types';
import type { Tone } from '@/theme/palettes';

export type AvailabilityItem = Schema<'AvailabilityItem'>;
export type AvailabilityState = AvailabilityItem['state'];
export type Availability = Pick<AvailabilityItem, 'state' | 'score' | 'vacantCount'> &
  Partial<Pick<AvailabilityItem, 'computedAt' | 'garageName'>>;

export interface AvailabilityEvent {
  items: AvailabilityItem[];
  removedZoneIds: string[];
}

export const UNKNOWN_AVAILABILITY = { state: 'unknown', score: null, vacantCount: null } as const;

const STATE_DESCRIPTIONS: Record<AvailabilityState, { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'success' },
  limited: { label: 'Limited', tone: 'warning' },
  full: { label: 'Full', tone: 'danger' },
  unknown: { label: 'Unknown', tone: 'neutral' },
};

/** Returns `item` as unknown from its `expiresAt`, so that a stale cache never shows "Open". */
export function applyExpiry(item: AvailabilityItem, now: number): AvailabilityItem {
  return now < Date.parse(item.expiresAt) ? item : { ...item, ...UNKNOWN_AVAILABILITY };
}

export function applyAvailabilityEvent(
  items: readonly AvailabilityItem[],
  event: AvailabilityEvent,
): AvailabilityItem[] {
  const replacedIds = new Set([...event.removedZoneIds, ...event.items.map((item) => item.zoneId)]);
  return [...items.filter((item) => !replacedIds.has(item.zoneId)), ...event.items];
}

/** Returns "Limited" for a curb, and "84 open" for a garage that is not full. */
export function describeAvailability({ state, vacantCount }: Availability) {
  const { label, tone } = STATE_DESCRIPTIONS[state];
  return { label: vacantCount === null || state === 'full' ? label : `${vacantCount} open`, tone };
}
