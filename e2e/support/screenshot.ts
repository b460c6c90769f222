import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { listSmallTouchTargets } from './touch-targets';

const PHONE_VIEWPORT = { width: 390, height: 844 };

const variants = [
  { suffix: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { suffix: 'narrow', colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { suffix: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT },
] as const;

/** Saves screenshots/<name>.<variant>.png, and fails on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string) {
  for (const { suffix, colorScheme, viewport } of variants) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await saveScreenshot(page, `${name}.${suffix}`);
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

/** Saves screenshots/<name>.large-text.png at 200% text size, which stays set on `page`. */
export async function captureLargeText(page: Page, name: string) {
  await page.evaluate(() => window.evenside.setFontScale(2));
  await saveScreenshot(page, `${name}.large-text`);
}

/** Fails on a touch target under 44 dp. */
async function saveScreenshot(page: Page, fileName: string) {
  await waitForRendering(page);
  await page.screenshot({ path: `screenshots/${fileName}.png`, animations: 'disabled' });
  expect.soft(await listSmallTouchTargets(page), `small touch targets of ${fileName}`).toEqual([]);
}

async function waitForRendering(page: Page) {
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  // A theme or size change takes React, the layout observers and the map a few frames each.
  await page.evaluate(async () => {
    for (let frame = 0; frame < 8; frame++) await new Promise(requestAnimationFrame);
  });
  await expect(page.locator('[data-idle="false"]').filter({ visible: true })).toHaveCount(0);
}
