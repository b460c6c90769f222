import { describePermitExpiry, formatPermitZone, isStreetPermit, PERMIT_TYPES } from './permit';
import { findPermitArea } from './permit-form';

test.each([
  ['3', '3'],
  ['Area 3', '3'],
  [' area 03 ', '3'],
  ['RP3 13', '13'],
  ['30', null],
])('findPermitArea("%s") is %s', (zoneCode, expected) => {
  const rules = [{ permitArea: null }, { permitArea: '13' }, { permitArea: '3' }];

  expect(findPermitArea(zoneCode, rules)).toBe(expected);
});

test('only residential and visitor permits are street permits', () => {
  expect(PERMIT_TYPES.filter((type) => isStreetPermit({ type }))).toEqual([
    'Residential',
    'Visitor',
  ]);
});

test.each([
  ['Residential', '03', 'Area 3'],
  ['Residential', 'Area 3', 'Area 3'],
  ['Garage or lot', '3', '3'],
])('formatPermitZone of a %s permit for "%s" is "%s"', (type, zoneCode, expected) => {
  expect(formatPermitZone({ type, zoneCode })).toBe(expected);
});

test.each([
  ['2027-01-10', 'Expired', 'Ended Jan 10, 2027'],
  ['2027-01-11', 'Renew soon', 'Ends today'],
  ['2027-01-18', 'Renew soon', 'Ends in 7 days'],
  ['2027-01-19', 'Valid', 'Ends Jan 19, 2027'],
])('describePermitExpiry(%s) is "%s"', (expiresOn, label, detail) => {
  expect(describePermitExpiry(expiresOn, '2027-01-11')).toMatchObject({ label, detail });
});
