import { expect, openApp, setOffline, test } from '../support/app';
import { waitForSheet } from '../support/locators';
import { draftReport, getReportSheet, postReport, submitDraft } from '../support/reports';
import { UNREPORTED_ZONE } from '../support/sample-data';
import { captureScreen } from '../support/screenshot';

const EMAIL = 'pat@example.test';
const { position } = UNREPORTED_ZONE;

test('report sheet', async ({ page }) => {
  await postReport(EMAIL);
  await openApp(page, { email: EMAIL, position });
  const sheet = await draftReport(page, 'Open spots', 'Two by the corner');
  await expect(sheet).toContainText(UNREPORTED_ZONE.name);
  await captureScreen(page, 'report-sheet');

  await submitDraft(page);
  await expect(sheet).toContainText('try again in');
  await captureScreen(page, 'report-sheet-rate-limited');
});

test('report sheet without location', async ({ page }) => {
  await openApp(page, { locationPermission: 'denied' });
  await page.getByRole('button', { name: 'Report here' }).click();
  await waitForSheet(page);
  await submitDraft(page);
  await expect(getReportSheet(page)).toContainText('Choose how parking looks.');
  await captureScreen(page, 'report-sheet-pin-required');
});

test('zone reports', async ({ page }) => {
  await postReport('sam@example.test', { note: 'Three open near the corner' });
  await postReport('lee@example.test', {
    status: 'few',
    note: 'A moving truck is taking up the middle of the block until about three, but there is still room for a small car behind it by the hydrant.',
  });
  await openApp(page, {
    path: `/zones/${UNREPORTED_ZONE.id}`,
    email: EMAIL,
    locationPermission: 'denied',
  });
  await page.getByRole('button', { name: 'Flag report: A few' }).click();
  await captureScreen(page, 'report-flag');
  await page.getByRole('dialog').getByRole('button', { name: 'Flag report' }).click();

  await page.getByRole('button', { name: 'Add a report' }).click();
  await waitForSheet(page);
  await page.getByRole('radio', { name: 'Full' }).click();
  await captureScreen(page, 'report-sheet-pin');

  await setOffline(page, true);
  await submitDraft(page);
  await expect(getReportSheet(page)).toBeHidden();
  await page.getByText('Three open near the corner').scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-list-pending');
});
