import type { Page } from '@playwright/test';

import { API_URL } from './environment';

export const DRIVER_EMAIL = 'driver@example.test';
export const PREMIUM_EMAIL = 'premium@example.test';

export const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

export const getAd = (page: Page) => page.getByRole('group', { name: 'Advertisement' });

export const getSubscribeButton = (page: Page) => getButton(page, 'Subscribe for $2.99 a month');

/** Makes every request to `path` fail with a 503, or stay pending. */
export async function blockRoute(page: Page, path: string, mode: 'fail' | 'hang') {
  await page.route(`${API_URL}${path}*`, async (route) => {
    if (mode === 'hang') return;
    await route.fulfill({
      status: 503,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'unavailable', message: 'Evenside is unavailable right now. Try again soon.' },
    });
  });
}
