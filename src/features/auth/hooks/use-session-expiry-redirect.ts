import { useEffect } from 'react';

import { useSession } from '@/api/use-session';

import { useRequireAccount } from './use-require-account';

/** Opens Sign in above the current screen when the server refuses the token. */
export function useSessionExpiryRedirect(): void {
  const { isExpired } = useSession();
  const requireAccount = useRequireAccount();
  useEffect(() => {
    if (isExpired) void requireAccount();
  }, [isExpired, requireAccount]);
}
