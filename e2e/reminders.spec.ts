import type { Page } from '@playwright/test';

import { listItems } from './support/api';
import { expect, openApp, setOffline, setTime, test } from './support/app';
import { getButton } from './support/locators';
import { getPushState, listScheduledTitles } from './support/push';
import { DRIVER_EMAIL, NEW_EMAIL } from './support/sample-data';
import { signOut } from './support/sign-in';

const SETTINGS_PATH = '/settings/notifications';

async function openWithReminders(page: Page, path = SETTINGS_PATH) {
  await openApp(page, { path, email: DRIVER_EMAIL });
  await expect.poll(() => listScheduledTitles(page)).toHaveLength(60);
}

async function listScheduledBodies(page: Page): Promise<string> {
  return (await getPushState(page)).scheduled.map(({ body }) => body).join('\n');
}

test('at 19:00 before an even date, a push says that the even side applies', async ({ page }) => {
  await openWithReminders(page, '/rules');
  await setOffline(page, true);

  await setTime('2027-01-12T01:00:00Z', page);

  await expect
    .poll(async () => (await getPushState(page)).delivered)
    .toMatchObject([
      {
        title: 'Park on the even side tonight',
        body: expect.stringContaining('The even side applies tomorrow'),
        deliveredAt: Date.parse('2027-01-12T01:00:00Z'),
      },
    ]);
});

test('the reminder stays at 19:00 across the change to daylight time', async ({ page }) => {
  await setTime('2027-03-13T18:00:00Z');

  await openApp(page, { path: SETTINGS_PATH, email: DRIVER_EMAIL });

  await expect
    .poll(async () => (await listScheduledTitles(page)).slice(0, 2))
    .toEqual([
      '2027-03-13 19:00 Park on the even side tonight',
      '2027-03-14 19:00 Park on the odd side tonight',
    ]);
});

test('settings say through which date reminders are set', async ({ page }) => {
  await openWithReminders(page);

  await expect(page.getByText('Reminders set through Mar 11')).toBeVisible();
});

test('a switch turned off while offline cancels its reminders and syncs later', async ({
  page,
}) => {
  await openWithReminders(page);
  await setOffline(page, true);

  await page.getByRole('switch', { name: 'Alternate side' }).click();
  await expect.poll(() => listScheduledBodies(page)).not.toContain('side applies');
  await setOffline(page, false);

  await expect
    .poll(() => listItems('/notification-preferences', DRIVER_EMAIL))
    .toContainEqual({ category: 'alt_side', enabled: false, time: '19:00' });
});

test('a new time moves the reminders of that category only', async ({ page }) => {
  await openWithReminders(page);

  await getButton(page, 'Alternate side reminder time, 7:00 PM').click();
  await page.getByRole('radio', { name: '9 o’clock' }).click();
  await getButton(page, 'Done').click();

  await expect
    .poll(() => listScheduledTitles(page))
    .toEqual(
      expect.arrayContaining([
        '2027-01-11 21:00 Park on the even side tonight',
        '2027-01-12 19:00 Garbage pickup tomorrow',
      ]),
    );
});

test('paying a ticket cancels its reminder', async ({ page }) => {
  await openWithReminders(page, '/tickets');
  await expect.poll(() => listScheduledBodies(page)).toContain('2500 Coolidge St');

  await getButton(page, /2500 Coolidge St/).click();
  await getButton(page, 'Mark paid').click();

  await expect.poll(() => listScheduledBodies(page)).not.toContain('2500 Coolidge St');
});

test('a tapped notification opens its screen from a detail screen', async ({ page }) => {
  await openWithReminders(page);
  const [notification] = (await getPushState(page)).scheduled;

  await page.evaluate((id) => {
    window.evenside.push.fire(id);
    window.evenside.push.tap(id);
  }, notification!.id);

  await expect(page.getByRole('tab', { name: 'Rules' })).toHaveAttribute('aria-selected', 'true');
});

test('a tap that launches the app opens its screen', async ({ page }) => {
  await openWithReminders(page, '/');
  await page.evaluate(() =>
    window.evenside.push.updateState({ pendingTapUrl: 'evenside://vehicles' }),
  );

  await page.reload();

  await expect(page.getByRole('heading', { name: /^Vehicles/ })).toBeVisible();
});

test('an account without reminders is not asked for permission', async ({ page }) => {
  await openApp(page, { path: SETTINGS_PATH, email: NEW_EMAIL });

  await expect(getButton(page, 'Allow')).toBeVisible();
  expect((await getPushState(page)).permission.status).toBe('undetermined');
});

test('signing out cancels every reminder', async ({ page }) => {
  await openWithReminders(page, '/settings');

  await signOut(page);

  await expect.poll(() => listScheduledTitles(page)).toEqual([]);
});
