import { formatAge } from '@/lib/format-time';

import type { FlaggedReport } from '../api/use-moderation-queue';

type Moderation = Pick<FlaggedReport, 'moderationAction' | 'moderatedAt' | 'moderatorName'>;

/** Returns who last acted on the report and when, or null if nobody has. */
export function describeModeration(
  { moderationAction, moderatedAt, moderatorName }: Moderation,
  now: number,
): string | null {
  if (!moderationAction || !moderatedAt) return null;
  const age = formatAge(moderatedAt, now);
  if (moderationAction === 'auto_hidden') return `Hidden automatically · ${age}`;
  const verb = moderationAction === 'hidden' ? 'Hidden' : 'Restored';
  return `${verb} by ${moderatorName ?? 'a former moderator'} · ${age}`;
}
