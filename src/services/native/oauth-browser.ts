import * as WebBrowser from 'expo-web-browser';

import type { OAuthBrowser } from '../oauth-browser';

/** Must equal the server's OAUTH_RETURN_URL setting. */
const RETURN_URL = 'evenside://oauth';

export const systemOAuthBrowser: OAuthBrowser = {
  async open(authorizationUrl) {
    const result = await WebBrowser.openAuthSessionAsync(authorizationUrl, RETURN_URL);
    return result.type === 'success' ? result.url : null;
  },
};
