import { listItems } from './support/api';
import { expect, openApp, setOffline, test } from './support/app';
import { getButton, getDialogButton } from './support/locators';
import { getMap, waitForMapIdle } from './support/map';
import { searchAddress, selectAddress } from './support/places';
import { DRIVER_EMAIL, NEW_EMAIL } from './support/sample-data';
import { signInWithCode } from './support/sign-in';

test('a misspelled address with a unit becomes Home and brings its schedule', async ({ page }) => {
  await openApp(page, { path: '/rules', email: NEW_EMAIL });
  await getButton(page, 'Add home').click();

  await selectAddress(page, '611 east miflin street apt 2', '611 E Mifflin St');
  await getButton(page, 'Save as Home').click();

  await expect(page.getByRole('switch', { name: /odd side.*Thu, Jan 14/ })).toBeVisible();
});

test('a pin is named after the nearest address', async ({ page }) => {
  await openApp(page, { path: '/places', email: DRIVER_EMAIL });
  await getButton(page, 'Change home').click();
  await waitForMapIdle(page);

  const { width, height } = await getMap(page).evaluate((map) => map.getBoundingClientRect());
  await getMap(page).click({ position: { x: width / 2 + 45, y: height / 2 - 45 } });
  await expect(page.getByText('Dropped pin')).toBeVisible();
  await getButton(page, 'Save as Home').click();

  await expect(page.getByRole('group', { name: 'Home' })).toContainText(/Near 8\d\d E Dayton St/);
});

test('an unknown address offers a pin', async ({ page }) => {
  await openApp(page, { path: '/places/home', email: NEW_EMAIL });

  await searchAddress(page, '12 Zzyzx Rd');
  await expect(page.getByText('No matching address')).toBeVisible();
  await getButton(page, 'Drop a pin').click();

  await expect(getButton(page, 'Save as Home')).toBeVisible();
});

test('a Home changed offline waits, and then replaces the old one', async ({ page }) => {
  await openApp(page, { path: '/places', email: DRIVER_EMAIL });
  await getButton(page, 'Change home').click();
  await selectAddress(page, '611 e mifflin', '611 E Mifflin St');
  await setOffline(page, true);
  await getButton(page, 'Save as Home').click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await setOffline(page, false);

  await expect(page.getByText('Waiting to sync')).toBeHidden();
  const places: { kind: string }[] = await listItems('/places', DRIVER_EMAIL);
  expect(places.filter(({ kind }) => kind === 'home')).toMatchObject([
    { label: '611 E Mifflin St' },
  ]);
});

test('a guest keeps the selected address through Sign in', async ({ page }) => {
  await openApp(page, { path: '/places/home' });
  await selectAddress(page, '611 e mifflin', '611 E Mifflin St');
  await getButton(page, 'Save as Home').click();

  await signInWithCode(page, NEW_EMAIL);

  await expect
    .poll(() => listItems('/places', NEW_EMAIL))
    .toMatchObject([{ label: '611 E Mifflin St' }]);
});

test('Remove deletes Work after a confirmation', async ({ page }) => {
  await openApp(page, { path: '/places', email: DRIVER_EMAIL });

  await getButton(page, 'Remove work').click();
  await getDialogButton(page, 'Remove').click();

  await expect(getButton(page, 'Add work')).toBeVisible();
  await expect.poll(() => listItems('/places', DRIVER_EMAIL)).toMatchObject([{ kind: 'home' }]);
});
