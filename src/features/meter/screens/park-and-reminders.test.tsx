import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { systemClock } from '@/services/clock';

import { createFakePushService } from '../../../../dev/fakes/push';
import { pressButton } from '../../../../dev/testing/press-button';
import { buildSession } from '../../../../dev/testing/reminder-fixtures';
import { renderApp } from '../../../../dev/testing/render-app';
import * as timerDetails from '../components/timer-details';

function renderRunningTimer(path = '/park', services = {}) {
  const items = [buildSession('11 14:00', '11 14:20', { zoneId: null })];
  const responses = { 'GET /meter-sessions': { items, nextCursor: null } };
  return renderApp({ path, isSignedIn: true, responses, services });
}

test('a timer is scheduled while its request is unanswered', async () => {
  const responses = { 'POST /meter-sessions': () => new Promise(() => {}) };
  const { fakes } = await renderApp({ path: '/park', isSignedIn: true, responses });

  await pressButton('Start timer');

  expect(await screen.findByText('Waiting to sync')).toBeTruthy();
  await waitFor(() => expect(fakes.push.getState().scheduled).toHaveLength(2));
});

test('the countdown ticks without rendering the rest of the screen', async () => {
  const renderDetails = jest.spyOn(timerDetails, 'TimerDetails');
  await renderRunningTimer();
  await screen.findByText('You’re parked');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  const initialLabel = screen.getByText(/^5:\d\d$/).props.children;
  expect(renderDetails).toHaveBeenCalled();
  renderDetails.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(screen.queryByText(initialLabel)).toBeNull();
  expect(renderDetails).not.toHaveBeenCalled();
});

test('turning the meter switch off cancels its reminder', async () => {
  const { fakes } = await renderRunningTimer('/settings/notifications');
  await screen.findByText(/^Reminders set through/);

  fireEvent.press(screen.getByRole('switch', { name: /Parking timers/ }));

  await waitFor(() => expect(fakes.push.getState().scheduled).toEqual([]));
});

describe('a blocked channel', () => {
  function renderBlockedTimer(channel) {
    const push = createFakePushService({ clock: systemClock });
    push.setPermission({ blockedChannels: [channel] });
    return renderRunningTimer('/park', { push });
  }

  test('replaces the promise of a reminder with a warning', async () => {
    await renderBlockedTimer('parking');

    expect(await screen.findByText(/^Notifications are off for “Meter and/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Reminder at/)).toBeNull();
  });

  test('is turned on from the warning', async () => {
    await renderBlockedTimer('parking');

    await pressButton('Turn on');

    expect(await screen.findByText(/^Reminder at/)).toBeOnTheScreen();
  });

  test('of other reminders shows no warning on the timer', async () => {
    await renderBlockedTimer('schedules');

    await screen.findByText(/^Reminder at/);

    expect(screen.queryByText(/^Notifications are off/)).toBeNull();
  });
});
