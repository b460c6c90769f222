import * as WebBrowser from 'expo-web-browser';

import type { OAuthBrowser } from '../oauth-browser';

/** The only link to which the server's OAuth callback redirects. */
const RETURN_URL = 'evenside://oauth';

export const systemOAuthBrowser: OAuthBrowser = {
  async open(authorizationUrl) {
    const result = await WebBrowser.openAuthSessionAsync(authorizationUrl, RETURN_URL);
    return result.type === 'success' ? result.url : null;
  },
};
