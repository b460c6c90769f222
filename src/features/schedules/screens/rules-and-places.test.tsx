import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../dev/testing/press-button';
import { renderApp } from '../../../../dev/testing/render-app';
import {
  buildCity,
  buildOccurrence,
  buildPlace,
  buildSchedule,
} from '../../../../dev/testing/schedule-fixtures';

const responses = {
  'GET /city': buildCity(),
  'GET /places': { items: [buildPlace()], nextCursor: null },
  'GET /schedules': {
    items: [buildSchedule('garbage', [buildOccurrence('2027-01-13')])],
    lastDate: '2027-04-10',
  },
};

test('the Rules screen shows tonight’s side and the next pickup at home', async () => {
  await renderApp({ path: '/rules', isSignedIn: true, responses });

  expect(await screen.findByText('Wed, Jan 13 · out by 6:30 AM')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Park on the even side' })).toBeOnTheScreen();
});

test('the Rules screen shares the calendar of the selected place', async () => {
  const { fakes } = await renderApp({
    path: '/rules',
    isSignedIn: true,
    responses: { ...responses, 'GET /schedules.ics': new Response('BEGIN:VCALENDAR') },
  });
  await screen.findByText('Wed, Jan 13 · out by 6:30 AM');

  fireEvent.press(screen.getByRole('button', { name: 'Share calendar' }));

  await waitFor(() =>
    expect(fakes.share.sharedFiles).toEqual([
      { name: 'evenside-home.ics', mimeType: 'text/calendar', content: 'BEGIN:VCALENDAR' },
    ]),
  );
});

test('the Home & work screen shows the saved home and offers to add work', async () => {
  await renderApp({ path: '/places', isSignedIn: true, responses });

  expect(await screen.findByText('821 E Dayton St')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add work' })).toBeOnTheScreen();
});

test('the place form saves the selected address', async () => {
  const address = { label: '222 W Main St', lat: 43.07, lng: -89.38 };
  const { requests } = await renderApp({
    path: '/places/work',
    isSignedIn: true,
    responses: {
      ...responses,
      'GET /addresses': { items: [{ ...address, houseNumber: 222, isExact: true }] },
      'POST /places': buildPlace({ kind: 'work', ...address }),
    },
  });

  fireEvent.changeText(await screen.findByLabelText('Address'), '222 w main');
  fireEvent.press(await screen.findByText('222 W Main St'));
  await pressButton('Save as Work');

  await waitFor(() =>
    expect(
      requests.find(({ method, path }) => method === 'POST' && path === '/places')?.body,
    ).toMatchObject({ kind: 'work', ...address }),
  );
});
