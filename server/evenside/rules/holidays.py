from collections.abc import Iterable
from datetime import date, datetime, time
from functools import cache

from dateutil.rrule import rrulestr
from pydantic import BaseModel


class Holiday(BaseModel, frozen=True):
    name: str
    # The parts of a yearly RFC 5545 recurrence rule, such as "BYMONTH=11;BYDAY=4TH".
    recurrence: str


def is_holiday(day: date, holidays: Iterable[Holiday]) -> bool:
    return any(get_holiday_date(holiday.recurrence, day.year) == day for holiday in holidays)


@cache
def get_holiday_date(recurrence: str, year: int) -> date:
    year_start = datetime.combine(date(year, 1, 1), time())
    return next(iter(rrulestr(f"FREQ=YEARLY;{recurrence}", dtstart=year_start))).date()
