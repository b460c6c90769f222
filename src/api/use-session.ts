import { useSyncExternalStore } from 'react';

import { useBackend } from './backend-context';
import type { SessionState } from './session';

export function useSession(): SessionState & { isSignedIn: boolean } {
  const { session } = useBackend();
  const state = useSyncExternalStore(session.subscribe, session.getState);
  return { ...state, isSignedIn: state.accountId !== null };
}
