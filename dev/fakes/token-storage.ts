import type { TokenStorage } from '@/services/token-storage';

export function createMemoryTokenStorage(initialToken: string | null = null): TokenStorage {
  let storedToken = initialToken;
  return {
    load: async () => storedToken,
    async save(token) {
      storedToken = token;
    },
    async clear() {
      storedToken = null;
    },
  };
}

/** Returns an unsigned JWT that the app can decode and no server accepts. */
export function createUnsignedToken(accountId: string): string {
  const payload = btoa(JSON.stringify({ sub: accountId }));
  return `e30.${payload}.unsigned`;
}
