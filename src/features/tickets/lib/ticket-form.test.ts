import { formatWithMask } from 'react-native-mask-input';

import { buildTicket } from '../../../../dev/testing/ticket-fixtures';
import { amountMask, parseFormValues, toFormValues, validateTicket } from './ticket-form';

const values = toFormValues(buildTicket(), '2027-01-11');

test.each([
  ['$25', 25],
  ['25.5', 25.5],
  ['1,025.00', 1025],
])('the amount "%s" is saved as %d', (text, expected) => {
  const amount = formatWithMask({ text, mask: amountMask }).masked;

  expect(validateTicket({ ...values, amount })).toEqual({});
  expect(parseFormValues({ ...values, amount }).amount).toBe(expected);
});

test.each([
  [{ amount: '' }, { amount: 'Enter the amount.' }],
  [{ amount: '0.00' }, { amount: 'The amount must be more than $0.' }],
  [{ amount: '-5' }, { amount: 'Enter an amount like 25 or 25.50.' }],
  [{ amount: '1000000' }, { amount: 'Enter less than $1,000,000.' }],
  [{ number: '  ' }, { number: 'Enter the ticket number.' }],
  [{ dueOn: '' }, { dueOn: 'Choose the due date.' }],
  [{ dueOn: '2026-12-30' }, { dueOn: 'The due date can’t be before the issue date.' }],
  [{ dueOn: '2026-12-31' }, {}],
  [{ paidOn: '2026-12-30' }, {}],
  [
    { status: 'paid', paidOn: '2026-12-30' },
    { paidOn: 'The payment date can’t be before the issue date.' },
  ],
] as const)('validateTicket(%j) returns %j', (fields, expected) => {
  expect(validateTicket({ ...values, ...fields })).toEqual(expected);
});

test.each([
  [500, {}],
  [501, { notes: 'Use 500 characters or fewer.' }],
])('notes of %d emoji return %j', (count, expected) => {
  expect(validateTicket({ ...values, notes: '🚗'.repeat(count) })).toEqual(expected);
});

test('parseFormValues drops paidOn of an unpaid ticket', () => {
  expect(parseFormValues({ ...values, paidOn: '2027-01-04' }).paidOn).toBeNull();
});
