"""Garbage and recycling dates of a collection area, with holiday moves."""

import re
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Literal

from dateutil.rrule import WEEKLY, rrule
from pydantic import BaseModel

from evenside.cities.city import City
from evenside.rules.schedule_text import WEEKDAY_NAMES

WEEKDAY_CODES = ("mon", "tue", "wed", "thu", "fri")
AREA_CODE_PATTERN = re.compile(rf"({'|'.join(WEEKDAY_CODES)})([a-z])", re.IGNORECASE | re.ASCII)
MAX_MOVE = timedelta(days=7)

CollectionKind = Literal["garbage", "recycling"]
COLLECTION_KINDS: tuple[CollectionKind, ...] = ("garbage", "recycling")


class HolidayMove(BaseModel):
    holiday: str
    from_date: date
    to_date: date
    # False for a move derived from the city's standing rule instead of read in a notice.
    is_confirmed: bool


class CollectionCalendar(BaseModel):
    set_out_time: time
    # By week letter: any date in a week in which that letter recycles.
    recycling_weeks: dict[str, date]
    holidays_published_through: date
    holiday_moves: list[HolidayMove]


@dataclass(frozen=True)
class CollectionArea:
    weekday: int
    week_letter: str

    @property
    def code(self) -> str:
        return f"{WEEKDAY_CODES[self.weekday]}{self.week_letter}"


@dataclass(frozen=True)
class Pickup:
    date: date
    move: HolidayMove | None


def get_collection_calendar(city: City) -> CollectionCalendar:
    return city.parse_section("collection", CollectionCalendar)


def parse_collection_area(code: str, calendar: CollectionCalendar) -> CollectionArea | None:
    """Parse a schedule name such as "monA" or "ThuC"."""
    match = AREA_CODE_PATTERN.fullmatch(code)
    if match is None or match[2].upper() not in calendar.recycling_weeks:
        return None
    return CollectionArea(WEEKDAY_CODES.index(match[1].lower()), match[2].upper())


def format_collection_rule(kind: CollectionKind, area: CollectionArea) -> str:
    return f"{'Every other' if kind == 'recycling' else 'Every'} {WEEKDAY_NAMES[area.weekday]}"


def list_pickups(
    kind: CollectionKind,
    area: CollectionArea,
    calendar: CollectionCalendar,
    start_date: date,
    day_count: int,
) -> list[Pickup]:
    """Return the pickups that fall in the `day_count` days from `start_date`, after moves."""
    end_date = start_date + timedelta(days=day_count)
    anchor_date = calendar.recycling_weeks[area.week_letter]
    # rrule iterates from dtstart, so skip the whole cycles between the anchor and the range.
    anchor_date += (start_date - MAX_MOVE - anchor_date) // timedelta(weeks=2) * timedelta(weeks=2)
    recurrence = rrule(
        WEEKLY,
        interval=2 if kind == "recycling" else 1,
        byweekday=area.weekday,
        dtstart=anchor_date - timedelta(days=anchor_date.weekday()),
    )
    # A move can carry a pickup into the range from either side.
    regular_times = recurrence.between(
        datetime.combine(start_date - MAX_MOVE, time.min),
        datetime.combine(end_date + MAX_MOVE, time.min),
    )
    moves = {move.from_date: move for move in calendar.holiday_moves}
    pickups = []
    for regular_time in regular_times:
        move = moves.get(regular_time.date())
        pickups.append(Pickup(move.to_date if move else regular_time.date(), move))
    return [pickup for pickup in pickups if start_date <= pickup.date < end_date]
