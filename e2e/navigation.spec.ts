import { expect, openApp, test } from './support/app';

test('a tab stays selected after a reload', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Rules' }).click();
  await expect(page).toHaveURL('/rules');

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Rules', selected: true })).toBeVisible();
});
