import { useSession } from '@/api/use-session';
import { useProfile } from '@/features/auth/api/use-profile';
import { MINUTE_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';

/** Undefined until a signed-in user's profile loads. A cached profile lapses by the clock. */
export function useIsPremium(): boolean | undefined {
  const { isSignedIn } = useSession();
  const { profile } = useProfile();
  const now = useNow(MINUTE_MS);
  if (!isSignedIn) return false;
  if (!profile) return undefined;
  return (
    profile.isPremium && profile.premiumUntil !== null && now < Date.parse(profile.premiumUntil)
  );
}
