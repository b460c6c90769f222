import type { Page } from '@playwright/test';

const timeFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'America/Chicago',
  dateStyle: 'short',
  timeStyle: 'short',
});

export const getPushState = (page: Page) => page.evaluate(() => window.evenside.push.getState());

/** Returns "2027-01-11 14:29 <title>" for each pending notification. */
export async function listScheduledTitles(page: Page, channel?: string): Promise<string[]> {
  return (await getPushState(page)).scheduled
    .filter((notification) => !channel || notification.channel === channel)
    .map(({ fireAt, title }) => `${timeFormat.format(fireAt)} ${title}`);
}

export async function listDeliveredTitles(page: Page): Promise<string[]> {
  return (await getPushState(page)).delivered.map(({ title }) => title);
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
