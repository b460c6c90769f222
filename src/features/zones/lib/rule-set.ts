import type { Schema } from '@/api/types';

/** A half-open interval in epoch milliseconds. */
export interface TimeWindow {
  startsAt: number;
  endsAt: number;
}

export interface Rule extends Omit<Schema<'RuleResponse'>, 'windows'> {
  /** Sorted and disjoint. */
  windows: TimeWindow[];
}

export interface RuleSet {
  rulesById: ReadonlyMap<string, Rule>;
  /** The end of the period that the windows cover. Nothing is known past it. */
  validUntil: number;
}

const CLOSING_KINDS: readonly Rule['kind'][] = [
  'no_parking',
  'sweeping',
  'alt_side',
  'permit_only',
];

export function isClosingRule(rule: Rule): boolean {
  return CLOSING_KINDS.includes(rule.kind);
}

export function containsInstant(timeWindow: TimeWindow, instant: number): boolean {
  return timeWindow.startsAt <= instant && instant < timeWindow.endsAt;
}

/** Returns the window of `rule` that is in progress at `instant`, or else the next one. */
export function findNextWindow(rule: Rule, instant: number): TimeWindow | undefined {
  return rule.windows.find(({ endsAt }) => endsAt > instant);
}

/** Sorts `windows` and joins those that overlap or touch. */
export function mergeWindows(windows: readonly TimeWindow[]): TimeWindow[] {
  const merged: TimeWindow[] = [];
  for (const { startsAt, endsAt } of [...windows].sort(
    (first, second) => first.startsAt - second.startsAt,
  )) {
    const previous = merged.at(-1);
    if (previous && startsAt <= previous.endsAt) {
      previous.endsAt = Math.max(previous.endsAt, endsAt);
    } else {
      merged.push({ startsAt, endsAt });
    }
  }
  return merged;
}

export function parseRuleSet(response: Schema<'RuleList'>): RuleSet {
  const rules = response.items.map((rule) => ({
    ...rule,
    windows: mergeWindows(
      rule.windows.map(({ startsAt, endsAt }) => ({
        startsAt: Date.parse(startsAt),
        endsAt: Date.parse(endsAt),
      })),
    ),
  }));
  return {
    rulesById: new Map(rules.map((rule) => [rule.id, rule])),
    validUntil: Date.parse(response.validUntil),
  };
}
