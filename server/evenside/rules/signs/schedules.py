"""Builds a schedule from the hour, day and date tokens of one clause."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import groupby

from evenside.rules.schedule import EVERY_DAY, MINUTES_PER_DAY, Period, Schedule, Season
from evenside.rules.signs.tokens import (
    DateParity,
    Days,
    Exclusion,
    Hours,
    SignSyntaxError,
    Token,
    tokenize_sign,
)

ALL_DAY = Hours(0, MINUTES_PER_DAY)
SCHEDULE_TOKEN_TYPES = (Hours, Days, Exclusion, DateParity, Season)


@dataclass
class Group:
    """Hours that share their weekdays."""

    hours: list[Hours]
    weekdays: list[int]
    starts_with_days: bool


def parse_schedule(text: str) -> Schedule:
    """Parse text that holds only hours and days, such as "8A-6P M-Sa"."""
    tokens = tokenize_sign(text)
    if not tokens or not all(
        token == "," or isinstance(token, SCHEDULE_TOKEN_TYPES) for token in tokens
    ):
        raise SignSyntaxError(f"{text!r} is not a schedule")
    return build_schedule(tokens)


def build_schedule(tokens: Sequence[Token], default_days: Sequence[int] = EVERY_DAY) -> Schedule:
    seasons = [token for token in tokens if isinstance(token, Season)]
    parities = [token.parity for token in tokens if isinstance(token, DateParity)]
    exclusions = [token for token in tokens if isinstance(token, Exclusion)]
    if max(len(seasons), len(parities), len(exclusions)) > 1:
        raise SignSyntaxError("A clause has more than one season, date parity or exclusion")
    days = [token for token in tokens if isinstance(token, Days)]
    if len(days) > 1 and any(token.ordinals for token in days):
        raise SignSyntaxError("An ordinal could belong to one weekday or to several")
    exclusion = exclusions[0] if exclusions else Exclusion((), has_holidays=False)
    if exclusions and any(isinstance(token, Hours) for token in tokens[tokens.index(exclusion) :]):
        raise SignSyntaxError("Hours after an exclusion could belong to the rule or the exclusion")

    # A weekday that the sign names stays enforced even if the exclusion names it too.
    unnamed_days = [day for day in default_days if day not in exclusion.weekdays]
    if not unnamed_days:
        raise SignSyntaxError("The exclusion leaves no weekday")
    groups = group_hours(tokens)
    for group in groups:
        if exclusions and not group.weekdays:
            group.hours += list_morning_hours(group.hours)
    return Schedule(
        periods=tuple(
            Period(
                weekdays=tuple(sorted(set(group.weekdays or unnamed_days))),
                start_minute=hours.start_minute,
                end_minute=hours.end_minute,
            )
            for group in groups
            for hours in group.hours or [ALL_DAY]
        ),
        season=seasons[0] if seasons else None,
        date_parity=parities[0] if parities else None,
        weekday_ordinals=days[0].ordinals if days else None,
        excludes_holidays=exclusion.has_holidays,
    )


def list_morning_hours(hours: Sequence[Hours]) -> list[Hours]:
    """Return the parts of `hours` after midnight: "9P-6A except Sunday" covers Monday at 3 AM."""
    return [
        Hours(0, item.end_minute - MINUTES_PER_DAY)
        for item in hours
        if item.end_minute > MINUTES_PER_DAY
    ]


def group_hours(tokens: Sequence[Token]) -> list[Group]:
    """Join the comma-separated items of "7A-9A, 4P-6P M, W, Sat 8A-6P" into groups."""
    groups: list[Group] = []
    for item in map(parse_item, split_items(tokens)):
        if groups and is_continuation(groups[-1], item):
            groups[-1].hours += item.hours
            groups[-1].weekdays += item.weekdays
        else:
            groups.append(item)
    return groups or [Group([], [], starts_with_days=False)]


def split_items(tokens: Sequence[Token]) -> Iterator[list[Hours | Days]]:
    """Split at commas, and between the pairs of "8A-4P M-F 8A-6P Sat"."""
    for _, item_tokens in groupby(tokens, key=lambda token: token == ","):
        parts = [token for token in item_tokens if isinstance(token, Hours | Days)]
        runs = [list(run) for _, run in groupby(parts, key=type)]
        if len(runs) > 2 and len(runs) % 2:
            raise SignSyntaxError("Hours and days alternate without a comma and do not pair up")
        for index in range(0, len(runs), 2):
            yield [part for run in runs[index : index + 2] for part in run]


def parse_item(parts: Sequence[Hours | Days]) -> Group:
    return Group(
        hours=[part for part in parts if isinstance(part, Hours)],
        weekdays=[day for part in parts if isinstance(part, Days) for day in part.weekdays],
        starts_with_days=isinstance(parts[0], Days),
    )


def is_continuation(group: Group, item: Group) -> bool:
    is_item_complete = bool(item.hours and item.weekdays)
    if not (group.hours and group.weekdays):
        return not is_item_complete or item.starts_with_days == group.starts_with_days
    # Only the list that ends the group can go on: the days of "8A-4P M, Tu".
    return not is_item_complete and item.starts_with_days != group.starts_with_days
