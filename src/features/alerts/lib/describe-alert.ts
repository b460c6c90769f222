import type { IconName } from '@/components/icon';
import { formatAge, formatShortDayTime } from '@/lib/format-time';
import { isInsideRing, type Point, toPoint } from '@/lib/geometry';
import type { Tone } from '@/theme/palettes';

import {
  type Alert,
  type AlertCheckTimes,
  type AlertFilter,
  isCheckOverdue,
  listSources,
} from './alert';

export const SEVERITY_STYLES: Record<Alert['severity'], { label: string; tone: Tone }> = {
  minor: { label: 'Minor', tone: 'info' },
  moderate: { label: 'Moderate', tone: 'warning' },
  severe: { label: 'Severe', tone: 'danger' },
  extreme: { label: 'Extreme', tone: 'danger' },
};

const TITLE_ICONS: Record<Alert['source'], [RegExp, IconName][]> = {
  weather: [
    [/snow|winter|blizzard|\bice\b|freez|frost/i, 'snow'],
    [/tornado|thunder/i, 'thunderstorm'],
    [/flood/i, 'water'],
    [/heat|cold|chill/i, 'thermometer'],
    [/fire|red flag/i, 'flame'],
    [/air quality|smoke|fog|wind/i, 'cloudy'],
    [/emergency|evacuation|shelter/i, 'warning'],
  ],
  city: [
    [/snow|plow/i, 'snow'],
    [/trash|garbage|recycling|collection|pickup/i, 'trash'],
    [/clos|construction|work|detour/i, 'construct'],
    [/parking/i, 'car'],
  ],
};
const DEFAULT_ICONS: Record<Alert['source'], IconName> = {
  weather: 'partly-sunny',
  city: 'megaphone',
};

const SOURCE_NAMES = { weather: 'Weather alerts', city: 'City notices' } as const;

export function getAlertIcon({ source, title }: Alert): IconName {
  return TITLE_ICONS[source].find(([pattern]) => pattern.test(title))?.[1] ?? DEFAULT_ICONS[source];
}

/** The city states no end for a notice; its `expires` is only when the app stops listing it. */
export function hasStatedEnd(alert: Alert): boolean {
  return alert.source === 'weather' || alert.isSnowEmergency;
}

/** Returns "until Wed 7 AM", "from 6:00 PM until Wed 7 AM" or "posted 3 hr ago". */
export function formatAlertPeriod(alert: Alert, now: number, timeZone: string | undefined): string {
  if (!hasStatedEnd(alert)) return `posted ${formatAge(alert.issuedAt, now)}`;
  const end = `until ${formatShortDayTime(alert.expires, now, timeZone)}`;
  return Date.parse(alert.effective) > now
    ? `from ${formatShortDayTime(alert.effective, now, timeZone)} ${end}`
    : end;
}

/** Returns "Includes Home and Work", or null when the alert is citywide or covers no `places`. */
export function formatCoveredPlaces(
  { areaRings }: Alert,
  places: readonly { label: string; point: Point }[],
): string | null {
  const rings = (areaRings ?? []).map((ring) => ring.map(toPoint));
  const labels = places
    .filter(({ point }) => rings.some((ring) => isInsideRing(point, ring)))
    .map(({ label }) => label);
  if (labels.length === 0) return null;
  return `Includes ${labels.join(', ').replace(/, (?=[^,]*$)/, ' and ')}`;
}

/** Names each source behind `filter` that has not answered lately, or returns null. */
export function describeOverdueChecks(
  checkTimes: AlertCheckTimes,
  filter: AlertFilter,
  now: number,
): string | null {
  const sentences = listSources(filter).flatMap((source) => {
    const time = checkTimes[source];
    if (!isCheckOverdue(time, now)) return [];
    const status = time ? `were last checked ${formatAge(time, now)}` : 'haven’t been checked yet';
    return `${SOURCE_NAMES[source]} ${status}.`;
  });
  return sentences.join(' ') || null;
}

/** Separates a leading label such as "What: " from each paragraph of `body`. */
export function splitParagraphs(body: string): { label: string | null; text: string }[] {
  return body
    .split('\n\n')
    .filter(Boolean)
    .map((paragraph) => {
      const label = /^([A-Z][a-z /]{2,30}): /.exec(paragraph)?.[1] ?? null;
      return { label, text: label ? paragraph.slice(label.length + 2) : paragraph };
    });
}
