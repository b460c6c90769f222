import type { Page } from '@playwright/test';

import { callApi, failRequests, listItems } from './support/api';
import { expect, openApp, setOffline, setTime, test } from './support/app';
import { API_URL } from './support/environment';
import { getButton } from './support/locators';
import { getOverlayCount, pressMapKey, waitForMapIdle } from './support/map';
import { fillMeterForm, startMeter } from './support/meter';
import { setPushPermission } from './support/push';
import { METER_ZONE_ID, NEW_EMAIL, TOW_AWAY_ZONE_ID } from './support/sample-data';

async function replaceResponse(page: Page, path: string, json: object) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(`${API_URL}${path}`, (route) => route.fulfill({ headers, json }));
}

test('a blocked channel replaces the timer’s reminder with a warning', async ({ page }) => {
  await openApp(page, { path: `/park?zoneId=${METER_ZONE_ID}`, email: NEW_EMAIL });
  await startMeter(page, 20, '5 min');
  await expect(page.getByText(/^Reminder at/)).toBeVisible();

  await setPushPermission(page, { blockedChannels: ['parking'] });

  await expect(page.getByText(/^Notifications are off for “Meter and/)).toBeVisible();
  await expect(page.getByText(/^Reminder at/)).toBeHidden();
});

test('zoomed out, the cell of an open curb goes when the curb closes', async ({ page }) => {
  const [lng, lat] = (await callApi('GET', `/zones/${TOW_AWAY_ZONE_ID}`)).properties.curbLine[0];
  const item = {
    zoneId: TOW_AWAY_ZONE_ID,
    state: 'open',
    score: 1,
    lat,
    lng,
    computedAt: '2027-01-11T21:50:00Z',
    expiresAt: '2027-01-11T22:50:00Z',
    garageName: null,
    vacantCount: null,
  };
  await replaceResponse(page, '/availability', { items: [item] });
  await setTime('2027-01-11T21:50:00Z');
  await openApp(page);
  await waitForMapIdle(page, 50);
  for (let level = 0; level < 3; level++) await pressMapKey(page, '-');
  await waitForMapIdle(page);
  const overlayCount = await getOverlayCount(page);

  await setTime('2027-01-11T22:00:00Z', page);

  await expect.poll(() => getOverlayCount(page)).toBe(overlayCount - 1);
});

test('the offline note gives the time of tiles that are older than the city', async ({ page }) => {
  await openApp(page);
  await waitForMapIdle(page, 50);
  await replaceResponse(page, '/city', { ...(await callApi('GET', '/city')), dataVersion: 'next' });
  await failRequests(page, '/zones');
  await setTime('2027-01-11T21:30:00Z', page);
  const tileRequest = page.waitForRequest(/\/zones\?/);
  await page.reload();
  await tileRequest;

  await setOffline(page, true);

  await expect(page.getByText(/^Offline — data from 2:1\d\sPM$/)).toBeVisible();
});

test('Finder names the tow-away hours that end a stay', async ({ page }) => {
  await setTime('2027-01-11T21:00:00Z');

  await openApp(page, { path: '/finder' });

  await expect(
    page.getByTestId('finder-result').filter({ hasText: '302–354 W Mifflin St' }),
  ).toContainText(/Park until 4:00\sPM.*Cars get towed/);
});

test('the cost estimate stops when the meter does', async ({ page }) => {
  await setTime('2027-01-11T23:30:00Z');
  await openApp(page, { path: `/park?zoneId=${METER_ZONE_ID}` });
  await expect(getButton(page, /Change/)).toBeVisible();

  await fillMeterForm(page, 120, '5 min');

  await expect(page.getByText(/^\$(1\.00|0\.9\d)$/)).toBeVisible();
});

test('History prices a stay past the meter’s hours as the timer did', async ({ page }) => {
  await setTime('2027-01-11T23:30:00Z');
  await openApp(page, { path: `/park?zoneId=${METER_ZONE_ID}`, email: NEW_EMAIL });

  await startMeter(page, 120, '5 min');

  await expect
    .poll(async () => (await listItems('/history', NEW_EMAIL)).map(({ cost }) => cost))
    .toEqual([1]);
});
