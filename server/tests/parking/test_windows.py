from datetime import date, timedelta

import pytest

from evenside.rules.alternate_side import build_alternate_side_rule, list_enforced_nights
from evenside.rules.holidays import is_holiday
from evenside.rules.signs.schedules import parse_schedule
from evenside.rules.windows import expand_rule_windows, expand_schedule, list_dates
from tests.madison import MADISON


def format_windows(windows):
    return [
        f"{window.starts_at.astimezone(MADISON.time_zone):%m-%d %H:%M} to "
        f"{window.ends_at.astimezone(MADISON.time_zone):%m-%d %H:%M}"
        for window in windows
    ]


def format_schedule_windows(text, start_date, day_count):
    return format_windows(expand_schedule(parse_schedule(text), start_date, day_count, MADISON))


def test_overnight_period_belongs_to_the_day_on_which_it_starts():
    assert format_schedule_windows("Fri 10P-2A", date(2027, 1, 11), 7) == [
        "01-15 22:00 to 01-16 02:00"
    ]


def test_touching_and_overlapping_periods_merge():
    assert format_schedule_windows("4A-6A Sa, 12A-6A Sa, 10P-12A F", date(2027, 1, 11), 7) == [
        "01-15 22:00 to 01-16 06:00"
    ]


def test_holiday_exclusion_skips_martin_luther_king_day():
    assert format_schedule_windows("8A-6P EXSuCH", date(2027, 1, 16), 4) == [
        "01-16 08:00 to 01-16 18:00",
        "01-19 08:00 to 01-19 18:00",
    ]


def test_parking_holidays_of_2026():
    holidays = [
        f"{day:%m-%d}"
        for day in list_dates(date(2026, 1, 1), 365)
        if is_holiday(day, MADISON.parking_holidays)
    ]

    assert holidays == ["01-01", "01-19", "05-25", "06-19", "07-04", "09-07", "11-26", "12-25"]


@pytest.mark.parametrize(
    ("day", "expected_hours"), [(date(2027, 3, 14), 5), (date(2027, 11, 7), 7)]
)
def test_window_follows_local_time_across_a_clock_change(day, expected_hours):
    (window,) = expand_schedule(parse_schedule("1A-7A"), day, 1, MADISON)

    assert window.ends_at - window.starts_at == timedelta(hours=expected_hours)


@pytest.mark.parametrize(
    ("side", "start_date", "expected_dates"),
    [
        ("odd", date(2027, 1, 11), ["01-12", "01-14"]),
        ("even", date(2027, 1, 30), ["01-31", "02-01"]),
        ("even", date(2028, 2, 28), ["02-29", "03-01"]),
        (None, date(2026, 11, 13), ["11-15", "11-16"]),
        (None, date(2027, 3, 14), ["03-14", "03-15"]),
    ],
)
def test_alternate_side_closes_the_other_parity_in_season(side, start_date, expected_dates):
    rule = build_alternate_side_rule(MADISON.alternate_side, side, is_exempt=False)

    windows = expand_rule_windows(rule, start_date, 4, MADISON, [])

    assert format_windows(windows) == [f"{day} 01:00 to {day} 07:00" for day in expected_dates]


def test_no_night_is_enforced_off_season():
    assert list_enforced_nights(date(2027, 7, 1), 14, MADISON, []) == []
