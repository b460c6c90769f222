import { callApi, expect, openApp, setOffline, test } from './support/app';
import { getMap, waitForMapIdle } from './support/map';
import { searchAddress, selectAddress } from './support/places';
import { signInWithCode } from './support/sign-in';

const DRIVER = 'driver@example.test';

async function listPlaces(email: string): Promise<{ kind: string; label: string }[]> {
  return (await callApi('GET', '/places', { email })).items;
}

test('a misspelled address with a unit becomes Home and brings its schedule', async ({ page }) => {
  await openApp(page, { path: '/rules', email: 'new@example.test' });
  await page.getByRole('button', { name: 'Add home' }).click();

  await selectAddress(page, '611 east miflin street apt 2', '611 E Mifflin St');
  await page.getByRole('button', { name: 'Save as Home' }).click();

  await expect(page.getByRole('switch', { name: /odd side.*Thu, Jan 14/ })).toBeVisible();
});

test('a pin is named after the nearest address', async ({ page }) => {
  await openApp(page, { path: '/places', email: DRIVER });
  await page.getByRole('button', { name: 'Change home' }).click();
  await waitForMapIdle(page);

  const { width, height } = await getMap(page).evaluate((map) => map.getBoundingClientRect());
  await getMap(page).click({ position: { x: width / 2 + 45, y: height / 2 - 45 } });
  await expect(page.getByText('Dropped pin')).toBeVisible();
  await page.getByRole('button', { name: 'Save as Home' }).click();

  await expect(page.getByRole('group', { name: 'Home' })).toContainText(/Near 8\d\d E Dayton St/);
});

test('an unknown address offers a pin', async ({ page }) => {
  await openApp(page, { path: '/places/home', email: 'new@example.test' });

  await searchAddress(page, '12 Zzyzx Rd');
  await expect(page.getByText('No matching address')).toBeVisible();
  await page.getByRole('button', { name: 'Drop a pin' }).click();

  await expect(page.getByRole('button', { name: 'Save as Home' })).toBeVisible();
});

test('a Home changed offline waits, and then replaces the old one', async ({ page }) => {
  await openApp(page, { path: '/places', email: DRIVER });
  await page.getByRole('button', { name: 'Change home' }).click();
  await selectAddress(page, '611 e mifflin', '611 E Mifflin St');
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Save as Home' }).click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await setOffline(page, false);

  await expect(page.getByText('Waiting to sync')).toBeHidden();
  expect((await listPlaces(DRIVER)).filter(({ kind }) => kind === 'home')).toMatchObject([
    { label: '611 E Mifflin St' },
  ]);
});

test('a guest keeps the selected address through Sign in', async ({ page }) => {
  await openApp(page, { path: '/places/home' });
  await selectAddress(page, '611 e mifflin', '611 E Mifflin St');
  await page.getByRole('button', { name: 'Save as Home' }).click();

  await signInWithCode(page, 'guest@example.test');

  await expect
    .poll(() => listPlaces('guest@example.test'))
    .toMatchObject([{ label: '611 E Mifflin St' }]);
});

test('Remove deletes Work after a confirmation', async ({ page }) => {
  await openApp(page, { path: '/places', email: DRIVER });

  await page.getByRole('button', { name: 'Remove work' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByRole('button', { name: 'Add work' })).toBeVisible();
  await expect.poll(() => listPlaces(DRIVER)).toMatchObject([{ kind: 'home' }]);
});
