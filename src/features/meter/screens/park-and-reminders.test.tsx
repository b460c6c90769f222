import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../dev/testing/press-button';
import { buildSession } from '../../../../dev/testing/reminder-fixtures';
import { renderApp } from '../../../../dev/testing/render-app';
import * as timerDetails from '../components/timer-details';

function renderRunningTimer(path = '/park') {
  const items = [buildSession('11 14:00', '11 14:20', { zoneId: null })];
  const responses = { 'GET /meter-sessions': { items, nextCursor: null } };
  return renderApp({ path, isSignedIn: true, responses });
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
