import { expect, openApp, test } from './support/app';
import { getButton, waitForSheet } from './support/locators';
import { DRIVER_EMAIL, METER_ZONE_ID, NEW_EMAIL } from './support/sample-data';
import { requestCode } from './support/sign-in';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('the code field takes focus while its step slides in', async ({ page }) => {
  await openApp(page, { path: '/sign-in' });

  await requestCode(page, NEW_EMAIL);

  await expect(page.getByLabel('6-digit code')).toBeFocused();
});

test('consecutive cards fade in 40 ms apart', async ({ page }) => {
  await openApp(page, { path: '/account', email: DRIVER_EMAIL });

  const [firstDelayMs, secondDelayMs] = await Promise.all(
    ['Parked this month', /unpaid tickets/i].map((name) =>
      page
        .getByRole('button', { name })
        .evaluate((card) => Math.round(parseFloat(getComputedStyle(card).animationDelay) * 1000)),
    ),
  );

  expect(secondDelayMs! - firstDelayMs!).toBe(40);
});

test('a sheet that is closed as it mounts goes away and opens again', async ({ page }) => {
  await openApp(page, { path: `/zones/${METER_ZONE_ID}`, email: DRIVER_EMAIL });
  await getButton(page, 'Add a report').evaluate((openButton: HTMLElement) => {
    openButton.click();
    return new Promise<void>((resolve) => {
      new MutationObserver((_, observer) => {
        const closeButton = document.querySelector<HTMLElement>('[role=dialog] [aria-label=Close]');
        if (!closeButton) return;
        observer.disconnect();
        closeButton.click();
        resolve();
      }).observe(document.body, { childList: true, subtree: true });
    });
  });
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await getButton(page, 'Add a report').click();

  await waitForSheet(page);
});
