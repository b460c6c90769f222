import { callApi, expect, openApp, test } from './support/app';
import { flagReport, listZoneNotes, postReport, UNREPORTED_ZONE } from './support/reports';

const MODERATOR_EMAIL = 'moderator@example.test';
const ZONE_PATH = `/zones/${UNREPORTED_ZONE.id}`;
const CARD_NAME = `Report at ${UNREPORTED_ZONE.name}`;

test('Restore shows a report with 3 flags again and counts it', async ({ page }) => {
  await postReport('sam@example.test');
  await flagReport(await postReport('pat@example.test', { note: 'Disputed' }), 3);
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
  await flagReport(await postReport('pat@example.test', { note: 'Spam' }), 1);
  await openApp(page, { path: '/moderation', email: MODERATOR_EMAIL });
  const card = page.getByRole('group', { name: CARD_NAME });

  await card.getByRole('button', { name: 'Hide' }).click();
  await expect(card).toBeHidden();
  await page.getByRole('radio', { name: 'Reviewed' }).click();

  await expect(card).toContainText('Hidden by moderator@example.test');
  expect(await listZoneNotes(UNREPORTED_ZONE.id)).toEqual([]);
});

test('the third flag removes a report from Zone Detail', async ({ page }) => {
  await flagReport(await postReport('pat@example.test', { note: 'Spam' }), 2);
  await openApp(page, { path: ZONE_PATH, email: 'sam@example.test' });

  await page.getByRole('button', { name: 'Flag report: Open spots' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Flag report' }).click();

  await expect(page.getByText('No reports in the last hour')).toBeVisible();
});

test('a user without the role cannot see the queue', async ({ page }) => {
  await openApp(page, { path: '/moderation', email: 'driver@example.test' });

  await expect(page.getByText('For moderators only')).toBeVisible();
});
