"""Park on the odd side on odd dates and on the even side on even dates."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime

from evenside.cities.city import AlternateSidePolicy, City
from evenside.rules.rule import Rule
from evenside.rules.schedule import Parity, Schedule, get_opposite_parity, get_parity
from evenside.rules.windows import Window, build_window, list_dates


@dataclass(frozen=True)
class Night:
    date: date
    # The side to park on.
    side: Parity
    starts_at: datetime
    ends_at: datetime
    is_snow_emergency: bool


def build_alternate_side_rule(
    policy: AlternateSidePolicy, side: Parity | None, is_exempt: bool
) -> Rule:
    """A `side` of None is closed every night, since either night could be the closed one."""
    description = "Snow emergency" if is_exempt else "Alternate-side parking"
    return Rule(
        kind="alt_side",
        description=description if side else f"{description} (check the house numbers)",
        schedule=Schedule(
            periods=(policy.period,),
            season=None if is_exempt else policy.season,
            date_parity=side and get_opposite_parity(side),
        ),
        closed_side=side,
        is_snow_emergency=is_exempt,
    )


def list_enforced_nights(
    start_date: date, day_count: int, city: City, snow_emergencies: Sequence[Window]
) -> list[Night]:
    nights = []
    for day in list_dates(start_date, day_count):
        window = build_window(day, city.alternate_side.period, city)
        is_snow_emergency = window.overlaps_any(snow_emergencies)
        if is_snow_emergency or city.alternate_side.season.contains(day):
            side = get_parity(day.day)
            nights.append(Night(day, side, window.starts_at, window.ends_at, is_snow_emergency))
    return nights
