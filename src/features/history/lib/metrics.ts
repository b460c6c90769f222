import { formatDuration } from '@/lib/format-duration';
import { formatCount, formatShortMoney } from '@/lib/format-number';

import type { HistoryMonth } from '../api/use-history';

export type Totals = Omit<HistoryMonth, 'month'>;

export interface Metric {
  label: string;
  title: string;
  /** The bar's height, in the unit of the axis. */
  getValue(totals: Totals): number;
  formatTick(value: number): string;
  formatTotal(totals: Totals): string;
  formatDetail(totals: Totals): string;
}

const MAX_FRACTIONAL_HOURS = 10;

export const EMPTY_TOTALS: Totals = {
  sessionCount: 0,
  parkedMinutes: 0,
  meterSpend: 0,
  ticketCount: 0,
  ticketSpend: 0,
};

export function sumTotals(months: readonly Totals[]): Totals {
  const sum = (name: keyof Totals) => months.reduce((total, month) => total + month[name], 0);
  return {
    sessionCount: sum('sessionCount'),
    parkedMinutes: sum('parkedMinutes'),
    meterSpend: sum('meterSpend'),
    ticketCount: sum('ticketCount'),
    ticketSpend: sum('ticketSpend'),
  };
}

/** Returns "0 hr", "45 min" or "3.8 hr", and whole hours from 10 hours up. */
export function formatParkedTime({ parkedMinutes }: Pick<Totals, 'parkedMinutes'>): string {
  const hours = parkedMinutes / 60;
  if (hours > 0 && hours < 1) return formatDuration(parkedMinutes);
  return hours < MAX_FRACTIONAL_HOURS
    ? `${Number(hours.toFixed(1))} hr`
    : formatCount(Math.round(hours), 'hr', 'hr');
}

const getSpend = (totals: Totals) => totals.meterSpend + totals.ticketSpend;
const formatSessionCount = (totals: Totals) => formatCount(totals.sessionCount, 'session');

export const METRICS = {
  spend: {
    label: 'Spend',
    title: 'Spend per month',
    getValue: getSpend,
    formatTick: (value) => (value < 1000 ? `$${value}` : `$${value / 1000}k`),
    formatTotal: (totals) => formatShortMoney(getSpend(totals)),
    formatDetail: ({ meterSpend, ticketSpend }) =>
      `${formatShortMoney(meterSpend)} meters · ${formatShortMoney(ticketSpend)} tickets`,
  },
  time: {
    label: 'Time',
    title: 'Time parked per month',
    getValue: (totals) => totals.parkedMinutes / 60,
    formatTick: (value) => `${value} hr`,
    formatTotal: formatParkedTime,
    formatDetail: formatSessionCount,
  },
  sessions: {
    label: 'Sessions',
    title: 'Sessions per month',
    getValue: (totals) => totals.sessionCount,
    formatTick: String,
    formatTotal: formatSessionCount,
    formatDetail: (totals) => `${formatParkedTime(totals)} parked`,
  },
  tickets: {
    label: 'Tickets',
    title: 'Tickets paid per month',
    getValue: (totals) => totals.ticketCount,
    formatTick: String,
    formatTotal: (totals) => formatCount(totals.ticketCount, 'ticket'),
    formatDetail: (totals) => `${formatShortMoney(totals.ticketSpend)} paid`,
  },
} satisfies Record<string, Metric>;

export type MetricName = keyof typeof METRICS;
