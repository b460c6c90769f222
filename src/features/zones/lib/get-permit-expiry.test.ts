import { getPermitExpiry } from './get-permit-expiry';

test.each([
  ['2027-01-11', '2027-01-12T06:00:00.000Z'],
  ['2027-03-14', '2027-03-15T05:00:00.000Z'],
])('a permit that expires on %s is valid until %s', (expiresOn, expected) => {
  expect(new Date(getPermitExpiry(expiresOn, 'America/Chicago')).toISOString()).toBe(expected);
});
