import type { OAuthBrowser } from '@/services/oauth-browser';

const CLOSE_POLL_INTERVAL_MS = 250;

/** Opens a popup. A browser cannot follow the app's link, so the dev provider posts it back. */
export const popupOAuthBrowser: OAuthBrowser = {
  open: (authorizationUrl) =>
    new Promise((resolve) => {
      const popup = window.open(authorizationUrl, 'sign-in', 'width=420,height=640');
      const closeTimer = setInterval(() => {
        if (!popup || popup.closed) finishSignIn(null);
      }, CLOSE_POLL_INTERVAL_MS);
      window.addEventListener('message', handleMessage);

      function handleMessage(event: MessageEvent<unknown>) {
        if (event.source === popup && typeof event.data === 'string') finishSignIn(event.data);
      }

      function finishSignIn(returnUrl: string | null) {
        clearInterval(closeTimer);
        window.removeEventListener('message', handleMessage);
        popup?.close();
        resolve(returnUrl);
      }
    }),
};
