import { useSession } from '@/api/use-session';
import { Banner } from '@/components/banner';

import { useRequireAccount } from '../hooks/use-require-account';

/** The way back for a user who left Sign in after a 401. Renders nothing otherwise. */
export function SessionExpiredBanner() {
  const { isExpired } = useSession();
  const requireAccount = useRequireAccount();
  if (!isExpired) return null;
  return (
    <Banner
      tone="warning"
      message="Your session ended. Sign in to keep syncing."
      action={{ label: 'Sign in', onPress: requireAccount }}
    />
  );
}
