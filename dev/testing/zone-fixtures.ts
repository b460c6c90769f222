import type { Schema } from '@/api/types';
import type { DeadlineContext } from '@/features/zones/lib/get-parking-deadline';
import { parseRuleSet } from '@/features/zones/lib/rule-set';
import type { ZoneFeature } from '@/features/zones/lib/zone';
import { offsetPoint, type Point } from '@/lib/geometry';

import { DEFAULT_POSITION } from '../fakes/location';

type RuleResponse = Schema<'RuleResponse'>;

/** Parses `DD HH:mm` as a time of January 2027 in Madison. The 11th is a Monday. */
export function parseJanuaryTime(dayAndTime: string): number {
  return Date.parse(`2027-01-${dayAndTime.replace(' ', 'T')}:00-06:00`);
}

export function buildWindow(start: string, end: string): RuleResponse['windows'][number] {
  return {
    startsAt: new Date(parseJanuaryTime(start)).toISOString(),
    endsAt: new Date(parseJanuaryTime(end)).toISOString(),
  };
}

export function buildDailyWindows(days: number[], start: string, end: string) {
  return days.map((day) => buildWindow(`${day} ${start}`, `${day} ${end}`));
}

export function buildRule(
  fields: Pick<RuleResponse, 'kind' | 'windows'> & Partial<RuleResponse>,
): RuleResponse {
  return {
    id: fields.kind,
    description: 'No parking',
    scheduleText: 'Mon–Sat, 8 AM–6 PM',
    timeLimitMin: null,
    ratePerHour: null,
    permitArea: null,
    isTowAway: false,
    isPartial: false,
    closedSide: null,
    isSnowEmergency: false,
    ...fields,
  };
}

export function buildRuleList(items: RuleResponse[]): Schema<'RuleList'> {
  return { items, validUntil: new Date(parseJanuaryTime('25 00:00')).toISOString() };
}

export function buildDeadlineContext(rules: RuleResponse[], dayAndTime: string): DeadlineContext {
  return {
    ruleSet: parseRuleSet(buildRuleList(rules)),
    now: parseJanuaryTime(dayAndTime),
    permits: [],
    maxParkingHours: 48,
  };
}

/** Builds a free curb, 100 m long and 6 m wide, that runs east from `start`. */
export function buildZoneFeature(
  id: string,
  properties: Partial<ZoneFeature['properties']> = {},
  start: Point = DEFAULT_POSITION,
): ZoneFeature {
  const toPosition = ([eastMeters = 0, northMeters = 0]: number[]): [number, number] => {
    const { lng, lat } = offsetPoint(start, eastMeters, northMeters);
    return [lng, lat];
  };
  const ring = [
    [0, -3],
    [100, -3],
    [100, 3],
    [0, 3],
    [0, -3],
  ].map(toPosition);
  return {
    type: 'Feature',
    id,
    geometry: { type: 'Polygon', coordinates: [ring] },
    properties: {
      kind: 'curb',
      name: '301–353 W Mifflin St',
      side: 'odd',
      crossStreets: 'Henry to Broom',
      oppositeZoneId: null,
      ratePerHour: 0,
      timeLimitMin: null,
      enforcementHours: '',
      sideRule: 'none',
      ruleIds: [],
      curbLine: [
        [0, 0],
        [100, 0],
      ].map(toPosition),
      notes: [],
      mayHaveMeter: false,
      isAltSideExempt: false,
      ...properties,
    },
  };
}
