import type { Page } from '@playwright/test';

import { callApi } from './support/api';
import { expect, openApp, setOffline, setTime, test } from './support/app';
import { getButton } from './support/locators';
import { clickMapPoint, getOverlayCount, pressMapKey, waitForMapIdle } from './support/map';
import {
  DRIVER_EMAIL,
  EXEMPT_ZONE_ID,
  ODD_SIDE_ZONE_ID,
  TOW_AWAY_ZONE_ID,
} from './support/sample-data';

async function getCurbMidpoint(zoneId: string) {
  const { curbLine } = (await callApi('GET', `/zones/${zoneId}`)).properties;
  const [start, end] = [curbLine[0], curbLine.at(-1)];
  return { lng: (start[0] + end[0]) / 2, lat: (start[1] + end[1]) / 2 };
}

const SLIDER_THUMB_WIDTH = 20;

/** Clicks the slider's track at `fraction` of its range. */
/** The web slider reads any click as its maximum until its first layout event, so this retries. */
async function setSlider(page: Page, name: string, fraction: number, expectedText: string) {
  const slider = page.getByRole('slider', { name });
  const { width, height } = await slider.evaluate((element) => element.getBoundingClientRect());
  await expect(async () => {
    await slider.click({
      position: {
        x: SLIDER_THUMB_WIDTH / 2 + fraction * (width - SLIDER_THUMB_WIDTH),
        y: height / 2,
      },
    });
    await expect(slider).toHaveAttribute('aria-valuetext', expectedText, { timeout: 2000 });
  }).toPass({ timeout: 20_000 });
}

function getResults(page: Page, text: string | RegExp = '') {
  return page.getByTestId('finder-result').filter({ hasText: text });
}

test('one tap on a block shows until when a car may stay', async ({ page }) => {
  await openApp(page);
  await waitForMapIdle(page, 50);

  await clickMapPoint(page, await getCurbMidpoint(TOW_AWAY_ZONE_ID));

  await expect(page.getByRole('heading', { name: '302–354 W Mifflin St' })).toBeVisible();
  await expect(page.getByText('4:00 PM today')).toBeVisible();
  await expect(page.getByText('Then no stopping until 6 PM. Cars get towed.')).toBeVisible();
});

test('an open Zone Detail turns to closed when the ban starts', async ({ page }) => {
  await openApp(page, { path: `/zones/${TOW_AWAY_ZONE_ID}` });
  await expect(page.getByText('You can park until')).toBeVisible();

  await setTime('2027-01-11T22:00:00Z', page);

  await expect(page.getByText('No parking until')).toBeVisible();
  await expect(page.getByText('6:00 PM today')).toBeVisible();
});

test('the other side of the street has its own alternate-side deadline', async ({ page }) => {
  await openApp(page, { path: `/zones/${ODD_SIDE_ZONE_ID}` });
  await expect(page.getByText('1:00 AM tomorrow')).toBeVisible();

  await getButton(page, /Other side of the street/).click();

  await expect(page.getByText('Wed 1 AM', { exact: true })).toBeVisible();
});

test('a permit lifts the residential limit', async ({ page }) => {
  await openApp(page, { email: DRIVER_EMAIL, path: `/zones/${EXEMPT_ZONE_ID}` });

  await expect(page.getByText('Your permit applies')).toBeVisible();
  await expect(page.getByText('Then street sweeping until noon.')).toBeVisible();
});

test('the map holds at most 300 overlays at every zoom', async ({ page }) => {
  await openApp(page, { email: DRIVER_EMAIL });
  await waitForMapIdle(page, 50);

  const overlayCounts = [await getOverlayCount(page)];
  for (let level = 0; level < 4; level++) {
    await pressMapKey(page, '-');
    await waitForMapIdle(page);
    overlayCounts.push(await getOverlayCount(page));
  }

  expect(Math.max(...overlayCounts)).toBeLessThanOrEqual(300);
});

test('an offline start shows the cached map and deadlines under the offline banner', async ({
  page,
}) => {
  await openApp(page);
  await waitForMapIdle(page, 50);
  await setOffline(page, true);

  await page.reload();
  await expect(page.getByText(/^Offline — data from 2:1\d\sPM$/)).toBeVisible();
  await waitForMapIdle(page, 50);
  await clickMapPoint(page, await getCurbMidpoint(TOW_AWAY_ZONE_ID));

  await expect(page.getByText('4:00 PM today')).toBeVisible();
});

test('official data over 7 days old is marked as outdated', async ({ page }) => {
  await openApp(page);
  await waitForMapIdle(page, 50);
  await expect(page.getByText('Official data may be outdated')).toBeHidden();

  await setTime('2027-01-19T20:14:00Z', page);

  await expect(page.getByText('Official data may be outdated')).toBeVisible();
});

test('a $2 filter excludes a $3 zone', async ({ page }) => {
  await openApp(page, { position: await getCurbMidpoint('n-pinckney-st-0-L') });
  await getButton(page, 'Where are you parking?').click();
  await expect(getResults(page).first()).toContainText(/2–36 N Pinckney St.*\$3\.00/);

  await setSlider(page, 'Max price', 0.2, '$2.00 / hr');

  await expect(getResults(page, '$2.00').first()).toBeVisible();
  await expect(getResults(page, '$3.00')).toHaveCount(0);
});

test('with location denied, Finder measures from home', async ({ page }) => {
  await openApp(page, { email: DRIVER_EMAIL, path: '/finder', locationPermission: 'denied' });

  await expect(page.getByRole('heading', { name: /from Home$/ })).toBeVisible();
  await expect(getResults(page).first()).toContainText(/^8\d\d–8\d\d E Dayton St.*\d\d\sft/);
});

test('Finder searches around an address', async ({ page }) => {
  await openApp(page, { path: '/finder' });

  await page.getByRole('radio', { name: 'Address…' }).click();
  await page.getByRole('textbox', { name: 'Address' }).fill('821 east dayton');
  await getButton(page, /^821 E Dayton St/).click();

  await expect(page.getByRole('heading', { name: /from 821 E Dayton St$/ })).toBeVisible();
  await expect(getResults(page).first()).toContainText('E Dayton St');
});

test('far from the city, Finder offers to search from downtown', async ({ page }) => {
  await openApp(page, { path: '/finder', position: { lat: 41.88, lng: -87.63 } });
  await expect(page.getByText('No spots match — widen filters')).toBeVisible();

  await getButton(page, 'Search from downtown').click();

  await expect(getResults(page).first()).toBeVisible();
});

test('an exempt block shows no side rule until a snow emergency is declared', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('No side rule here tonight')).toBeVisible();

  await callApi('POST', '/dev/alerts/snow-emergency');

  await expect(page.getByText('Tonight: park on the even side')).toBeVisible();
});
