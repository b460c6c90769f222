import { callApi } from '../support/api';
import { expect, openApp, setOffline, test } from '../support/app';
import { captureScreen } from '../support/screenshot';
import { getIncorrectCode, requestCode, revokeToken } from '../support/sign-in';

test('email sign-in', async ({ page }) => {
  await openApp(page, { path: '/sign-in' });
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByRole('textbox', { name: 'Email' }).fill('pat@example');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-invalid');

  const code = await requestCode(page, 'patricia.vandenberg-okonkwo@engineering.example.test');
  await page.getByLabel('6-digit code').fill('481');
  await captureScreen(page, 'sign-in-code');

  await page.getByLabel('6-digit code').fill(getIncorrectCode(code));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-incorrect');
});

test('ended session, then offline', async ({ page }) => {
  await openApp(page, { path: '/favorites', email: 'pat@example.test' });
  await expect(page.getByRole('heading', { name: 'Favorites' })).toBeVisible();
  await revokeToken(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await captureScreen(page, 'sign-in-expired');

  await setOffline(page, true);
  await page.getByRole('textbox', { name: 'Email' }).fill('pat@example.test');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByText('Can’t reach Evenside').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('pending and rejected writes', async ({ page }) => {
  const email = 'pat@example.test';
  const { features } = await callApi('GET', '/zones');
  const data = { id: crypto.randomUUID(), zoneId: features[0].id, label: 'Gym' };
  await callApi('POST', '/favorites', { email, data });
  await openApp(page, { path: '/favorites', email });
  await page.getByRole('button', { name: 'Edit Gym' }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Daycare');
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'sync-pending');

  await callApi('DELETE', `/favorites/${data.id}`, { email });
  await setOffline(page, false);
  await expect(page.getByText('That item no longer exists.')).toBeVisible();
  await captureScreen(page, 'sync-rejected');
});
