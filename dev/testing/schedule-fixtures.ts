import type { Schema } from '@/api/types';
import type { Night, Occurrence, Schedule } from '@/features/schedules/lib/schedule';
import { addDays } from '@/lib/date-only';

/** Returns consecutive nights of 1–7 AM Central Standard Time. */
export function buildNights(
  firstDate: string,
  nightCount: number,
  isSnowEmergency = false,
): Night[] {
  return Array.from({ length: nightCount }, (_, index) => {
    const date = addDays(firstDate, index);
    const side = Number(date.slice(-2)) % 2 === 1 ? 'odd' : 'even';
    const window = { startsAt: `${date}T07:00:00Z`, endsAt: `${date}T13:00:00Z` };
    return { date, side, ...window, isSnowEmergency };
  });
}

export function buildCity(nights = buildNights('2027-01-11', 15)): Schema<'CityResponse'> {
  return {
    name: 'Madison',
    state: 'WI',
    timeZone: 'America/Chicago',
    center: { lat: 43.0747, lng: -89.3842 },
    tiles: [],
    tileOverhangs: {},
    dataVersion: '1',
    dataUpdatedAt: '2027-01-11T12:00:00Z',
    maxParkingHours: 48,
    alternateSide: {
      seasonText: 'Nov 15–Mar 15',
      hoursText: '1–7 AM',
      fine: 20,
      snowEmergencyFine: 60,
      url: 'https://example.test/winter',
      nights,
    },
    tickets: { dueDays: 14, paymentUrl: 'https://example.test/tickets' },
    isSampleData: false,
    sources: [],
  };
}

export function buildAreas(fields: Partial<Schema<'PlaceAreas'>> = {}): Schema<'PlaceAreas'> {
  return {
    houseNumber: 821,
    streetName: 'E Dayton St',
    side: 'odd',
    isAltSideExempt: false,
    collectionStatus: 'listed',
    codes: ['citywide', 'wedB'],
    ...fields,
  };
}

export function buildPlace(fields: Partial<Schema<'Place'>> = {}): Schema<'Place'> {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    kind: 'home',
    label: '821 E Dayton St',
    lat: 43.0822,
    lng: -89.3768,
    createdAt: '2027-01-01T12:00:00Z',
    zoneIds: [],
    areas: buildAreas(),
    ...fields,
  };
}

/** Defaults to a pickup in Central Standard Time, with carts out by 6:30 AM. */
export function buildOccurrence(date: string, fields: Partial<Occurrence> = {}): Occurrence {
  return {
    date,
    startsAt: `${date}T12:30:00Z`,
    endsAt: `${addDays(date, 1)}T06:00:00Z`,
    parkingSide: null,
    isSnowEmergency: false,
    holidayMove: null,
    ...fields,
  };
}

export function buildSchedule(
  kind: Schedule['kind'],
  occurrences: Occurrence[],
  fields: Partial<Schedule> = {},
): Schedule {
  return {
    id: `${kind}:wedB`,
    kind,
    areaCode: 'wedB',
    areaName: null,
    side: null,
    rule: 'Every Wednesday',
    dates: occurrences.map(({ date }) => date),
    occurrences,
    holidaysPublishedThrough: null,
    sourceUpdatedAt: null,
    ...fields,
  };
}

/** Sweeping from 8 AM to noon Central Standard Time. */
export function buildSweepingSchedule(side: Night['side'], dates: string[]): Schedule {
  const occurrences = dates.map((date) =>
    buildOccurrence(date, { startsAt: `${date}T14:00:00Z`, endsAt: `${date}T18:00:00Z` }),
  );
  return buildSchedule('sweeping', occurrences, { id: `sweeping:${side}`, side });
}

export function buildAlternateSideSchedule(nights: Night[]): Schedule {
  const occurrences = nights.map(({ side, ...night }) =>
    buildOccurrence(night.date, { ...night, parkingSide: side }),
  );
  return buildSchedule('alt_side', occurrences);
}
