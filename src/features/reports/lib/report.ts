import type { Schema } from '@/api/types';
import type { IconName } from '@/components/icon';
import { MINUTE_MS } from '@/lib/time-units';
import type { Tone } from '@/theme/palettes';

export type Report = Schema<'PublicReport'>;
export type ReportStatus = Report['status'];

export interface ReportEvent {
  id: string;
  zoneId: string | null;
  /** Null when the report was hidden. */
  report: Report | null;
}

export const REPORT_LIFETIME_MS = 60 * MINUTE_MS;
export const MAX_NOTE_LENGTH = 140;
/** The server assigns a report to a zone only within this distance. */
export const MAX_ZONE_DISTANCE_METERS = 30;
const MAX_RECENT_REPORT_COUNT = 200;

export const REPORT_STATUSES: Record<ReportStatus, { label: string; tone: Tone; icon: IconName }> =
  {
    open: { label: 'Open spots', tone: 'success', icon: 'checkmark-circle' },
    few: { label: 'A few', tone: 'warning', icon: 'alert-circle' },
    full: { label: 'Full', tone: 'danger', icon: 'close-circle' },
  };

export function isReportRecent({ observedAt }: Pick<Report, 'observedAt'>, now: number): boolean {
  return now - Date.parse(observedAt) < REPORT_LIFETIME_MS;
}

/** Returns the reports newest first. */
export function applyReportEvent(reports: readonly Report[], event: ReportEvent): Report[] {
  return [...reports.filter(({ id }) => id !== event.id), ...(event.report ? [event.report] : [])]
    .sort((first, second) => Date.parse(second.observedAt) - Date.parse(first.observedAt))
    .slice(0, MAX_RECENT_REPORT_COUNT);
}
