import { buildTicket } from '../../../../dev/testing/ticket-fixtures';
import { compareTickets, describeTicketDate, getTicketTotals, isOverdue } from './ticket';

const TODAY = '2027-01-11';

test('compareTickets puts open tickets first by due date, then the newest', () => {
  const tickets = [
    buildTicket({ id: 'old', status: 'paid', issuedOn: '2026-03-01' }),
    buildTicket({ id: 'contested', status: 'contested', dueOn: '2027-01-01' }),
    buildTicket({ id: 'due-later', dueOn: '2027-01-20' }),
    buildTicket({ id: 'recent', status: 'dismissed', issuedOn: '2026-11-01' }),
    buildTicket({ id: 'due-first', dueOn: '2027-01-12' }),
  ];

  const ids = tickets.sort(compareTickets).map(({ id }) => id);

  expect(ids).toEqual(['due-first', 'due-later', 'contested', 'recent', 'old']);
});

test('getTicketTotals adds unpaid amounts exactly and leaves contested ones out', () => {
  const tickets = [
    buildTicket({ amount: 0.1 }),
    buildTicket({ amount: 0.2 }),
    buildTicket({ amount: 25, status: 'contested' }),
  ];

  expect(getTicketTotals(tickets, TODAY)).toMatchObject({ unpaidCount: 2, unpaidAmount: 0.3 });
});

test('getTicketTotals counts a payment in the year of paidOn', () => {
  const tickets = [
    buildTicket({ amount: 60, status: 'paid', issuedOn: '2026-12-29', paidOn: '2027-01-04' }),
    buildTicket({ amount: 25, status: 'paid', paidOn: '2026-12-31' }),
  ];

  expect(getTicketTotals(tickets, TODAY).paidThisYearAmount).toBe(60);
});

test.each([
  ['2027-01-11', false],
  ['2027-01-10', true],
])('isOverdue for dueOn %s is %s', (dueOn, expected) => {
  expect(isOverdue(buildTicket({ dueOn }), TODAY)).toBe(expected);
});

test.each([
  [{ dueOn: '2027-01-11' }, 'Due today'],
  [{ dueOn: '2027-01-14' }, 'Due in 3 days'],
  [{ dueOn: '2027-03-01' }, 'Due Mar 1'],
  [{ dueOn: '2027-01-10' }, 'Was due yesterday'],
  [{ dueOn: '2026-12-01' }, 'Was due Dec 1, 2026'],
  [{ status: 'paid', paidOn: '2027-01-04' }, 'Paid Jan 4'],
  [{ status: 'dismissed' }, 'Issued Dec 31, 2026'],
] as const)('describeTicketDate(%j) is "%s"', (fields, expected) => {
  expect(describeTicketDate(buildTicket(fields), TODAY)).toBe(expected);
});
