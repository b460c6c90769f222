import { type ConsoleMessage, expect, type Page, test as base } from '@playwright/test';

import type { PreviewSettings } from '../../dev/browser/preview-settings';
import { callApi, createToken } from './api';
import { API_URL } from './environment';

export { expect };

/** Chromium itself logs each failed API request or socket, and its software renderer's stalls. */
function isChromiumNotice(message: ConsoleMessage): boolean {
  const text = message.text();
  return (
    (text.startsWith('Failed to load resource') && message.location().url.startsWith(API_URL)) ||
    text.startsWith(`WebSocket connection to 'ws://${new URL(API_URL).host}`) ||
    text.includes('GPU stall due to ReadPixels')
  );
}

function isUnexpectedMessage(message: ConsoleMessage): boolean {
  return ['warning', 'error'].includes(message.type()) && !isChromiumNotice(message);
}

/** Every test starts from the seeded sample district on Monday 2027-01-11 at 14:14 in Madison. */
export const test = base.extend<{ resetServer: void }>({
  resetServer: [
    async ({ page }, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (isUnexpectedMessage(message)) problems.push(message.text());
      });
      await callApi('POST', '/dev/reset');
      await runTest();
      expect(problems, 'uncaught errors and console output').toEqual([]);
    },
    { auto: true },
  ],
});

interface OpenAppOptions extends Partial<PreviewSettings> {
  /** A path of src/navigation/linking.ts. */
  path?: string;
  /** Signs in as this account, which is created if it is new. */
  email?: string;
  hasSeenOnboarding?: boolean;
}

/** Installs the app on the server's clock, with a phone's safe areas. Call it once per page. */
export async function openApp(
  page: Page,
  { path = '/', email, hasSeenOnboarding = true, ...settings }: OpenAppOptions = {},
) {
  const storage = {
    'evenside-preview': JSON.stringify({
      apiUrl: API_URL,
      locationPermission: hasSeenOnboarding ? 'granted' : 'undetermined',
      ...settings,
    }),
    'evenside.device-preferences': JSON.stringify({
      version: 1,
      preferences: { hasSeenOnboarding },
    }),
    ...(email && { 'evenside.token': await createToken(email) }),
  };
  await page.addInitScript((items) => {
    if (location.protocol === 'http:' && localStorage.length === 0) {
      Object.assign(localStorage, items);
    }
  }, storage);

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await page.clock.install({ time: (await callApi('GET', '/dev/clock')).time });
  await page.goto(path);
}

/** Sets the server's clock, and the page's as if the app returned from the background. */
export async function setTime(time: string, page?: Page) {
  await callApi('POST', '/dev/clock', { data: { time } });
  await page?.clock.setSystemTime(time);
  await page?.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Airplane mode. It persists across `page.reload()`. */
export async function setOffline(page: Page, isOffline: boolean) {
  await page.evaluate((value) => window.evenside.setOffline(value), isOffline);
}
