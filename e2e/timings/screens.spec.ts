/** Prints how long each action takes to show its result. No duration fails a run. */
import type { Page } from '@playwright/test';

import { callApi } from '../support/api';
import { expect, openApp, test } from '../support/app';
import { getButton, getExactButton } from '../support/locators';
import { clickMapPoint, waitForMapIdle } from '../support/map';
import { DRIVER_EMAIL, NEW_EMAIL, PREMIUM_EMAIL } from '../support/sample-data';
import { createTicket } from '../support/tickets';

const MANY_TICKETS_COUNT = 500;
const MIN_OVERLAY_COUNT = 50;
/** On W Mifflin St, in the sample district and in Madison. */
const CURB_POINT = { lat: 43.07288, lng: -89.38922 };

async function printDuration(name: string, run: () => Promise<unknown>) {
  const startMs = performance.now();
  await run();
  console.log(`${name.padEnd(44)} ${Math.round(performance.now() - startMs)} ms`);
}

/** Checks on every frame, whereas an assertion backs off to one check a second. */
function waitForText(page: Page, pattern: RegExp) {
  return page.waitForFunction(
    (source) => new RegExp(source).test(document.body.textContent),
    pattern.source,
  );
}

function waitForOverlays(page: Page) {
  return page.waitForFunction(
    (count) =>
      Number(document.querySelector('[data-testid=map]')?.getAttribute('data-overlay-count')) >=
      count,
    MIN_OVERLAY_COUNT,
  );
}

async function timeClick(page: Page, name: string, click: () => Promise<void>, result: RegExp) {
  await expect(page.locator('body')).not.toContainText(result);
  await printDuration(name, () => click().then(() => waitForText(page, result)));
}

const clickTab = (page: Page, name: string) => () => page.getByRole('tab', { name }).click();
const clickButton = (page: Page, name: string | RegExp) => () => getButton(page, name).click();

test('starting the app', async ({ page }) => {
  await printDuration('First start to curbs on the map', async () => {
    await openApp(page);
    await waitForOverlays(page);
  });
  await waitForMapIdle(page);
  await printDuration('Next start to curbs on the map', async () => {
    await page.reload();
    await waitForOverlays(page);
  });
});

test('reading a deadline', async ({ page }) => {
  await openApp(page);
  await waitForMapIdle(page, MIN_OVERLAY_COUNT);
  const tapCurb = () => clickMapPoint(page, CURB_POINT);
  await timeClick(page, 'Tap a curb to its deadline', tapCurb, /Other side of the street/);
});

test('finding parking', async ({ page }) => {
  await openApp(page);
  await waitForMapIdle(page, MIN_OVERLAY_COUNT);
  await printDuration('Open Finder to results', async () => {
    await getButton(page, 'Where are you parking?').click();
    await page.waitForFunction(() => document.querySelector('[data-testid=finder-result]'));
  });
});

test('starting a timer', async ({ page }) => {
  await openApp(page, { path: '/park', email: NEW_EMAIL });
  await getButton(page, /Change/).waitFor();
  const start = clickButton(page, /^(Start timer|Remind me to move)$/);
  await timeClick(page, 'Start a timer', start, /You’re parked/);
});

test('searching an address', async ({ page }) => {
  await callApi('GET', '/addresses?q=main');
  await openApp(page, { path: '/places/home', email: NEW_EMAIL });
  const field = page.getByRole('textbox');
  await field.waitFor();
  await printDuration('Type a misspelled address to its match', async () => {
    await field.fill('611 east miflin street');
    await waitForText(page, /611 E Mifflin St/);
  });
});

test('opening the tabs', async ({ page }) => {
  await openApp(page, { email: DRIVER_EMAIL });
  await waitForMapIdle(page, MIN_OVERLAY_COUNT);
  await timeClick(page, 'Open Rules', clickTab(page, 'Rules'), /Garbage|collection/);
  await timeClick(page, 'Open Alerts', clickTab(page, 'Alerts'), /Weather/);
});

for (const addedCount of [0, MANY_TICKETS_COUNT]) {
  test(`opening records with ${addedCount} more tickets`, async ({ page }) => {
    for (let index = 0; index < addedCount; index += 1) await createTicket(PREMIUM_EMAIL);
    await openApp(page, { path: '/account', email: PREMIUM_EMAIL });
    await getButton(page, /^Tickets/).waitFor();
    await page.waitForLoadState('networkidle');
    const suffix = addedCount > 0 ? ` (${addedCount} tickets)` : '';
    await timeClick(page, `Open Tickets${suffix}`, clickButton(page, /^Tickets/), /Add ticket/);
    await getExactButton(page, 'Back').click();
    await timeClick(page, `Open History${suffix}`, clickButton(page, /History$/), /All-time/);
  });
}
