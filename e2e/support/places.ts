import type { Page } from '@playwright/test';

import { getButton } from './locators';

export const searchAddress = (page: Page, text: string) =>
  page.getByRole('textbox', { name: 'Address' }).fill(text);

export async function selectAddress(page: Page, text: string, label: string) {
  await searchAddress(page, text);
  await getButton(page, label).click();
}
