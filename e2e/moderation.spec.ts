import { callApi } from './support/api';
import { expect, openApp, test } from './support/app';
import { getButton, getDialogButton } from './support/locators';
import { flagReport, listZoneNotes, postReport } from './support/reports';
import { DRIVER_EMAIL, MODERATOR_EMAIL, NEW_EMAIL, UNREPORTED_ZONE } from './support/sample-data';

const ZONE_PATH = `/zones/${UNREPORTED_ZONE.id}`;
const CARD_NAME = `Report at ${UNREPORTED_ZONE.name}`;

test('Restore shows a report with 3 flags again and counts it', async ({ page }) => {
  await postReport('sam@example.test');
  await flagReport(await postReport(NEW_EMAIL, { note: 'Disputed' }), 3);
  expect((await callApi('GET', ZONE_PATH)).availability.state).toBe('unknown');
  await openApp(page, { path: '/moderation', email: MODERATOR_EMAIL });
  const card = page.getByRole('group', { name: CARD_NAME });
  await expect(card).toContainText('3 flags');

  await card.getByRole('button', { name: 'Restore' }).click();

  await expect(card).toBeHidden();
  await page.goto(ZONE_PATH);
  await expect(page.getByText('Disputed')).toBeVisible();
  await expect(page.getByText('Open', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('Hide removes a report and records the moderator', async ({ page }) => {
  await flagReport(await postReport(NEW_EMAIL, { note: 'Spam' }), 1);
  await openApp(page, { path: '/moderation', email: MODERATOR_EMAIL });
  const card = page.getByRole('group', { name: CARD_NAME });

  await card.getByRole('button', { name: 'Hide' }).click();
  await expect(card).toBeHidden();
  await page.getByRole('radio', { name: 'Reviewed' }).click();

  await expect(card).toContainText('Hidden by moderator@example.test');
  expect(await listZoneNotes(UNREPORTED_ZONE.id)).toEqual([]);
});

test('the third flag removes a report from Zone Detail', async ({ page }) => {
  await flagReport(await postReport(NEW_EMAIL, { note: 'Spam' }), 2);
  await openApp(page, { path: ZONE_PATH, email: 'sam@example.test' });

  await getButton(page, 'Flag report: Open spots').click();
  await getDialogButton(page, 'Flag report').click();

  await expect(page.getByText('No reports in the last hour')).toBeVisible();
});

test('a user without the role cannot see the queue', async ({ page }) => {
  await openApp(page, { path: '/moderation', email: DRIVER_EMAIL });

  await expect(page.getByText('For moderators only')).toBeVisible();
});
