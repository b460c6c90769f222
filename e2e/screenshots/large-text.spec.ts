import { expect, openApp, test } from '../support/app';
import { startMeter } from '../support/meter';
import { draftReport } from '../support/reports';
import { DRIVER_EMAIL, MODERATOR_EMAIL, TOW_AWAY_ZONE_ID } from '../support/sample-data';
import { captureLargeText } from '../support/screenshot';

interface ScreenCase {
  name: string;
  path: string;
  /** Text to click in order to reach the screen from `path`. */
  linkText?: string;
  /** Text that appears once the screen has loaded. */
  loadedText: string;
  email?: string;
}

const screenCases: ScreenCase[] = [
  { name: 'map', path: '/', loadedText: 'No side rule here' },
  { name: 'zone-meter', path: `/zones/${TOW_AWAY_ZONE_ID}`, loadedText: 'Other side of the' },
  { name: 'finder', path: '/finder', loadedText: 'Park until' },
  { name: 'rules-home', path: '/rules', loadedText: 'Recycling' },
  { name: 'park-form', path: '/park', loadedText: 'Nearest' },
  { name: 'alerts', path: '/alerts', loadedText: 'Winter Weather' },
  { name: 'alert-detail', path: '/alerts', linkText: 'Winter Weather', loadedText: 'Details' },
  { name: 'account-free', path: '/account', loadedText: 'Dec' },
  { name: 'chargers', path: '/chargers', loadedText: 'Overture' },
  { name: 'charger-detail', path: '/chargers', linkText: 'Overture', loadedText: 'Navigate' },
  { name: 'favorites', path: '/favorites', loadedText: 'Park until' },
  { name: 'tickets', path: '/tickets', loadedText: 'Coolidge' },
  { name: 'ticket-unpaid', path: '/tickets', linkText: 'Coolidge', loadedText: 'Mark paid' },
  { name: 'ticket-form', path: '/ticket-form', loadedText: 'Outback' },
  { name: 'calendar', path: '/ticket-form', linkText: 'Jan 25', loadedText: 'January 2027' },
  { name: 'vehicles', path: '/vehicles', loadedText: 'Area 3' },
  { name: 'vehicle-form', path: '/vehicle-form', loadedText: 'Nickname' },
  { name: 'permit-form', path: '/vehicles', linkText: 'Area 3', loadedText: 'Valid through' },
  { name: 'places-saved', path: '/places', loadedText: 'Odd side' },
  { name: 'place-form', path: '/places/home', loadedText: 'Address' },
  { name: 'history-free', path: '/history', loadedText: '30-day totals' },
  { name: 'premium-offer', path: '/premium', loadedText: 'Subscribe' },
  { name: 'settings', path: '/settings', loadedText: DRIVER_EMAIL },
  { name: 'notifications', path: '/settings/notifications', loadedText: 'Permits' },
  {
    name: 'notifications-time',
    path: '/settings/notifications',
    linkText: '7:00',
    loadedText: ':55',
  },
  { name: 'data-sources', path: '/settings/data-sources', loadedText: 'Updated' },
  { name: 'disclaimer', path: '/settings/disclaimer', loadedText: 'Check the signs' },
  {
    name: 'moderation',
    path: '/moderation',
    loadedText: 'flags',
    email: MODERATOR_EMAIL,
  },
];

for (const { name, path, linkText, loadedText, email = DRIVER_EMAIL } of screenCases) {
  test(name, async ({ page }) => {
    const findText = (text: string) => page.getByText(text).filter({ visible: true }).first();
    await openApp(page, { path, email });
    if (linkText) await findText(linkText).click();
    await expect(findText(loadedText)).toBeVisible();
    await captureLargeText(page, name);
  });
}

test('onboarding', async ({ page }) => {
  await openApp(page, { hasSeenOnboarding: false });
  await expect(page.getByRole('button', { name: 'I understand' })).toBeVisible();
  await captureLargeText(page, 'onboarding-welcome');
});

test('sign-in', async ({ page }) => {
  await openApp(page, { path: '/sign-in' });
  await expect(page.getByText('Continue with Google')).toBeVisible();
  await captureLargeText(page, 'sign-in');
});

test('running meter', async ({ page }) => {
  await openApp(page, { path: `/park?zoneId=${TOW_AWAY_ZONE_ID}`, email: DRIVER_EMAIL });
  await startMeter(page, 60, '10 min');
  await captureLargeText(page, 'park-running');
});

test('report sheet', async ({ page }) => {
  await openApp(page, { email: DRIVER_EMAIL });
  await draftReport(page, 'Open spots');
  await captureLargeText(page, 'report-sheet');
});
