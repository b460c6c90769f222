"""Expansion of schedules into UTC windows."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from dateutil.rrule import weekday

from evenside.cities.city import City
from evenside.rules.holidays import is_holiday
from evenside.rules.rule import Rule
from evenside.rules.schedule import Period, Schedule, get_parity


@dataclass(frozen=True, order=True)
class Window:
    """A half-open range of instants."""

    starts_at: datetime
    ends_at: datetime

    def overlaps_any(self, windows: Iterable["Window"]) -> bool:
        return any(
            self.starts_at < other.ends_at and other.starts_at < self.ends_at for other in windows
        )


def expand_rule_windows(
    rule: Rule, start_date: date, day_count: int, city: City, snow_emergencies: Sequence[Window]
) -> list[Window]:
    if rule.kind != "alt_side":
        return expand_schedule(rule.schedule, start_date, day_count, city)
    all_year = rule.schedule.model_copy(update={"season": None})
    windows = [
        window
        for window in expand_schedule(all_year, start_date, day_count, city)
        if window.overlaps_any(snow_emergencies)
    ]
    if not rule.is_snow_emergency:
        windows += expand_schedule(rule.schedule, start_date, day_count, city)
    return merge_windows(windows)


def expand_schedule(
    schedule: Schedule, start_date: date, day_count: int, city: City
) -> list[Window]:
    """Return the sorted, merged windows that start on `day_count` dates from `start_date`."""
    return merge_windows(
        build_window(day, period, city)
        for day in list_dates(start_date, day_count)
        if is_date_scheduled(schedule, day, city)
        for period in schedule.periods
        if day.weekday() in period.weekdays
    )


def list_dates(start_date: date, day_count: int) -> list[date]:
    return [start_date + timedelta(days=offset) for offset in range(day_count)]


def is_date_scheduled(schedule: Schedule, day: date, city: City) -> bool:
    return (
        (schedule.season is None or schedule.season.contains(day))
        and schedule.date_parity in (None, get_parity(day.day))
        and (schedule.weekday_ordinals is None or is_nth_weekday(day, schedule.weekday_ordinals))
        and not (schedule.excludes_holidays and is_holiday(day, city.parking_holidays))
    )


def is_nth_weekday(day: date, ordinals: Iterable[int]) -> bool:
    return any(
        day + relativedelta(day=1, weekday=weekday(day.weekday(), ordinal)) == day
        for ordinal in ordinals
    )


def build_window(day: date, period: Period, city: City) -> Window:
    return convert_to_window(day, period.start_minute, period.end_minute, city.time_zone)


# Every schedule request converts the same 90 nights.
@lru_cache(maxsize=4096)
def convert_to_window(day: date, start_minute: int, end_minute: int, time_zone: ZoneInfo) -> Window:
    """Resolve a time that a clock change skips or repeats so that the window is longest."""
    midnight = datetime.combine(day, time(), time_zone)
    start = midnight + timedelta(minutes=start_minute)
    end = midnight + timedelta(minutes=end_minute)
    return Window(
        min(start.replace(fold=fold).astimezone(UTC) for fold in (0, 1)),
        max(end.replace(fold=fold).astimezone(UTC) for fold in (0, 1)),
    )


def merge_windows(windows: Iterable[Window]) -> list[Window]:
    merged: list[Window] = []
    for window in sorted(windows):
        if merged and window.starts_at <= merged[-1].ends_at:
            merged[-1] = Window(merged[-1].starts_at, max(merged[-1].ends_at, window.ends_at))
        else:
            merged.append(window)
    return merged
