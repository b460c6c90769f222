import { useProfile } from '@/features/auth/api/use-profile';
import { useCity } from '@/features/zones/api/use-city';
import { formatDate } from '@/lib/format-date';
import { getZonedDate } from '@/lib/zoned-time';

import { useIsPremium } from './use-is-premium';

/** Returns "Active until Feb 10, 2027", "Ended Feb 10, 2027", or null if never subscribed. */
export function usePremiumStatus(): string | null {
  const isPremium = useIsPremium();
  const premiumUntil = useProfile().profile?.premiumUntil;
  const timeZone = useCity().data?.timeZone;
  if (!premiumUntil) return null;
  const date = formatDate(getZonedDate(premiumUntil, timeZone), 'withYear');
  return isPremium ? `Active until ${date}` : `Ended ${date}`;
}
