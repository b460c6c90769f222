/**
 * Cuts the page off from the API while its own files keep loading, as a phone's bundle does.
 * Import this module before socket.io-client, which captures `WebSocket` when it loads.
 */
import { readPreviewSettings, updatePreviewSettings } from './preview-settings';

const apiHost = new URL(readPreviewSettings().apiUrl).host;
const apiSockets = new Set<WebSocket>();
const browserFetch = window.fetch.bind(window);

function isApiUrl(url: string | URL): boolean {
  const { host, pathname } = new URL(url, location.href);
  return host === apiHost && !pathname.startsWith('/dev/');
}

window.fetch = (input, options) =>
  !navigator.onLine && isApiUrl(input instanceof Request ? input.url : input)
    ? Promise.reject(new TypeError('Network request failed'))
    : browserFetch(input, options);

window.WebSocket = class extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    if (isApiUrl(url)) {
      apiSockets.add(this);
      this.addEventListener('open', () => !navigator.onLine && this.close());
      this.addEventListener('close', () => apiSockets.delete(this));
    }
  }
};

Object.defineProperty(navigator, 'onLine', { get: () => !readPreviewSettings().isOffline });

export function setOffline(isOffline: boolean): void {
  updatePreviewSettings({ isOffline });
  apiSockets.forEach((socket) => socket.close());
  // NetInfo listens to navigator.connection where it exists, and to the window elsewhere.
  (navigator as { connection?: EventTarget }).connection?.dispatchEvent(new Event('change'));
  window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
}
