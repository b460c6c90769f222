import { expect, openApp, test } from './support/app';
import { DRIVER_EMAIL, NEW_EMAIL } from './support/sample-data';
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
