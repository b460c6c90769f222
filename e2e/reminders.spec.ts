import type { Page } from '@playwright/test';

import { callApi, expect, openApp, setOffline, setTime, test } from './support/app';
import { DRIVER_EMAIL, getPushState, listScheduled, NEW_EMAIL } from './support/reminders';

const SETTINGS_PATH = '/settings/notifications';

async function openWithReminders(page: Page, path = SETTINGS_PATH) {
  await openApp(page, { path, email: DRIVER_EMAIL });
  await expect.poll(() => listScheduled(page)).toHaveLength(60);
}

async function listScheduledBodies(page: Page): Promise<string> {
  return (await getPushState(page)).scheduled.map(({ body }) => body).join('\n');
}

test('acceptance 9: at 19:00 before an even date, a push says that the even side applies', async ({
  page,
}) => {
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
    .poll(async () => (await listScheduled(page)).slice(0, 2))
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
    .poll(
      async () =>
        (await callApi('GET', '/notification-preferences', { email: DRIVER_EMAIL })).items,
    )
    .toContainEqual({ category: 'alt_side', enabled: false, time: '19:00' });
});

test('a new time moves the reminders of that category only', async ({ page }) => {
  await openWithReminders(page);

  await page.getByRole('button', { name: 'Alternate side reminder time, 7:00 PM' }).click();
  await page.getByRole('button', { name: 'Type the time' }).click();
  const hourInput = page.getByRole('dialog').getByRole('textbox').first();
  await hourInput.click();
  await hourInput.fill('9');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect
    .poll(() => listScheduled(page))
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

  await page.getByRole('button', { name: /2500 Coolidge St/ }).click();
  await page.getByRole('button', { name: 'Mark paid' }).click();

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

  await expect(page.getByRole('button', { name: 'Allow' })).toBeVisible();
  expect((await getPushState(page)).permission.status).toBe('undetermined');
});

test('signing out cancels every reminder', async ({ page }) => {
  await openWithReminders(page, '/settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => listScheduled(page)).toEqual([]);
});
