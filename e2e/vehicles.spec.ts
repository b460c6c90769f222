import { listItems } from './support/api';
import { expect, openApp, setOffline, test } from './support/app';
import { getButton, getDialogButton } from './support/locators';
import { DRIVER_EMAIL } from './support/sample-data';
import { pickJanuaryDate } from './support/tickets';

test('a permit typed as "area 03" matches area 3 and is saved', async ({ page }) => {
  await openApp(page, { path: '/vehicles', email: DRIVER_EMAIL });
  await getButton(page, 'Add permit for Bolt').click();

  await page.getByLabel('Permit area').fill('area 03');
  await expect(page.getByText('Lifts residential time limits in Area 3.')).toBeVisible();
  await pickJanuaryDate(page, 'Valid through', 29);
  await getButton(page, 'Save permit').click();

  await expect(page.getByText('Residential · Ends Jan 29, 2027')).toBeVisible();
  await expect.poll(() => listItems('/permits', DRIVER_EMAIL)).toHaveLength(2);
});

test('a ticket edited offline after its vehicle was deleted still syncs', async ({ page }) => {
  await openApp(page, { path: '/tickets', email: DRIVER_EMAIL });
  await expect(page.getByText('Due in 3 days · Outback')).toBeVisible();
  await page.goto('/vehicles');
  await getButton(page, 'AKR-4821').click();
  await setOffline(page, true);
  await getButton(page, 'Delete vehicle').click();
  await getDialogButton(page, 'Delete').click();
  await expect(page.getByText('Vehicle deleted')).toBeVisible();
  await page.goto('/tickets');
  await getButton(page, '2500 Coolidge St').click();
  await getButton(page, 'Mark paid').click();

  await setOffline(page, false);

  await expect
    .poll(() => listItems('/tickets', DRIVER_EMAIL))
    .toContainEqual(
      expect.objectContaining({ location: '2500 Coolidge St', status: 'paid', vehicleId: null }),
    );
  expect(await listItems('/permits', DRIVER_EMAIL)).toEqual([]);
});
