import { buildTicket } from '../../../../dev/testing/ticket-fixtures';
import { buildPermit } from '../../../../dev/testing/vehicle-fixtures';
import { describeTickets, describeVehicles } from './describe-records';

const TODAY = '2027-01-11';

test.each([
  ['2027-01-14', 'unpaid', 'Next due in 3 days'],
  ['2027-01-11', 'unpaid', 'Next due today'],
  ['2027-01-10', 'unpaid', '1 ticket overdue'],
  ['2027-01-14', 'dismissed', 'Nothing to pay'],
] as const)('describes a ticket due %s and %s as "%s"', (dueOn, status, expected) => {
  expect(describeTickets([buildTicket({ dueOn, status })], TODAY)).toBe(expected);
});

test.each([
  ['2027-01-17', 'Area 3 permit ends in 6 days'],
  ['2027-08-31', '2 vehicles · 1 permit'],
  ['2027-01-10', '2 vehicles'],
])('describes a permit that expires %s as "%s"', (expiresOn, expected) => {
  expect(describeVehicles(2, [buildPermit({ zoneCode: '3', expiresOn })], TODAY)).toBe(expected);
});
