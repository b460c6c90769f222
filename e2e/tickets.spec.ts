import { listItems } from './support/api';
import { expect, openApp, setOffline, test } from './support/app';
import { getButton, getDialogButton } from './support/locators';
import { DRIVER_EMAIL, NEW_EMAIL } from './support/sample-data';
import {
  createTicket,
  drawJpeg,
  expectImageWidth,
  fillTicket,
  fillVehicle,
  pickFromLibrary,
  pickJanuaryDate,
  takePhoto,
} from './support/tickets';

test('a ticket shows its thumbnail after reopening', async ({ page }) => {
  await openApp(page, { path: '/tickets', email: NEW_EMAIL });
  await getButton(page, 'Add ticket').click();
  await fillTicket(page);
  await pickFromLibrary(page, [await drawJpeg(page, 4000, 3000)]);
  await getButton(page, 'View photo 1').click();
  await expectImageWidth(page.getByRole('dialog'), 1600);
  await getButton(page, 'Close').click();
  await getButton(page, 'Save ticket').click();
  await expect
    .poll(() => listItems('/tickets', NEW_EMAIL))
    .toMatchObject([{ amount: 25, photos: [{}] }]);

  await page.reload();

  await expectImageWidth(getButton(page, '300 W Mifflin St'), 320);
});

test('a due date before the issue date shows an error', async ({ page }) => {
  await openApp(page, { path: '/ticket-form', email: NEW_EMAIL });
  await fillTicket(page);

  await pickJanuaryDate(page, 'Due date', 10);

  await expect(page.getByText('The due date can’t be before the issue date.')).toBeVisible();
  await getButton(page, 'Save ticket').click();
  await expect(page.getByText('Fix the marked fields to save.')).toBeVisible();
  expect(await listItems('/tickets', NEW_EMAIL)).toEqual([]);
});

test('a vehicle and a ticket with two photos, added offline, sync once', async ({ page }) => {
  await openApp(page, { path: '/tickets', email: NEW_EMAIL });
  await getButton(page, 'Add ticket').click();
  await expect(getButton(page, 'Due date, Jan 25, 2027')).toBeVisible();
  await setOffline(page, true);
  await getButton(page, 'Add vehicle').click();
  await fillVehicle(page);
  await getButton(page, 'Save vehicle').click();
  await page.getByRole('radio', { name: 'Civic' }).click();
  await fillTicket(page);
  await takePhoto(page);
  await pickFromLibrary(page, [await drawJpeg(page, 800, 600)]);
  await expect(getButton(page, 'View photo 2')).toBeVisible();
  await getButton(page, 'Save ticket').click();
  await getButton(page, '300 W Mifflin St').click();
  await getButton(page, 'Edit ticket').click();
  await page.getByLabel('Amount').fill('1,025.00');
  await getButton(page, 'Save ticket').click();
  await expect(page.getByText('$1,025.00')).toBeVisible();

  await page.reload();
  await expectImageWidth(getButton(page, 'View photo 2'), 640);
  expect(await listItems('/tickets', NEW_EMAIL)).toEqual([]);
  await setOffline(page, false);

  await expect(page.getByText('Waiting to sync')).toHaveCount(0);
  const vehicles = await listItems('/vehicles', NEW_EMAIL);
  expect(vehicles).toMatchObject([{ nickname: 'Civic', plate: 'ABC-1234', plateState: 'WI' }]);
  expect(await listItems('/tickets', NEW_EMAIL)).toMatchObject([
    { amount: 1025, vehicleId: vehicles[0].id, photos: [{}, {}] },
  ]);
});

test('the default due date follows the issue date', async ({ page }) => {
  await openApp(page, { path: '/ticket-form', email: NEW_EMAIL });
  await expect(getButton(page, 'Due date, Jan 25, 2027')).toBeVisible();

  await pickJanuaryDate(page, 'Issue date', 4);

  await expect(getButton(page, 'Due date, Jan 18, 2027')).toBeVisible();
});

test('a file that is not an image is refused and the draft stays', async ({ page }) => {
  await openApp(page, { path: '/ticket-form', email: NEW_EMAIL });
  await fillTicket(page);

  await pickFromLibrary(page, [Buffer.from('%PDF-1.7')]);

  await expect(page.getByText('That file isn’t a photo we can read.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Location' })).toHaveValue('300 W Mifflin St');
});

test('a sixth photo is left out with a message', async ({ page }) => {
  await openApp(page, { path: '/ticket-form', email: NEW_EMAIL });

  await pickFromLibrary(page, Array(6).fill(await drawJpeg(page, 80, 60)));

  await expect(page.getByText('A ticket holds up to 5 photos. The rest')).toBeVisible();
  await expect(getButton(page, 'View photo')).toHaveCount(5);
});

test('replacing a photo of a full ticket keeps five photos', async ({ page }) => {
  const { id } = await createTicket(NEW_EMAIL);
  await openApp(page, { path: `/tickets/${id}`, email: NEW_EMAIL });
  await getButton(page, 'Add photos').click();
  await pickFromLibrary(page, Array(5).fill(await drawJpeg(page, 80, 60)));
  await expect(getButton(page, 'Remove photo 5')).toBeVisible();
  await getButton(page, 'Save ticket').click();
  await expect.poll(async () => (await listItems('/tickets', NEW_EMAIL))[0].photos.length).toBe(5);
  const [{ photos }] = await listItems('/tickets', NEW_EMAIL);

  await getButton(page, 'Edit ticket').click();
  await getButton(page, 'Remove photo 1').click();
  await takePhoto(page);
  await getButton(page, 'Save ticket').click();

  await expect
    .poll(() => listItems('/tickets', NEW_EMAIL))
    .toMatchObject([{ photos: [...photos.slice(1), {}] }]);
});

test('Mark paid stores the date and updates the totals', async ({ page }) => {
  await createTicket(NEW_EMAIL);
  await openApp(page, { path: '/tickets', email: NEW_EMAIL });
  await getButton(page, '600 E Mifflin St').click();

  await getButton(page, 'Mark paid').click();

  await expect
    .poll(() => listItems('/tickets', NEW_EMAIL))
    .toMatchObject([{ paidOn: '2027-01-11' }]);
  await page.goto('/tickets');
  await expect(page.getByText('Nothing unpaid')).toBeVisible();
});

test('deleting a ticket returns to the list without it', async ({ page }) => {
  await createTicket(NEW_EMAIL);
  await openApp(page, { path: '/tickets', email: NEW_EMAIL });
  await getButton(page, '600 E Mifflin St').click();

  await getButton(page, 'Delete ticket').click();
  await getDialogButton(page, 'Delete').click();

  await expect(page.getByText('No tickets')).toBeVisible();
  await expect.poll(() => listItems('/tickets', NEW_EMAIL)).toEqual([]);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a due date survives the picker and a save', async ({ page }) => {
      const { id } = await createTicket(NEW_EMAIL, { dueOn: '2027-03-01' });
      await openApp(page, { path: `/tickets/${id}`, email: NEW_EMAIL });
      await getButton(page, 'Edit ticket').click();
      await getButton(page, 'Due date, Mar 1, 2027').click();
      await getButton(page, 'Done').click();
      await page.getByLabel('Notes').fill('Edited');
      await getButton(page, 'Save ticket').click();

      await expect
        .poll(() => listItems('/tickets', NEW_EMAIL))
        .toMatchObject([{ dueOn: '2027-03-01', notes: 'Edited' }]);
    });
  });
}

test('a ticket shows the timer that ran on its date', async ({ page }) => {
  await openApp(page, { path: '/tickets', email: DRIVER_EMAIL });

  await getButton(page, '100 S Carroll St').click();

  await expect(page.getByText('Your timer that day')).toBeVisible();
});

test('a double tap zooms the photo', async ({ page }) => {
  await openApp(page, { path: '/ticket-form', email: NEW_EMAIL });
  await takePhoto(page);
  await getButton(page, 'View photo 1').click();
  const image = page.getByRole('dialog').locator('img');
  await expectImageWidth(page.getByRole('dialog'), 1200);

  await image.dblclick();

  await expect.poll(async () => (await image.boundingBox())?.width).toBe(895);
});

test('choosing a filter at the edge of the screen scrolls it into view', async ({ page }) => {
  await openApp(page, { path: '/tickets', email: DRIVER_EMAIL });
  const chip = page.getByRole('radio', { name: 'Dismissed' });

  // `click` would scroll the chip into view first. The trial waits for a stable layout.
  await page.getByRole('radio', { name: 'All' }).click({ trial: true });
  await chip.dispatchEvent('click');

  await expect(chip).toBeInViewport({ ratio: 1 });
});
