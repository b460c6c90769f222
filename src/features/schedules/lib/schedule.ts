import type { Schema } from '@/api/types';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/theme/palettes';

export type Schedule = Schema<'Schedule'>;
export type ScheduleKind = Schedule['kind'];
export type Occurrence = Schema<'ScheduleOccurrence'>;
export type Night = Schema<'AlternateSideNight'>;
export type Side = Night['side'];

export const SCHEDULE_KINDS: Record<ScheduleKind, { title: string; icon: IconName; tone: Tone }> = {
  alt_side: { title: 'Alternate side', icon: 'moon', tone: 'accent' },
  garbage: { title: 'Garbage', icon: 'trash', tone: 'neutral' },
  recycling: { title: 'Recycling', icon: 'leaf', tone: 'success' },
  sweeping: { title: 'Street sweeping', icon: 'brush', tone: 'warning' },
};

/** Returns the occurrence in progress, or else the next one. */
export function findNextOccurrence({ occurrences }: Schedule, now: number): Occurrence | undefined {
  return occurrences.find(({ endsAt }) => Date.parse(endsAt) > now);
}
