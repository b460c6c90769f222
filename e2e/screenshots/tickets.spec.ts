import { expect, openApp, setOffline, test } from '../support/app';
import { API_URL } from '../support/environment';
import { getButton } from '../support/locators';
import { captureScreen } from '../support/screenshot';
import {
  createTicket,
  expectImageWidth,
  fillTicket,
  fillVehicle,
  pickJanuaryDate,
  takePhoto,
} from '../support/tickets';

const email = 'driver@example.test';
const newEmail = 'pat@example.test';

test('tickets of a driver', async ({ page }) => {
  await openApp(page, { path: '/tickets', email });
  await expectImageWidth(getButton(page, '100 S Carroll St'), 240);
  await captureScreen(page, 'tickets');
  await page.getByRole('radio', { name: 'Dismissed' }).click();
  await captureScreen(page, 'tickets-filtered');
  await getButton(page, 'Show all tickets').click();

  await getButton(page, '100 S Carroll St').click();
  await expectImageWidth(getButton(page, 'View photo 1'), 240);
  await expect(page.getByText('Your timer that day')).toBeVisible();
  await captureScreen(page, 'ticket-contested');
  await getButton(page, 'Back').click();
  await getButton(page, '2500 Coolidge St').click();
  await expectImageWidth(getButton(page, 'View photo 1'), 240);
  await captureScreen(page, 'ticket-unpaid');
  await getButton(page, 'View photo 1').click();
  await expectImageWidth(page.getByRole('dialog'), 900);
  await captureScreen(page, 'ticket-photo');
});

test('calendar', async ({ page }) => {
  await openApp(page, { path: '/ticket-form', email });
  await getButton(page, 'Due date, Jan 25').click();
  await captureScreen(page, 'calendar-days');
  await getButton(page, 'January 2027').click();
  await captureScreen(page, 'calendar-months');
});

test('ticket form, offline', async ({ page }) => {
  await openApp(page, { path: '/tickets', email });
  await getButton(page, 'Add ticket').click();
  await expect(getButton(page, 'Due date, Jan 25')).toBeVisible();
  await setOffline(page, true);
  await captureScreen(page, 'ticket-form');
  await pickJanuaryDate(page, 'Due date', 10);
  await getButton(page, 'Save ticket').click();
  await captureScreen(page, 'ticket-form-errors');
  await pickJanuaryDate(page, 'Due date', 12);
  await getButton(page, 'Camera').click();
  await captureScreen(page, 'ticket-camera');
  await getButton(page, 'Capture photo').click();
  await takePhoto(page);
  await fillTicket(page);
  await captureScreen(page, 'ticket-form-photos');
  await page.getByLabel('Notes').fill('The sign was behind a tree.');
  await captureScreen(page, 'ticket-form-end');
  await getButton(page, 'Save ticket').click();
  await expect(page.getByText('Ticket saved')).toBeVisible();
  await expect(page).toHaveURL('/tickets');
  await page.reload();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await captureScreen(page, 'tickets-offline');
});

test('overdue ticket with long text and a rejected edit', async ({ page }) => {
  await createTicket(newEmail, {
    location: 'Behind the State Street Campus Garage, by the loading dock on N Frances St',
    number: 'MAD-2026-000000000048210420-A',
    amount: 12345.5,
    issuedOn: '2026-12-20',
    dueOn: '2027-01-03',
  });
  await openApp(page, { path: '/tickets', email: newEmail });
  await expect(page.getByText('Overdue')).toBeVisible();
  await captureScreen(page, 'tickets-long');
  await getButton(page, 'Overdue').click();
  await captureScreen(page, 'ticket-overdue');
  const json = { code: 'not_found', message: 'That vehicle no longer exists.' };
  await page.route(`${API_URL}/tickets/*`, (route) => route.fulfill({ status: 404, json }));
  await getButton(page, 'Mark paid').click();
  await expect(page.getByText('This change wasn’t saved')).toBeVisible();
  await captureScreen(page, 'ticket-rejected');
});

test('vehicles of a driver', async ({ page }) => {
  await openApp(page, { path: '/vehicles', email });
  await expect(page.getByText('Area 3 permit')).toBeVisible();
  await captureScreen(page, 'vehicles');
  await getButton(page, 'Area 3 permit').click();
  await expect(page.getByText('Lifts residential')).toBeVisible();
  await captureScreen(page, 'permit-form');
  await getButton(page, 'Back').click();
  await getButton(page, 'Add permit for Bolt').click();
  await page.getByLabel('Permit area').fill('Area 99');
  await getButton(page, 'Save permit').click();
  await captureScreen(page, 'permit-form-errors');
  await page.goto('/vehicles');
  await getButton(page, 'EVJ-2207').click();
  await captureScreen(page, 'vehicle-form');
  await getButton(page, 'Back').click();
  await setOffline(page, true);
  await getButton(page, 'Add vehicle').click();
  await getButton(page, 'Save vehicle').click();
  await captureScreen(page, 'vehicle-form-errors');
  await fillVehicle(page);
  await getButton(page, 'Save vehicle').click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await captureScreen(page, 'vehicles-offline');
});

for (const name of ['tickets', 'vehicles']) {
  const path = `/${name}`;

  test(`${name} of a guest`, async ({ page }) => {
    await openApp(page, { path });
    await expect(getButton(page, 'Sign in')).toBeVisible();
    await captureScreen(page, `${name}-guest`);
  });

  test(`${name} while loading, failed and empty`, async ({ page }) => {
    const url = `${API_URL}${path}`;
    await page.route(url, () => {});
    await openApp(page, { path, email: newEmail });
    await expect(getButton(page, 'Back')).toBeVisible();
    await captureScreen(page, `${name}-loading`);
    await page.route(url, (route) => route.fulfill({ status: 500 }));
    await page.reload();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, `${name}-error`);
    await page.route(url, (route) => route.continue());
    await getButton(page, 'Retry').click();
    await expect(page.getByText(`No ${name}`)).toBeVisible();
    await captureScreen(page, `${name}-empty`);
  });
}
