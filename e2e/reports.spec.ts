import type { Page } from '@playwright/test';

import { callApi } from './support/api';
import { expect, openApp, setOffline, setTime, test } from './support/app';
import { getButton, waitForSheet } from './support/locators';
import { waitForMapIdle } from './support/map';
import {
  draftReport,
  getReportSheet,
  listZoneNotes,
  postReport,
  submitDraft,
} from './support/reports';
import { DRIVER_EMAIL, NEW_EMAIL, UNREPORTED_ZONE } from './support/sample-data';
import { signInWithCode } from './support/sign-in';

const { id: zoneId, position } = UNREPORTED_ZONE;
const ZONE_PATH = `/zones/${zoneId}`;

function getExactText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test('two open reports turn the zone open in another browser', async ({ page, browser }) => {
  const secondPage = await (await browser.newContext()).newPage();
  await openApp(secondPage, { path: ZONE_PATH, email: 'sam@example.test', position });
  await getButton(secondPage, 'Add a report').click();
  await secondPage.getByRole('radio', { name: 'Open spots' }).click();
  await submitDraft(secondPage);
  await expect(secondPage.getByText('Your report')).toBeVisible();
  await expect(getExactText(secondPage, 'Unknown')).toBeVisible();

  await openApp(page, { email: NEW_EMAIL, position });
  await draftReport(page, 'Open spots', 'Two by the corner');
  await submitDraft(page);

  await expect(getExactText(secondPage, 'Open')).toBeVisible();
  await expect(secondPage.getByText('Two by the corner')).toBeVisible();
  await secondPage.context().close();
});

test('a second report after 3 minutes says to try again in 7 min', async ({ page }) => {
  await openApp(page, { email: NEW_EMAIL, position });
  await setTime('2027-01-11T20:20:00Z');
  await postReport(NEW_EMAIL);
  await setTime('2027-01-11T20:23:30Z', page);

  const sheet = await draftReport(page, 'Full', 'Just filled up');
  await submitDraft(page);

  await expect(sheet.getByRole('alert')).toContainText('try again in 7 min');
  await expect(sheet.getByRole('textbox', { name: 'Note' })).toHaveValue('Just filled up');
});

test('the sheet detects the block and switches to the other side', async ({ page }) => {
  await openApp(page, { email: NEW_EMAIL, position });
  const sheet = await draftReport(page, 'A few', 'Across the street');
  await expect(sheet).toContainText(UNREPORTED_ZONE.name);

  await sheet.getByRole('button', { name: 'Other side' }).click();
  await expect(sheet).toContainText(UNREPORTED_ZONE.oppositeName);
  await submitDraft(page);

  await expect(page.getByText('Report posted')).toBeVisible();
  expect(await listZoneNotes(UNREPORTED_ZONE.oppositeId)).toEqual(['Across the street']);
});

test('without location, a report needs a placed pin instead of Home', async ({ page }) => {
  await openApp(page, { email: DRIVER_EMAIL, locationPermission: 'denied' });
  const sheet = await draftReport(page, 'Full', 'Pinned');
  await submitDraft(page);
  await expect(sheet.getByRole('alert')).toContainText('Place the pin');

  await sheet.getByTestId('map').click({ position: { x: 60, y: 60 } });
  await submitDraft(page);

  await expect(page.getByText('Report posted')).toBeVisible();
  expect((await callApi('GET', '/reports')).items[0].note).toBe('Pinned');
});

test('dragging the pin selects another block', async ({ page }) => {
  await openApp(page, { path: ZONE_PATH, email: NEW_EMAIL, locationPermission: 'denied' });
  await getButton(page, 'Add a report').click();
  await waitForSheet(page);
  const sheet = getReportSheet(page);
  await expect(sheet).toContainText(UNREPORTED_ZONE.name);

  await sheet.getByLabel('Pin', { exact: true }).hover();
  const pin = (await sheet.getByLabel('Pin', { exact: true }).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(pin.x + pin.width / 2 + 72, pin.y + pin.height / 2 - 70, { steps: 5 });
  await page.mouse.up();

  await expect(sheet).toContainText('S Broom St');
});

test('a guest signs in and the same draft posts', async ({ page }) => {
  await openApp(page, { position });
  await draftReport(page, 'Open spots', 'Typed as a guest');
  await submitDraft(page);

  await signInWithCode(page, NEW_EMAIL);

  await expect.poll(() => listZoneNotes(zoneId)).toEqual(['Typed as a guest']);
  await expect(getReportSheet(page)).toBeHidden();
});

test('a guest who declines sign-in returns to the draft', async ({ page }) => {
  await openApp(page, { position });
  const sheet = await draftReport(page, 'A few', 'Typed as a guest');
  await submitDraft(page);

  await getButton(page, 'Back').click();

  await expect(sheet.getByRole('textbox', { name: 'Note' })).toHaveValue('Typed as a guest');
  await expect(sheet.getByRole('radio', { name: 'A few' })).toBeChecked();
});

test.describe('offline', () => {
  async function queueReport(page: Page) {
    await openApp(page, { email: NEW_EMAIL, position });
    const sheet = await draftReport(page, 'Full', 'Sent later');
    await expect(sheet).toContainText(UNREPORTED_ZONE.name);
    await setOffline(page, true);
    await submitDraft(page);
    await expect(page.getByText('Report saved')).toBeVisible();
  }

  test('a queued report posts on reconnect with its observation time', async ({ page }) => {
    await queueReport(page);
    await setTime('2027-01-11T20:44:00Z', page);

    await setOffline(page, false);

    await expect.poll(() => listZoneNotes(zoneId)).toEqual(['Sent later']);
    expect((await callApi('GET', ZONE_PATH)).reports[0].observedAt).toMatch(/^2027-01-11T20:1[45]/);
  });

  test('a queued report is dropped with a notice after 60 minutes', async ({ page }) => {
    await queueReport(page);

    await setTime('2027-01-11T21:20:00Z', page);
    await setOffline(page, false);

    await expect(page.getByText('over an hour old')).toBeVisible();
    expect(await listZoneNotes(zoneId)).toEqual([]);
  });

  test('availability and reports are refetched after a reconnect', async ({ page }) => {
    await openApp(page, { path: ZONE_PATH });
    await expect(page.getByText('No reports in the last hour')).toBeVisible();
    await setOffline(page, true);
    await postReport(NEW_EMAIL, { status: 'full', note: 'Missed while offline' });
    await postReport('sam@example.test', { status: 'few' });
    await postReport('lee@example.test', { status: 'few' });
    await expect(getExactText(page, 'Unknown')).toBeVisible();

    await setOffline(page, false);

    await expect(getExactText(page, 'Limited')).toBeVisible();
    await expect(page.getByText('Missed while offline')).toBeVisible();
  });
});

const pinTapCases = [
  { target: 'on a report pin', offsetDp: 0, expectedName: UNREPORTED_ZONE.name },
  { target: 'just behind a report pin', offsetDp: 15, expectedName: UNREPORTED_ZONE.name },
  { target: 'across from a report pin', offsetDp: -12, expectedName: UNREPORTED_ZONE.oppositeName },
];

for (const { target, offsetDp, expectedName } of pinTapCases) {
  test(`a tap ${target} opens ${expectedName}`, async ({ page }) => {
    await postReport(NEW_EMAIL, { status: 'full' });
    await openApp(page, { position });
    await waitForMapIdle(page, 50);
    const pin = (await getButton(page, 'Report: Full').first().boundingBox())!;

    // The street runs northeast, so an equal offset on both axes crosses it.
    await page.mouse.click(pin.x + pin.width / 2 + offsetDp, pin.y + pin.height / 2 + offsetDp);

    await expect(page.getByRole('heading', { name: expectedName })).toBeVisible();
  });
}
