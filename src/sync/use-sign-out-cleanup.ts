import { useEffect, useEffectEvent } from 'react';

import type { SignOutCleanup } from './data-layer';
import { useDataLayer } from './use-data-layer';

/** Runs `cleanUp` at sign-out. Call it from a component that is always mounted. */
export function useSignOutCleanup(cleanUp: SignOutCleanup): void {
  const { signOutCleanups } = useDataLayer();
  const handleSignOut = useEffectEvent(cleanUp);
  useEffect(() => {
    const cleanup: SignOutCleanup = (accountId) => handleSignOut(accountId);
    signOutCleanups.add(cleanup);
    return () => void signOutCleanups.delete(cleanup);
  }, [signOutCleanups]);
}
