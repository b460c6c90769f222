import { fireEvent, screen } from '@testing-library/react-native';

import { getTileKey } from '@/lib/geometry-tiles';

import { DEFAULT_POSITION } from '../../../dev/fakes/location';
import { pressButton } from '../../../dev/testing/press-button';
import { renderApp } from '../../../dev/testing/render-app';
import { buildCity } from '../../../dev/testing/schedule-fixtures';
import { buildRuleList, buildZoneFeature } from '../../../dev/testing/zone-fixtures';

const zone = buildZoneFeature('odd');
const cityResponses = {
  'GET /city': { ...buildCity(), tiles: [getTileKey(DEFAULT_POSITION)] },
  'GET /rules': buildRuleList([]),
  'GET /zones': { type: 'FeatureCollection', features: [zone] },
  'GET /zones/odd': { ...zone, isRetired: false },
};

const favorite = {
  id: 'favorite',
  zoneId: 'odd',
  label: 'Gym',
  zoneName: '301–353 W Mifflin St',
  ...DEFAULT_POSITION,
  isRetired: false,
  createdAt: '2027-01-01T12:00:00Z',
};

async function openReportSheet() {
  const { requests } = await renderApp({
    isSignedIn: true,
    responses: { ...cityResponses, 'POST /reports': {} },
  });
  await pressButton('Report here');
  await screen.findByText('301–353 W Mifflin St');
  return () => requests.filter(({ method, path }) => method === 'POST' && path === '/reports');
}

test('the Report sheet posts the status, the detected zone and the position', async () => {
  const listPosts = await openReportSheet();

  fireEvent.press(screen.getByRole('radio', { name: 'A few' }));
  fireEvent.press(screen.getByRole('button', { name: 'Post report' }));

  await screen.findByText('Report posted');
  expect(listPosts()).toMatchObject([
    { body: { status: 'few', zoneId: 'odd', lat: 43.07288, lng: -89.38922, note: '' } },
  ]);
});

test('the Report sheet refuses a note over 140 characters', async () => {
  const listPosts = await openReportSheet();

  fireEvent.press(screen.getByRole('radio', { name: 'Full' }));
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'x'.repeat(141));
  fireEvent.press(screen.getByRole('button', { name: 'Post report' }));

  expect(await screen.findByText('Use 140 characters or fewer.')).toBeTruthy();
  expect(listPosts()).toEqual([]);
});

test('Favorites shows availability and the deadline', async () => {
  const availability = {
    zoneId: 'odd',
    state: 'limited',
    vacantCount: null,
    expiresAt: '2027-01-11T21:00:00Z',
  };
  await renderApp({
    path: '/favorites',
    isSignedIn: true,
    responses: {
      ...cityResponses,
      'GET /availability': { items: [availability] },
      'GET /favorites': { items: [favorite], nextCursor: null },
    },
  });

  expect(await screen.findByText('Limited')).toBeTruthy();
  expect(await screen.findByText('Park until Wed 2:14 PM')).toBeTruthy();
});

test('the moderator queue sends Restore for a hidden report', async () => {
  const report = {
    id: 'disputed',
    zoneName: null,
    status: 'open',
    note: '',
    observedAt: '2027-01-11T20:00:00Z',
    flagCount: 3,
    hidden: true,
    needsReview: true,
  };
  await renderApp({
    path: '/moderation',
    isSignedIn: true,
    responses: {
      'GET /moderation/reports': { items: [report], nextCursor: null },
      'POST /reports/disputed/restore': { ...report, hidden: false },
    },
  });

  await pressButton('Restore');

  expect(await screen.findByText('Report restored')).toBeTruthy();
});
