import { padTwoDigits } from './date-only';
import { formatCount } from './format-number';
import { SECOND_MS } from './time-units';

/** Returns "45 min", "2 hr" or "1 hr 30 min". The long style spells whole hours: "2 hours". */
export function formatDuration(totalMinutes: number, style: 'short' | 'long' = 'short'): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  if (minutes > 0) return `${hours} hr ${minutes} min`;
  return style === 'long' ? formatCount(hours, 'hour') : `${hours} hr`;
}

/** Returns "42:08" or "1:02:08". Seconds round up, so "0:00" appears only at expiry. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
