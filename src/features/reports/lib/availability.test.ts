import {
  applyAvailabilityEvent,
  applyExpiry,
  type AvailabilityItem,
  describeAvailability,
} from './availability';

function buildItem(fields: Partial<AvailabilityItem> = {}): AvailabilityItem {
  return {
    zoneId: 'odd',
    state: 'open',
    score: 1,
    lat: 43.07,
    lng: -89.39,
    computedAt: '2027-01-11T20:14:00Z',
    expiresAt: '2027-01-11T21:14:00Z',
    garageName: null,
    vacantCount: null,
    ...fields,
  };
}

test.each([
  ['2027-01-11T21:13:59Z', 'open'],
  ['2027-01-11T21:14:00Z', 'unknown'],
])('applyExpiry at %s gives a cached open zone the state %s', (time, expectedState) => {
  expect(applyExpiry(buildItem(), Date.parse(time)).state).toBe(expectedState);
});

test('applyExpiry removes the count and score of a garage but keeps its name', () => {
  const garage = buildItem({ garageName: 'Overture Center Garage', vacantCount: 84 });

  expect(applyExpiry(garage, Date.parse('2027-01-11T22:00:00Z'))).toMatchObject({
    garageName: 'Overture Center Garage',
    vacantCount: null,
    score: null,
  });
});

test('applyAvailabilityEvent adds, replaces and removes zones', () => {
  const items = ['kept', 'replaced', 'removed'].map((zoneId) => buildItem({ zoneId }));

  const result = applyAvailabilityEvent(items, {
    items: [buildItem({ zoneId: 'replaced', state: 'full' }), buildItem({ zoneId: 'added' })],
    removedZoneIds: ['removed'],
  });

  expect(result.map(({ zoneId, state }) => [zoneId, state])).toEqual([
    ['kept', 'open'],
    ['replaced', 'full'],
    ['added', 'open'],
  ]);
});

test.each([
  [{ state: 'limited' }, 'Limited'],
  [{ state: 'open', vacantCount: 84 }, '84 open'],
  [{ state: 'full', vacantCount: 2 }, 'Full'],
] as const)('describeAvailability labels %j as %s', (fields, expectedLabel) => {
  expect(describeAvailability(buildItem(fields)).label).toBe(expectedLabel);
});
