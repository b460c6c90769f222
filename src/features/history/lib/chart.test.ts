import { buildAxis, selectChartMonths } from './chart';
import { EMPTY_TOTALS, formatParkedTime, METRICS, sumTotals } from './metrics';

const buildMonths = (...months: string[]) =>
  months.map((month) => ({ ...EMPTY_TOTALS, month: `${month}-01` }));

describe('selectChartMonths', () => {
  test('locks the months before the free range and names the partial one', () => {
    const history = { months: buildMonths('2027-01'), startDate: '2026-12-12' };

    expect(selectChartMonths(history, 3).map(({ name, isLocked }) => [name, isLocked])).toEqual([
      ['November 2026', true],
      ['December 2026, from Dec 12', false],
      ['January 2027', false],
    ]);
  });

  test('pads the earliest page with unlocked months for premium', () => {
    const history = { months: buildMonths('2026-11', '2026-12', '2027-01'), startDate: null };

    expect(selectChartMonths(history, 2, 1)).toMatchObject([
      { month: '2026-10-01', isLocked: false },
      { month: '2026-11-01', isLocked: false },
    ]);
  });
});

test.each([
  [0, 1, 2],
  [3, 1, 3],
  [7, 3, 3],
  [69.65, 30, 3],
  [100, 40, 3],
  [2950, 1000, 3],
])('buildAxis(%d) has steps of %d in %d sections', (maxValue, step, sectionCount) => {
  expect(buildAxis(maxValue)).toEqual({ step, sectionCount });
});

test.each([
  [0, '0 hr'],
  [45, '45 min'],
  [120, '2 hr'],
  [229, '3.8 hr'],
  [90_020, '1,500 hr'],
])('formatParkedTime writes %d minutes as %s', (parkedMinutes, expected) => {
  expect(formatParkedTime({ parkedMinutes })).toBe(expected);
});

test('adds meter and ticket spend across months', () => {
  const totals = sumTotals([
    { ...EMPTY_TOTALS, meterSpend: 0.1, ticketSpend: 25 },
    { ...EMPTY_TOTALS, meterSpend: 0.2 },
  ]);

  expect(METRICS.spend.formatTotal(totals)).toBe('$25.30');
});
