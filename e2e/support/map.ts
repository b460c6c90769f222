import { expect, type Locator, type Page } from '@playwright/test';

/** Returns the map of the screen on top; screens below it in the stack are hidden. */
export function getMap(page: Page): Locator {
  return page.getByTestId('map').filter({ visible: true }).last();
}

/** Waits until the map has drawn at least `minOverlayCount` lines, polygons and markers. */
export async function waitForMapIdle(page: Page, minOverlayCount = 1): Promise<void> {
  await expect.poll(() => getOverlayCount(page)).toBeGreaterThanOrEqual(minOverlayCount);
  await expect(getMap(page)).toHaveAttribute('data-idle', 'true');
}

export async function getOverlayCount(page: Page): Promise<number> {
  return Number(await getMap(page).getAttribute('data-overlay-count'));
}

async function getMapBounds(page: Page) {
  await expect(getMap(page)).toHaveAttribute('data-idle', 'true');
  return JSON.parse((await getMap(page).getAttribute('data-bounds')) ?? '{}');
}

/** Clicks `point`, which must lie in the uncovered part of the map. */
export async function clickMapPoint(page: Page, point: { lat: number; lng: number }) {
  await waitForMapIdle(page);
  const { west, south, east, north } = await getMapBounds(page);
  const { width, height } = await getMap(page).evaluate((map) => map.getBoundingClientRect());
  await getMap(page).click({
    position: {
      x: ((point.lng - west) / (east - west)) * width,
      y: ((north - point.lat) / (north - south)) * height,
    },
  });
}

/** Sends a MapLibre shortcut: an arrow key pans by 100 px, and `-` and `=` zoom by one level. */
export async function pressMapKey(page: Page, key: string): Promise<void> {
  const previousBounds = await getMapBounds(page);
  await getMap(page).locator('canvas').press(key);
  await expect.poll(() => getMapBounds(page)).not.toEqual(previousBounds);
}
