import { addDays } from '@/lib/date-only';
import { formatDate } from '@/lib/format-date';

import type { History, HistoryMonth } from '../api/use-history';
import { EMPTY_TOTALS, type Metric } from './metrics';

export interface ChartMonth extends HistoryMonth {
  /** The whole month precedes the free range. */
  isLocked: boolean;
  /** "December 2026", or "December 2026, from Dec 13" when the free range starts within it. */
  name: string;
}

type MonthlyHistory = Pick<History, 'months' | 'startDate'>;

const STEP_FACTORS = [1, 2, 3, 4, 5, 6, 8, 10];
const MAX_SECTION_COUNT = 3;

const getMonthStart = (date: string) => `${date.slice(0, 7)}-01`;

/** Returns `pageSize` consecutive months. Page 0 ends with the current month. */
export function selectChartMonths(
  { months, startDate }: MonthlyHistory,
  pageSize: number,
  pageIndex = 0,
): ChartMonth[] {
  const paddedMonths = [...months];
  const monthCount = pageSize * (pageIndex + 1);
  while (paddedMonths[0] && paddedMonths.length < monthCount) {
    const month = getMonthStart(addDays(paddedMonths[0].month, -1));
    paddedMonths.unshift({ ...EMPTY_TOTALS, month });
  }
  return paddedMonths
    .slice(-monthCount)
    .slice(0, pageSize)
    .map((totals) => {
      const startsEarlier = startDate !== null && totals.month < startDate;
      const isPartial = startsEarlier && totals.month === getMonthStart(startDate);
      const name = formatDate(totals.month, 'monthYear');
      return {
        ...totals,
        isLocked: startsEarlier && !isPartial,
        name: isPartial ? `${name}, from ${formatDate(startDate)}` : name,
      };
    });
}

export function describeChartMonth(month: ChartMonth, metric: Metric): string {
  return `${month.name}: ${month.isLocked ? 'available with Premium' : metric.formatTotal(month)}`;
}

/** Returns the smallest axis that reaches `maxValue` in round, whole steps. */
export function buildAxis(maxValue: number): { step: number; sectionCount: number } {
  const minStep = Math.max(1, maxValue / MAX_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
  return { step, sectionCount: Math.max(2, Math.ceil(maxValue / step)) };
}
