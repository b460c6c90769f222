import { readFile } from 'node:fs/promises';

import { callApi, failRequests, listItems } from './support/api';
import { expect, openApp, setOffline, setTime, test } from './support/app';
import { getButton } from './support/locators';
import { DRIVER_EMAIL, PREMIUM_EMAIL } from './support/sample-data';

const HOME_RULES = { path: '/rules', email: DRIVER_EMAIL };

test('a guest sees the citywide rule and what a home adds', async ({ page }) => {
  await openApp(page, { path: '/rules' });

  await expect(page.getByRole('heading', { name: 'Park on the even side' })).toBeVisible();
  await expect(getButton(page, 'Add home')).toBeVisible();
});

test('Home shows its pickups and the sweeping of both sides', async ({ page }) => {
  await openApp(page, HOME_RULES);

  await expect(page.getByText('Wed, Jan 13 · out by 6:30 AM')).toBeVisible();
  await expect(page.getByText('Wed, Jan 13 · every 2 weeks')).toBeVisible();
  await expect(page.getByRole('switch', { name: /odd side.*Thu, Jan 14/ })).toBeVisible();
  await expect(page.getByRole('switch', { name: /even side.*Fri, Jan 15/ })).toBeVisible();
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('the night follows the city’s clock', async ({ page }) => {
    await setTime('2027-01-12T01:00:00Z');
    await openApp(page, HOME_RULES);

    await expect(page.getByText('Tonight · Tue, Jan 12, 1–7 AM')).toBeVisible();
    await expect(page.getByText('Monday, January 11')).toBeVisible();
  });
});

test('a snow emergency extends the rule to Work without a refresh', async ({ page }) => {
  await openApp(page, HOME_RULES);
  await page.getByRole('radio', { name: 'Work' }).click();
  await expect(page.getByRole('heading', { name: 'No side rule tonight' })).toBeVisible();

  await callApi('POST', '/dev/alerts/snow-emergency');

  await expect(page.getByRole('img', { name: /Odd side.*\$60 ticket/ })).toBeVisible();
});

test('a holiday move is called out', async ({ page }) => {
  await openApp(page, { path: '/rules', email: PREMIUM_EMAIL });

  await expect(page.getByText('expected to move from Mon, Jan 18 to Tue, Jan 19')).toBeVisible();
});

test('schedules stay readable after an offline restart', async ({ page }) => {
  await openApp(page, HOME_RULES);
  await expect(page.getByText('Wed, Jan 13 · out by 6:30 AM')).toBeVisible();

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText(/Offline — data from/)).toBeVisible();
  await expect(page.getByText('Wed, Jan 13 · out by 6:30 AM')).toBeVisible();
});

test('Retry loads the schedules after a server error', async ({ page }) => {
  await failRequests(page, '/schedules');
  await openApp(page, HOME_RULES);
  await expect(page.getByText('Couldn’t load your schedules')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Wed, Jan 13 · out by 6:30 AM')).toBeVisible();
});

test('Share calendar exports the schedules of Home', async ({ page }) => {
  await openApp(page, HOME_RULES);
  await expect(page.getByText('Wed, Jan 13 · out by 6:30 AM')).toBeVisible();

  const download = page.waitForEvent('download');
  await getButton(page, 'Share calendar').click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toContain('SUMMARY:Garbage pickup\r\nDTSTART;VALUE=DATE:20270113');
});

test('a reminder switch is saved to the account', async ({ page }) => {
  await openApp(page, HOME_RULES);

  await page.getByRole('switch', { name: 'Garbage reminder', checked: true }).click();

  await expect
    .poll(() => listItems('/notification-preferences', DRIVER_EMAIL))
    .toContainEqual(expect.objectContaining({ category: 'garbage', enabled: false }));
});
