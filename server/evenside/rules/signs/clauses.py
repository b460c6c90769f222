"""Splits a sign into clauses, each with one restriction and its schedule."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

from evenside.rules.schedule import EVERY_DAY, SATURDAY, Schedule, Season
from evenside.rules.schedule_text import format_time_limit
from evenside.rules.signs.schedules import SCHEDULE_TOKEN_TYPES, build_schedule
from evenside.rules.signs.tokens import Days, SignSyntaxError, TimeLimit, Token, tokenize_sign
from evenside.rules.signs.vocabulary import Keyword


@dataclass(frozen=True)
class Clause:
    kind: Literal["no_parking", "time_limit", "permit_only"]
    label: str
    schedule: Schedule
    time_limit_min: int | None = None
    accepts_permit: bool = False
    is_tow_away: bool = False
    # The label says where on the block the clause applies.
    is_located: bool = False


def parse_clauses(text: str, football_season: Season | None = None) -> list[Clause]:
    """Parse `text`, or raise SignSyntaxError. Without `football_season`, that ban is all year."""
    clauses = [build_clause(tokens, football_season) for tokens in split_clauses(text)]
    if not clauses:
        raise SignSyntaxError("The text has no clause")
    return clauses


def split_clauses(text: str) -> list[list[Token]]:
    """A clause ends at a semicolon, or where a restriction follows a schedule."""
    clauses: list[list[Token]] = [[]]
    for token in tokenize_sign(text):
        has_schedule = any(isinstance(other, SCHEDULE_TOKEN_TYPES) for other in clauses[-1])
        is_football_ban = isinstance(token, Keyword) and token.category == "football_ban"
        if token == ";" or is_football_ban or (has_schedule and is_restriction(token)):
            clauses.append([])
        if token != ";":
            clauses[-1].append(token)
    return [tokens for tokens in clauses if any(token != "," for token in tokens)]


def is_restriction(token: Token) -> bool:
    return isinstance(token, TimeLimit) or (
        isinstance(token, Keyword) and token.category not in ("tow_away", "ignored")
    )


def build_clause(tokens: Sequence[Token], football_season: Season | None) -> Clause:
    keywords = [token for token in tokens if isinstance(token, Keyword)]
    categories = {keyword.category for keyword in keywords} - {"tow_away", "ignored"}
    limits = [token.minutes for token in tokens if isinstance(token, TimeLimit)]
    is_school_days = any(isinstance(token, Days) and token.is_school_days for token in tokens)
    suffix = " on school days" if is_school_days else ""
    is_football_ban = categories == {"football_ban"}
    schedule = build_schedule(tokens, (SATURDAY,) if is_football_ban else EVERY_DAY)

    if len(limits) == 1 and categories <= {"permit_limit"}:
        label = f"{format_time_limit(limits[0])} limit{suffix}"
        return Clause("time_limit", label, schedule, limits[0], accepts_permit=bool(categories))
    is_permit_only = categories == {"permit_only"}
    is_ban = bool(categories) and categories <= {"ban", "located_ban", "reserved"}
    if not (is_ban or is_football_ban or is_permit_only) or (
        limits and "reserved" not in categories
    ):
        raise SignSyntaxError(f"No restriction has categories={categories} and limits={limits}")

    # The most specific keyword names the clause: "NP DOPUO" is a drop-off zone.
    labeled_keywords = [keyword for keyword in keywords if keyword.label]
    keyword = min(labeled_keywords, key=lambda other: other.category == "ban")
    if is_football_ban:
        schedule = schedule.model_copy(update={"season": schedule.season or football_season})
    return Clause(
        "permit_only" if is_permit_only else "no_parking",
        keyword.label + suffix,
        schedule,
        accepts_permit=is_permit_only,
        is_tow_away=any(other.category == "tow_away" for other in keywords),
        is_located=keyword.category == "located_ban",
    )


def find_clauses(text: str, football_season: Season | None = None) -> list[Clause]:
    """Like parse_clauses, but return no clauses for text that does not parse."""
    try:
        return parse_clauses(text, football_season)
    except SignSyntaxError:
        return []
