import { act, fireEvent, screen } from '@testing-library/react-native';

import { storelessBillingService } from '@/services/native/billing';

import { buildHistory, buildProfile } from '../../../../dev/testing/account-fixtures';
import type { FakeResponses } from '../../../../dev/testing/fake-api';
import { pressButton } from '../../../../dev/testing/press-button';
import { renderApp } from '../../../../dev/testing/render-app';
import { buildCity } from '../../../../dev/testing/schedule-fixtures';

function renderSignedIn(path: string, responses: FakeResponses = {}) {
  return renderApp({
    path,
    isSignedIn: true,
    responses: { 'GET /me': buildProfile(), 'GET /history': buildHistory(), ...responses },
  });
}

describe('Account', () => {
  test('shows the time parked in the current month', async () => {
    await renderSignedIn('/account');

    expect(await screen.findByText('2.5 hr')).toBeTruthy();
  });

  test.each([
    ['moderator', 1],
    ['user', 0],
  ] as const)('shows a %s %d moderator rows', async (role, rowCount) => {
    await renderSignedIn('/account', { 'GET /me': buildProfile({ role, displayName: 'Pat' }) });
    await screen.findByText('Pat');

    expect(screen.queryAllByText('Moderator queue')).toHaveLength(rowCount);
  });
});

describe('History', () => {
  test('shows the value of a pressed month', async () => {
    await renderSignedIn('/history');
    const chart = await screen.findByLabelText('Spend per month');
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 324 } } });

    await pressButton('December 2026, from Dec 12: $4.50');

    expect(screen.getByText('$4.50 meters · $0 tickets')).toBeTruthy();
  });

  test('shows an ad once a cached premium profile lapses', async () => {
    const profile = buildProfile({ isPremium: true, premiumUntil: '2027-01-11T20:16:00Z' });
    await renderSignedIn('/history', { 'GET /me': profile });
    await screen.findByLabelText('Spend per month');
    expect(screen.queryByText('Remove ads')).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(120_000));

    expect(await screen.findByText('Remove ads')).toBeTruthy();
  });
});

describe('Premium', () => {
  test('has no purchase button with the release’s billing service', async () => {
    await renderApp({ path: '/premium', services: { billing: storelessBillingService } });

    expect(await screen.findByText('Premium isn’t on sale yet')).toBeTruthy();
    expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
  });

  test('offers Retry when the store is unreachable', async () => {
    const getOffer = () => Promise.reject(new Error('store timeout'));
    const billing = { ...storelessBillingService, getOffer };
    await renderApp({ path: '/premium', services: { billing } });

    expect(await screen.findByText(/Can’t reach the store/)).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeTruthy();
  });

  test('stays on free when the server refuses the receipt', async () => {
    const error = { code: 'receipt_invalid', message: 'We couldn’t verify that purchase.' };
    await renderSignedIn('/premium', {
      'POST /premium/receipts': Response.json(error, { status: 422 }),
    });

    await pressButton(/Subscribe/);

    expect(await screen.findByText(error.message)).toBeTruthy();
    expect(screen.queryByText('You have Premium')).toBeNull();
  });
});

describe('Settings', () => {
  test('sends no request when the deletion is cancelled', async () => {
    const { requests } = await renderSignedIn('/settings');
    await pressButton(/Delete account/);

    await pressButton('Keep account');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(requests.filter(({ method }) => method === 'DELETE')).toEqual([]);
  });
});

describe('Data sources', () => {
  test.each([
    ['2027-01-11T18:00:00Z', 'Updated 2 hr ago'],
    ['2027-01-02T18:00:00Z', 'Updated 9 days ago · may be outdated'],
    [null, 'Not loaded yet'],
  ])('describes a last fetch at %s as "%s"', async (lastSuccessAt, expected) => {
    const source = { name: 'meters', title: 'Meters', publisher: 'City', url: '', lastSuccessAt };
    const responses = { 'GET /city': { ...buildCity(), sources: [source] } };
    await renderApp({ path: '/settings/data-sources', responses });

    expect(await screen.findByText(expected)).toBeTruthy();
  });
});
