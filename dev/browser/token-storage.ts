import type { TokenStorage } from '@/services/token-storage';

const TOKEN_KEY = 'evenside.token';

export const browserTokenStorage: TokenStorage = {
  load: async () => localStorage.getItem(TOKEN_KEY),
  save: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};
