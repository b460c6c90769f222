"""When a rule applies, in the city's local time."""

from datetime import date
from typing import Literal, Self

from pydantic import BaseModel, Field, model_validator

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY
MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY = range(7)
EVERY_DAY = tuple(range(7))
MONDAY_TO_FRIDAY = tuple(range(5))
LEAP_YEAR = 2000

Parity = Literal["odd", "even"]


class Period(BaseModel, frozen=True):
    """A half-open range of minutes after midnight. An end past 1440 lies on the next day."""

    weekdays: tuple[int, ...] = Field(default=EVERY_DAY, min_length=1)
    start_minute: int = Field(default=0, ge=0, lt=MINUTES_PER_DAY)
    end_minute: int = MINUTES_PER_DAY

    @model_validator(mode="after")
    def check_duration(self) -> Self:
        if not 0 < self.end_minute - self.start_minute <= MINUTES_PER_DAY:
            raise ValueError(
                f"end_minute={self.end_minute} must be within a day after "
                f"start_minute={self.start_minute}"
            )
        return self


class Season(BaseModel, frozen=True):
    """An inclusive range of (month, day), which can wrap around the new year."""

    start: tuple[int, int]
    end: tuple[int, int]

    @model_validator(mode="after")
    def check_dates(self) -> Self:
        date(LEAP_YEAR, *self.start)
        date(LEAP_YEAR, *self.end)
        return self

    def contains(self, day: date) -> bool:
        month_day = (day.month, day.day)
        if self.start <= self.end:
            return self.start <= month_day <= self.end
        return month_day >= self.start or month_day <= self.end


class Schedule(BaseModel, frozen=True):
    """The default is at all times. Date conditions test the date on which a period starts."""

    periods: tuple[Period, ...] = (Period(),)
    season: Season | None = None
    date_parity: Parity | None = None
    # (2, 4) keeps the second and fourth occurrence of each weekday in a month.
    weekday_ordinals: tuple[int, ...] | None = None
    excludes_holidays: bool = False

    def get_week_mask(self) -> int:
        """Return one bit per covered minute since Monday 00:00, ignoring the date conditions."""
        mask = 0
        for period in self.periods:
            day_mask = (1 << period.end_minute) - (1 << period.start_minute)
            for weekday in period.weekdays:
                mask |= day_mask << weekday * MINUTES_PER_DAY
        # A period that starts on Sunday can end on Monday.
        return (mask | mask >> MINUTES_PER_WEEK) % (1 << MINUTES_PER_WEEK)


ALWAYS = Schedule()


def get_parity(number: int) -> Parity:
    return "odd" if number % 2 else "even"


def get_opposite_parity(parity: Parity) -> Parity:
    return "even" if parity == "odd" else "odd"
