from datetime import date

import pytest

from evenside.rules.collection import (
    CollectionCalendar,
    get_collection_calendar,
    list_pickups,
    parse_collection_area,
)
from tests.madison import MADISON

CALENDAR = get_collection_calendar(MADISON)


def list_pickup_dates(kind, area_code, start_date, day_count, calendar=CALENDAR):
    area = parse_collection_area(area_code, calendar)
    pickups = list_pickups(kind, area, calendar, date.fromisoformat(start_date), day_count)
    return [pickup.date.isoformat() for pickup in pickups]


def test_every_second_monday_keeps_its_phase_across_the_new_year():
    dates = list_pickup_dates("recycling", "monB", "2026-12-14", 29)

    assert dates == ["2026-12-14", "2026-12-28", "2027-01-11"]


@pytest.mark.parametrize(
    ("area_code", "expected_date"),
    [("thuA", "2027-01-07"), ("thuB", "2027-01-14"), ("ThuC", "2027-01-07")],
)
def test_week_letter_selects_the_recycling_week(area_code, expected_date):
    assert list_pickup_dates("recycling", area_code, "2027-01-04", 14) == [expected_date]


def test_thanksgiving_moves_the_thursday_route_back_to_wednesday():
    assert list_pickup_dates("garbage", "thuA", "2026-11-23", 14) == ["2026-11-25", "2026-12-03"]


def test_thanksgiving_leaves_the_monday_route_unchanged():
    assert list_pickup_dates("garbage", "monA", "2026-11-23", 14) == ["2026-11-23", "2026-11-30"]


def test_pickup_moved_past_its_regular_date_is_still_listed():
    assert list_pickup_dates("garbage", "friA", "2026-11-28", 7) == ["2026-11-30", "2026-12-04"]


def test_pickup_moved_earlier_is_not_listed_on_the_holiday():
    assert list_pickup_dates("garbage", "thuA", "2026-11-26", 7) == []


def test_recycling_moved_into_the_next_week_keeps_its_phase():
    assert list_pickup_dates("recycling", "friB", "2026-12-28", 21) == ["2027-01-04", "2027-01-15"]


def test_pickup_moves_once_when_its_new_date_is_also_a_holiday():
    moves = [
        {"holiday": "First", "from_date": "2027-02-01", "to_date": "2027-02-02"},
        {"holiday": "Second", "from_date": "2027-02-02", "to_date": "2027-02-03"},
    ]
    calendar = CollectionCalendar.model_validate(
        {**dict(CALENDAR), "holiday_moves": [{**move, "is_confirmed": True} for move in moves]}
    )

    assert list_pickup_dates("garbage", "monA", "2027-02-01", 7, calendar) == ["2027-02-02"]


@pytest.mark.parametrize("code", ["satA", "monZ", "mon", "monAB", ""])
def test_unknown_schedule_name_is_not_an_area(code):
    assert parse_collection_area(code, CALENDAR) is None
