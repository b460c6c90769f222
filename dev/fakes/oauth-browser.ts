import type { OAuthBrowser } from '@/services/oauth-browser';

/** Returns at once with `returnUrl`; null stands for a user who closes the page. */
export function createFakeOAuthBrowser(returnUrl: string | null = null): OAuthBrowser {
  return { open: async () => returnUrl };
}
