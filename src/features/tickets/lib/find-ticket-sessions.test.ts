import { findTicketSessions } from './find-ticket-sessions';

const ticket = { vehicleId: 'vehicle-1', issuedOn: '2027-01-08' };
const session = {
  vehicleId: 'vehicle-1',
  startedAt: '2027-01-08T10:00:00-06:00',
  expiresAt: '2027-01-08T12:00:00-06:00',
  endedAt: null,
};
const previousEvening = '2027-01-07T20:00:00-06:00';

test.each([
  ['on the date', {}, 1],
  ['since the previous evening', { startedAt: previousEvening }, 1],
  [
    'after midnight UTC',
    { startedAt: '2027-01-09T01:00:00Z', expiresAt: '2027-01-09T02:00:00Z' },
    1,
  ],
  ['of another vehicle', { vehicleId: 'vehicle-2' }, 0],
  ['ended at midnight', { startedAt: previousEvening, endedAt: '2027-01-08T00:00:00-06:00' }, 0],
  ['of the next day', { startedAt: '2027-01-09T06:00:00Z', expiresAt: '2027-01-09T07:00:00Z' }, 0],
])('a session %s (%j) gives %d matches', (_, fields, expectedCount) => {
  const sessions = [{ ...session, ...fields }];

  expect(findTicketSessions(ticket, sessions, 'America/Chicago')).toHaveLength(expectedCount);
});
