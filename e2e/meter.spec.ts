import type { Page } from '@playwright/test';

import { callApi } from './support/api';
import { expect, openApp, setOffline, setTime, test } from './support/app';
import { getButton, getExactButton } from './support/locators';
import { fillMeterForm, listServerSessions, parkUntilDeadline, startMeter } from './support/meter';
import {
  getPushState,
  listDeliveredTitles,
  listScheduledTitles,
  setPushPermission,
} from './support/push';
import {
  DRIVER_EMAIL,
  EXEMPT_ZONE_ID,
  METER_ZONE_ID,
  NEW_EMAIL,
  ODD_SIDE_ZONE_ID,
  TOW_AWAY_ZONE_ID,
  UNPARSED_SIGN_ZONE_ID,
} from './support/sample-data';
import { signInWithCode } from './support/sign-in';

const openForm = (page: Page, zoneId = METER_ZONE_ID, email = NEW_EMAIL) =>
  openApp(page, { path: `/park?zoneId=${zoneId}`, email });
const expectParkingReminders = (page: Page) =>
  expect.poll(() => listScheduledTitles(page, 'parking'));

test('offline, a 20-minute meter with a 5-minute lead fires at 15 minutes', async ({ page }) => {
  await openForm(page);
  await expect(page.getByText('301–353 W Mifflin St')).toBeVisible();
  await setOffline(page, true);
  await startMeter(page, 20, '5 min');
  await expectParkingReminders(page).toHaveLength(2);

  await page.clock.fastForward('14:00');
  expect(await listDeliveredTitles(page)).toEqual([]);
  await page.clock.fastForward('01:00');

  await expect.poll(() => listDeliveredTitles(page)).toEqual(['Your meter ends in 5 min']);
  expect(await listServerSessions(NEW_EMAIL)).toEqual([]);
});

test('a lead of 10 against 5 paid minutes is an error, and nothing is saved', async ({ page }) => {
  await openForm(page);

  await fillMeterForm(page, 5, '10 min');
  await getExactButton(page, 'Start timer').click();

  await expect(
    page.getByText('The reminder must be shorter than the time you paid for.').first(),
  ).toBeVisible();
  expect(await listServerSessions(NEW_EMAIL)).toEqual([]);
  expect(await listScheduledTitles(page)).toEqual([]);
});

test('a timer starts in two taps from Zone Detail', async ({ page }) => {
  await openApp(page, { path: `/zones/${METER_ZONE_ID}`, email: DRIVER_EMAIL });

  await getExactButton(page, 'Start meter timer').click();
  await getExactButton(page, 'Start timer').click();

  await expect(page.getByRole('timer')).toContainText('Ends 3:14 PM');
  await expect(page.getByRole('tab', { name: 'Park, 60 min left' })).toContainText('60 min');
  await expect
    .poll(() => listServerSessions(DRIVER_EMAIL))
    .toContain('active 301–353 W Mifflin St');
});

test('the suggested block can be changed to the other side', async ({ page }) => {
  await openApp(page, { path: '/park', email: NEW_EMAIL });

  await getButton(page, /302–354 W Mifflin St.*Nearest/).click();
  await page.getByRole('radio', { name: /^301–353 W Mifflin St/ }).click();

  await expect(getButton(page, /Odd side.*Change/)).toBeVisible();
});

test('a guest signs in and the drafted timer starts', async ({ page }) => {
  await openApp(page, { path: `/park?zoneId=${METER_ZONE_ID}` });
  await fillMeterForm(page, 45, '15 min');

  await getExactButton(page, 'Start timer').click();
  await signInWithCode(page, NEW_EMAIL);

  await expectParkingReminders(page).toEqual([
    '2027-01-11 14:44 Your meter ends in 15 min',
    '2027-01-11 14:59 Your meter has expired',
  ]);
});

test('extending moves the reminders', async ({ page }) => {
  await openForm(page);
  await startMeter(page, 20, '5 min');

  await getExactButton(page, 'Extend').click();
  await getExactButton(page, 'Add 30 min').click();

  await expectParkingReminders(page).toEqual([
    '2027-01-11 14:59 Your meter ends in 5 min',
    '2027-01-11 15:04 Your meter has expired',
  ]);
});

test('paying past the deadline warns and adds a reminder before it', async ({ page }) => {
  await openForm(page, TOW_AWAY_ZONE_ID);

  await fillMeterForm(page, 120, 'None');
  await expect(page.getByText('You must move by 4:00 PM')).toBeVisible();
  await getExactButton(page, 'Start timer').click();

  await expectParkingReminders(page).toEqual([
    '2027-01-11 15:50 Move your car by 4:00 PM',
    '2027-01-11 16:00 Move your car now',
    '2027-01-11 16:14 Your meter has expired',
  ]);
});

test('ending cancels the reminders and can report the open spot', async ({ page }) => {
  await openForm(page, UNPARSED_SIGN_ZONE_ID);
  await parkUntilDeadline(page);
  await expectParkingReminders(page).not.toEqual([]);

  await getExactButton(page, 'I moved my car').click();
  await getExactButton(page, 'End and report open spot').click();

  await expect(page.getByText('Report posted')).toBeVisible();
  await expectParkingReminders(page).toEqual([]);
  const { reports } = await callApi('GET', `/zones/${UNPARSED_SIGN_ZONE_ID}`);
  expect(reports).toMatchObject([{ status: 'open' }]);
});

test('Park here under an unreadable sign keeps saying to check it', async ({ page }) => {
  await openForm(page, UNPARSED_SIGN_ZONE_ID);

  await parkUntilDeadline(page);

  await expect(page.getByText('Check the sign')).toBeVisible();
});

test('two vehicles run timers at once', async ({ page }) => {
  await openForm(page, METER_ZONE_ID, DRIVER_EMAIL);
  await startMeter(page, 20, 'None');

  await getExactButton(page, 'Park another car').click();
  await startMeter(page, 60, 'None');

  await expect(
    page.getByRole('radiogroup', { name: 'Parked cars' }).getByRole('radio'),
  ).toHaveCount(2);
  await expectParkingReminders(page).toHaveLength(2);
});

test('a second start for the same vehicle ends the first, also offline', async ({ page }) => {
  await openForm(page);
  await expect(page.getByText('301–353 W Mifflin St')).toBeVisible();
  await setOffline(page, true);
  await startMeter(page, 120, 'None');
  await getButton(page, /^301–353 W Mifflin St/).click();
  await getExactButton(page, 'Start meter timer').click();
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
  await expectParkingReminders(page).toHaveLength(1);
  await setOffline(page, true);
  await page.evaluate(() => window.evenside.push.updateState({ scheduled: [] }));

  for (let launch = 0; launch < 2; launch++) {
    await page.reload();
    await expect(page.getByRole('timer')).toBeVisible();
  }

  await expectParkingReminders(page).toEqual(['2027-01-11 14:34 Your meter has expired']);
});

test('a relaunch after expiry shows the expired state and sends no late reminder', async ({
  page,
}) => {
  await openForm(page);
  await startMeter(page, 20, '5 min');
  await expectParkingReminders(page).toHaveLength(2);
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

  await getExactButton(page, 'Park here').click();
  await parkUntilDeadline(page);

  await expectParkingReminders(page).toEqual([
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
  await expectParkingReminders(page).toEqual([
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

  await getExactButton(page, 'Turn on').click();

  await expectParkingReminders(page).toHaveLength(2);
  await expect(page.getByText('Reminder at 2:29 PM')).toBeVisible();
});
