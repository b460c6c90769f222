import type { Page } from '@playwright/test';

import { API_URL } from './environment';

export const searchAddress = (page: Page, text: string) =>
  page.getByRole('textbox', { name: 'Address' }).fill(text);

export async function selectAddress(page: Page, text: string, label: string) {
  await searchAddress(page, text);
  await page.getByRole('button', { name: label }).click();
}

/** Answers requests to `path` with a server error. */
export async function failRequests(page: Page, path: string) {
  await page.route(
    (url) => url.origin === API_URL && url.pathname === path,
    (route) =>
      route.fulfill({
        status: 503,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { code: 'unavailable', message: 'Evenside is unavailable. Try again in a minute.' },
      }),
  );
}
