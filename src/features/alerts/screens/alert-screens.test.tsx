import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAlert, buildAlertList } from '../../../../dev/testing/alert-fixtures';
import { renderApp } from '../../../../dev/testing/render-app';

function renderWithAlerts(path: string, alertList: object) {
  return renderApp({ path, responses: { 'GET /alerts': alertList } });
}

describe('Alerts', () => {
  test('keeps only severe and extreme alerts under Emergency', async () => {
    const warning = buildAlert({ id: 'alert-2', title: 'Blizzard Warning', severity: 'severe' });
    await renderWithAlerts('/alerts', buildAlertList([warning, buildAlert()]));
    await screen.findByText('Wind Advisory');

    fireEvent.press(screen.getByRole('radio', { name: 'Emergency' }));

    expect(screen.getByText('Blizzard Warning')).toBeTruthy();
    expect(screen.queryByText('Wind Advisory')).toBeNull();
  });

  test('removes a cached alert when it expires', async () => {
    const alert = buildAlert({ expires: '2027-01-11T20:15:00Z' });
    await renderWithAlerts('/alerts', buildAlertList([alert]));
    await screen.findByText('Wind Advisory');

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(await screen.findByText('No alerts right now')).toBeTruthy();
  });

  test('does not claim that there are no alerts after an overdue check', async () => {
    await renderWithAlerts('/alerts', buildAlertList([], '2027-01-11T19:50:00Z'));

    expect(await screen.findByText('Can’t confirm there are no alerts')).toBeTruthy();
  });
});

describe('Alert detail', () => {
  test('shows the instruction', async () => {
    const alert = buildAlert({ instruction: 'Stay indoors.' });
    await renderWithAlerts('/alerts/alert-1', buildAlertList([alert]));

    expect(await screen.findByText('Stay indoors.')).toBeTruthy();
  });

  test('says when the alert has ended', async () => {
    await renderWithAlerts('/alerts/alert-1', buildAlertList([]));

    expect(await screen.findByText('This alert has ended')).toBeTruthy();
  });
});
