import type { Page } from '@playwright/test';

import { listItems } from './api';
import { expect } from './app';
import { getButton } from './locators';

/** Returns "<state> <zone name>" for each of the account's sessions on the server. */
export async function listServerSessions(email: string): Promise<string[]> {
  const sessions = await listItems('/meter-sessions', email);
  return sessions
    .map(({ state, zoneName }: Record<string, string>) => `${state} ${zoneName}`)
    .sort();
}

export async function fillMeterForm(page: Page, minutes: number, lead: string) {
  await page.getByRole('textbox', { name: 'Minutes paid' }).fill(String(minutes));
  await page
    .getByRole('radiogroup', { name: 'Reminder' })
    .getByRole('radio', { name: lead, exact: true })
    .click();
}

export async function startMeter(page: Page, minutes: number, lead: string) {
  await expect(getButton(page, /Change/)).toBeVisible();
  await fillMeterForm(page, minutes, lead);
  await getButton(page, 'Start timer').click();
  await expect(page.getByRole('heading', { name: 'You’re parked' })).toBeVisible();
}

export async function parkUntilDeadline(page: Page) {
  await getButton(page, 'Remind me to move').click();
  await expect(page.getByRole('heading', { name: 'You’re parked' })).toBeVisible();
}
