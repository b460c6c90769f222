import { getErrorMessage } from '@/api/api-error';
import { Banner } from '@/components/banner';
import { SkeletonList } from '@/components/skeleton';
import type { City } from '@/features/zones/api/use-city';
import { getZonedDate } from '@/lib/zoned-time';

import type { PlaceSchedules } from '../api/use-place-schedules';
import { buildWeek } from '../lib/build-week';
import { describeAlternateSide, listNights } from '../lib/describe-alternate-side';
import { buildScheduleRows } from '../lib/describe-schedules';
import { listHolidayNotices } from '../lib/list-holiday-notices';
import { AlternateSideCard } from './alternate-side-card';
import { ScheduleList } from './schedule-list';
import { WeekStrip } from './week-strip';

interface PlaceRulesProps {
  city: City;
  cityFetchedAt: number;
  /** Undefined shows the citywide rule. */
  placeSchedules: PlaceSchedules | undefined;
  now: number;
  onRetry(): void;
}

export function PlaceRules({ city, cityFetchedAt, placeSchedules, now, onRetry }: PlaceRulesProps) {
  const { place, schedules, error } = placeSchedules ?? {};
  const areas = place?.areas;
  const today = getZonedDate(now, city.timeZone);
  const input = { city, cityFetchedAt, areas, schedules: schedules ?? [], now };

  function renderMissingSchedules() {
    if (!areas) {
      return <Banner message="Pickup and sweeping days appear once this address has synced." />;
    }
    return error ? (
      <Banner
        tone="danger"
        title="Couldn’t load your schedules"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    ) : (
      <SkeletonList />
    );
  }

  return (
    <>
      <AlternateSideCard summary={describeAlternateSide(input)} ownSide={areas?.side} />
      <WeekStrip days={buildWeek(today, listNights(input), input.schedules)} />
      {listHolidayNotices(input.schedules, today).map((notice) => (
        <Banner key={notice.message} icon="calendar" {...notice} />
      ))}
      <ScheduleList rows={buildScheduleRows({ city, areas, schedules, now })} />
      {place && !schedules && renderMissingSchedules()}
    </>
  );
}
