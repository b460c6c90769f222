import { jwtDecode } from 'jwt-decode';

import { createStore } from '@/lib/store';
import type { TokenStorage } from '@/services/token-storage';

export interface SessionState {
  accountId: string | null;
  /** Null for a guest and for an expired session. */
  token: string | null;
  /** After a 401 the account stays current, so that its screens, drafts and queue stay too. */
  isExpired: boolean;
}

export type Session = ReturnType<typeof createSession>;

const GUEST_STATE: SessionState = { accountId: null, token: null, isExpired: false };

function createSignedInState(token: string): SessionState {
  const { sub } = jwtDecode(token);
  if (!sub) throw new Error('token has no sub claim');
  return { accountId: sub, token, isExpired: false };
}

export function createSession(tokenStorage: TokenStorage) {
  const store = createStore(GUEST_STATE);
  return {
    getState: store.getState,
    subscribe: store.subscribe,

    async restore() {
      try {
        const token = await tokenStorage.load();
        if (token) store.setState(createSignedInState(token));
      } catch (error) {
        console.warn('Stored token is unreadable; starting as a guest', error);
      }
    },

    async signIn(token: string) {
      const state = createSignedInState(token);
      await tokenStorage.save(token);
      store.setState(state);
    },

    /** Ignores a late 401 for a token that has been replaced. */
    expireToken(token: string) {
      const state = store.getState();
      if (state.token === token) store.setState({ ...state, token: null, isExpired: true });
    },

    async clear() {
      await tokenStorage.clear();
      store.setState(GUEST_STATE);
    },
  };
}
