import type { Page } from '@playwright/test';

import { callApi } from './api';
import { expect } from './app';
import { API_URL } from './environment';
import { getButton, getDialogButton } from './locators';

/** Submits `email` on the Sign in screen and returns the code that arrives in the inbox. */
export async function requestCode(page: Page, email: string): Promise<string> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Email me a code').click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  const [message] = await callApi('GET', `/dev/inbox?to=${encodeURIComponent(email)}`);
  return message.text.match(/\d{6}/)[0];
}

export async function signInWithCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('6-digit code').fill(await requestCode(page, email));
  await expect(page.getByLabel('6-digit code')).toBeHidden();
}

export function getIncorrectCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

/** Revokes the page's token on the server, so that its next request gets a 401. */
export async function revokeToken(page: Page): Promise<void> {
  const token = await page.evaluate(() => localStorage.getItem('evenside.token'));
  const headers = { Authorization: `Bearer ${token}` };
  await expect(await page.request.post(`${API_URL}/auth/sign-out`, { headers })).toBeOK();
}

/** Signs out from the Settings screen. */
export async function signOut(page: Page): Promise<void> {
  await getButton(page, 'Sign out').click();
  await getDialogButton(page, 'Sign out').click();
}
