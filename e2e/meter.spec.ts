import type { Page } from '@playwright/test';

import { callApi, expect, openApp, setOffline, setTime, test } from './support/app';
import {
  DRIVER_EMAIL,
  EXEMPT_ZONE_ID,
  fillMeterForm,
  getPushState,
  listDeliveredTitles,
  listScheduled,
  listServerSessions,
  METER_ZONE_ID,
  NEW_EMAIL,
  ODD_SIDE_ZONE_ID,
  parkUntilDeadline,
  setPushPermission,
  startMeter,
  TOW_AWAY_ZONE_ID,
} from './support/reminders';
import { signInWithCode } from './support/sign-in';

const openForm = (page: Page, zoneId = METER_ZONE_ID, email = NEW_EMAIL) =>
  openApp(page, { path: `/park?zoneId=${zoneId}`, email });
const expectReminders = (page: Page) => expect.poll(() => listScheduled(page, 'parking'));
const clickButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

test('acceptance 5: offline, a 20-minute meter with a 5-minute lead fires at 15 minutes', async ({
  page,
}) => {
  await openForm(page);
  await expect(page.getByText('301–353 W Mifflin St')).toBeVisible();
  await setOffline(page, true);
  await startMeter(page, 20, '5 min');
  await expectReminders(page).toHaveLength(2);

  await page.clock.fastForward('14:00');
  expect(await listDeliveredTitles(page)).toEqual([]);
  await page.clock.fastForward('01:00');

  await expect.poll(() => listDeliveredTitles(page)).toEqual(['Your meter ends in 5 min']);
  expect(await listServerSessions(NEW_EMAIL)).toEqual([]);
});

test('acceptance 6: a lead of 10 against 5 paid minutes is an error, and nothing is saved', async ({
  page,
}) => {
  await openForm(page);

  await fillMeterForm(page, 5, '10 min');
  await clickButton(page, 'Start timer');

  await expect(
    page.getByText('The reminder must be shorter than the time you paid for.').first(),
  ).toBeVisible();
  expect(await listServerSessions(NEW_EMAIL)).toEqual([]);
  expect(await listScheduled(page)).toEqual([]);
});

test('a timer starts in two taps from Zone Detail', async ({ page }) => {
  await openApp(page, { path: `/zones/${METER_ZONE_ID}`, email: DRIVER_EMAIL });

  await clickButton(page, 'Start meter timer');
  await clickButton(page, 'Start timer');

  await expect(page.getByRole('timer')).toContainText('Ends 3:14 PM');
  await expect(page.getByRole('tab', { name: 'Park' })).toContainText('60 min');
  await expect
    .poll(() => listServerSessions(DRIVER_EMAIL))
    .toContain('active 301–353 W Mifflin St');
});

test('the suggested block can be changed to the other side', async ({ page }) => {
  await openApp(page, { path: '/park', email: NEW_EMAIL });

  await page.getByRole('button', { name: /302–354 W Mifflin St.*Nearest/ }).click();
  await page.getByRole('radio', { name: /^301–353 W Mifflin St/ }).click();

  await expect(page.getByRole('button', { name: /Odd side.*Change/ })).toBeVisible();
});

test('a guest signs in and the drafted timer starts', async ({ page }) => {
  await openApp(page, { path: `/park?zoneId=${METER_ZONE_ID}` });
  await fillMeterForm(page, 45, '15 min');

  await clickButton(page, 'Start timer');
  await signInWithCode(page, NEW_EMAIL);

  await expectReminders(page).toEqual([
    '2027-01-11 14:44 Your meter ends in 15 min',
    '2027-01-11 14:59 Your meter has expired',
  ]);
});

test('extending moves the reminders', async ({ page }) => {
  await openForm(page);
  await startMeter(page, 20, '5 min');

  await clickButton(page, 'Extend');
  await clickButton(page, 'Add 30 min');

  await expectReminders(page).toEqual([
    '2027-01-11 14:59 Your meter ends in 5 min',
    '2027-01-11 15:04 Your meter has expired',
  ]);
});

test('paying past the deadline warns and adds a reminder before it', async ({ page }) => {
  await openForm(page, TOW_AWAY_ZONE_ID);

  await fillMeterForm(page, 120, 'None');
  await expect(page.getByText('You must move by 4:00 PM')).toBeVisible();
  await clickButton(page, 'Start timer');

  await expectReminders(page).toEqual([
    '2027-01-11 15:50 Move your car by 4:00 PM',
    '2027-01-11 16:00 Move your car now',
    '2027-01-11 16:14 Your meter has expired',
  ]);
});

test('ending cancels the reminders and can report the open spot', async ({ page }) => {
  await openForm(page, 'w-doty-st-300-L');
  await parkUntilDeadline(page);
  await expectReminders(page).not.toEqual([]);

  await clickButton(page, 'I moved my car');
  await clickButton(page, 'End and report open spot');

  await expect(page.getByText('Report posted')).toBeVisible();
  await expectReminders(page).toEqual([]);
  const { reports } = await callApi('GET', '/zones/w-doty-st-300-L');
  expect(reports).toMatchObject([{ status: 'open' }]);
});

test('Park here under an unreadable sign keeps saying to check it', async ({ page }) => {
  await openForm(page, 'w-doty-st-300-L');

  await parkUntilDeadline(page);

  await expect(page.getByText('Check the sign')).toBeVisible();
});

test('two vehicles run timers at once', async ({ page }) => {
  await openForm(page, METER_ZONE_ID, DRIVER_EMAIL);
  await startMeter(page, 20, 'None');

  await clickButton(page, 'Park another car');
  await startMeter(page, 60, 'None');

  await expect(
    page.getByRole('radiogroup', { name: 'Parked cars' }).getByRole('radio'),
  ).toHaveCount(2);
  await expectReminders(page).toHaveLength(2);
});

test('a second start for the same vehicle ends the first, also offline', async ({ page }) => {
  await openForm(page);
  await expect(page.getByText('301–353 W Mifflin St')).toBeVisible();
  await setOffline(page, true);
  await startMeter(page, 120, 'None');
  await page.getByRole('button', { name: /^301–353 W Mifflin St/ }).click();
  await clickButton(page, 'Start meter timer');
  await startMeter(page, 30, 'None');
  await page.reload();

  await setOffline(page, false);

  await expect
    .poll(() => listServerSessions(NEW_EMAIL))
    .toEqual(['active 301–353 W Mifflin St', 'ended 301–353 W Mifflin St']);
});

test('an empty system schedule and two relaunches leave exactly one reminder', async ({ page }) => {
  await openForm(page);
  await startMeter(page, 20, 'None');
  await expectReminders(page).toHaveLength(1);
  await setOffline(page, true);
  await page.evaluate(() => window.evenside.push.updateState({ scheduled: [] }));

  for (let launch = 0; launch < 2; launch++) {
    await page.reload();
    await expect(page.getByRole('timer')).toBeVisible();
  }

  await expectReminders(page).toEqual(['2027-01-11 14:34 Your meter has expired']);
});

test('a relaunch after expiry shows the expired state and sends no late reminder', async ({
  page,
}) => {
  await openForm(page);
  await startMeter(page, 20, '5 min');
  await expectReminders(page).toHaveLength(2);
  await page.evaluate(() => window.evenside.push.updateState({ scheduled: [] }));
  await page.goto('about:blank');

  await setTime('2027-01-11T20:50:00Z', page);
  await page.goto('/park');

  await expect(page.getByRole('heading', { name: 'Meter expired' })).toBeVisible();
  expect(await getPushState(page)).toMatchObject({ scheduled: [], delivered: [] });
  expect(await listServerSessions(NEW_EMAIL)).toEqual(['expired 301–353 W Mifflin St']);
});

test('Park here reminds the evening before an overnight deadline, and before it', async ({
  page,
}) => {
  await openApp(page, { path: `/zones/${ODD_SIDE_ZONE_ID}`, email: NEW_EMAIL });

  await clickButton(page, 'Park here');
  await parkUntilDeadline(page);

  await expectReminders(page).toEqual([
    '2027-01-11 19:00 Move your car by 1:00 AM tomorrow',
    '2027-01-12 00:50 Move your car by 1:00 AM',
    '2027-01-12 01:00 Move your car now',
  ]);
});

test('a snow emergency declared after parking moves the deadline and the reminders', async ({
  page,
}) => {
  await setTime('2027-01-12T00:00:00Z');
  await openForm(page, EXEMPT_ZONE_ID);
  await parkUntilDeadline(page);
  await expect(page.getByRole('timer')).toContainText('8:00 AM tomorrow');

  await callApi('POST', '/dev/alerts/snow-emergency');

  await expect(page.getByRole('timer')).toContainText('1:00 AM tomorrow');
  await expectReminders(page).toEqual([
    '2027-01-11 18:01 Move your car by 1:00 AM tomorrow',
    '2027-01-11 19:00 Move your car by 1:00 AM tomorrow',
    '2027-01-12 00:50 Move your car by 1:00 AM',
    '2027-01-12 01:00 Move your car now',
  ]);
});

test('a denied permission is shown on the timer, and granting it sets the reminders', async ({
  page,
}) => {
  await openForm(page);
  await setPushPermission(page, { status: 'denied' });
  await startMeter(page, 20, '5 min');
  await expect(page.getByText('Notifications are off')).toBeVisible();

  await clickButton(page, 'Open settings');

  await expectReminders(page).toHaveLength(2);
  await expect(page.getByText('Reminder at 2:29 PM')).toBeVisible();
});
