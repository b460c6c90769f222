import type { Locator, Page } from '@playwright/test';

import { expect } from './app';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

export function getExactButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getDialogButton(page: Page, name: string): Locator {
  return page.getByRole('dialog').getByRole('button', { name });
}

export function getSubscribeButton(page: Page): Locator {
  return getButton(page, 'Subscribe for $2.99 a month');
}

export function getAd(page: Page): Locator {
  return page.getByRole('group', { name: 'Advertisement' });
}

/** Acting on a sheet that is still sliding in makes Playwright scroll its container. */
export async function waitForSheet(page: Page) {
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
}
