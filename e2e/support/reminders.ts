import type { Page } from '@playwright/test';

import { callApi, expect } from './app';

export const DRIVER_EMAIL = 'driver@example.test';
/** An account without vehicles, places, tickets or permits. */
export const NEW_EMAIL = 'new@example.test';

export const METER_ZONE_ID = 'w-mifflin-st-300-L';
/** Metered, and a tow-away zone on weekdays from 4 to 6 PM. */
export const TOW_AWAY_ZONE_ID = 'w-mifflin-st-300-R';
/** Free, and closed from 1 to 7 AM on even dates. */
export const ODD_SIDE_ZONE_ID = 'e-mifflin-st-600-R';
/** Free in permit area 3, and exempt from alternate-side parking on ordinary nights. */
export const EXEMPT_ZONE_ID = 'w-mifflin-st-400-L';

const timeFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'America/Chicago',
  dateStyle: 'short',
  timeStyle: 'short',
});

export const getPushState = (page: Page) => page.evaluate(() => window.evenside.push.getState());

/** Returns "2027-01-11 14:29 <title>" for each pending notification. */
export async function listScheduled(page: Page, channel?: string): Promise<string[]> {
  return (await getPushState(page)).scheduled
    .filter((notification) => !channel || notification.channel === channel)
    .map(({ fireAt, title }) => `${timeFormat.format(fireAt)} ${title}`);
}

export async function listDeliveredTitles(page: Page): Promise<string[]> {
  return (await getPushState(page)).delivered.map(({ title }) => title);
}

/** Returns "<state> <zone name>" for each of the account's sessions on the server. */
export async function listServerSessions(email: string): Promise<string[]> {
  const { items } = await callApi('GET', '/meter-sessions', { email });
  return items.map(({ state, zoneName }: Record<string, string>) => `${state} ${zoneName}`).sort();
}

export async function fillMeterForm(page: Page, minutes: number, lead: string) {
  await page.getByRole('textbox', { name: 'Minutes paid' }).fill(String(minutes));
  await page
    .getByRole('radiogroup', { name: 'Reminder' })
    .getByRole('radio', { name: lead, exact: true })
    .click();
}

export async function startMeter(page: Page, minutes: number, lead: string) {
  await expect(page.getByRole('button', { name: /Change/ })).toBeVisible();
  await fillMeterForm(page, minutes, lead);
  await page.getByRole('button', { name: 'Start timer' }).click();
  await expect(page.getByRole('heading', { name: 'You’re parked' })).toBeVisible();
}

export async function parkUntilDeadline(page: Page) {
  await page.getByRole('button', { name: 'Remind me to move' }).click();
  await expect(page.getByRole('heading', { name: 'You’re parked' })).toBeVisible();
}

export async function setPushPermission(
  page: Page,
  permission: Parameters<Window['evenside']['push']['setPermission']>[0],
) {
  await page.evaluate((changes) => {
    window.evenside.push.setPermission(changes);
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, permission);
}
