"""Splits sign text into tokens. Any unknown word fails the whole text."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from typing import Literal

from evenside.rules.schedule import (
    EVERY_DAY,
    MINUTES_PER_DAY,
    MONDAY_TO_FRIDAY,
    SATURDAY,
    SUNDAY,
    Parity,
    Season,
)
from evenside.rules.schedule_text import MONTH_NAMES, NOON_MINUTE
from evenside.rules.signs.vocabulary import (
    COMPOUND_ABBREVIATIONS,
    KEYWORDS,
    WEEKDAY_PATTERNS,
    Keyword,
)

MAX_TEXT_LENGTH = 500


class SignSyntaxError(ValueError):
    """The text is outside the grammar, or has more than one reading."""


@dataclass(frozen=True)
class TimeLimit:
    minutes: int


@dataclass(frozen=True)
class Hours:
    start_minute: int
    end_minute: int


@dataclass(frozen=True)
class Days:
    weekdays: tuple[int, ...]
    is_school_days: bool = False
    ordinals: tuple[int, ...] | None = None


@dataclass(frozen=True)
class Exclusion:
    weekdays: tuple[int, ...]
    has_holidays: bool


@dataclass(frozen=True)
class DateParity:
    parity: Parity


Punctuation = Literal[",", ";"]
Token = Keyword | TimeLimit | Hours | Days | Exclusion | DateParity | Season | Punctuation

TIME = r"\d{1,2}(?::\d\d)? ?[AP]M?|NOON|MIDNIGHT"
WEEKDAY = "|".join(WEEKDAY_PATTERNS)
ORDINAL_PATTERNS = ("1ST|FIRST", "2ND|SECOND", "3RD|THIRD", "4TH|FOURTH", "5TH|FIFTH")
ORDINAL = "|".join(ORDINAL_PATTERNS)
MONTH = "|".join(MONTH_NAMES).upper()
MONTH_DAY = rf"(\d{{1,2}}(?=/)|{MONTH})[/ ]?(\d{{1,2}})"
RANGE_SEPARATOR = " ?(?:-|TO) ?"
EXCLUDED_WORD = "FOOTBALL SAT|SAT(?:URDAYS?)?|SUN(?:DAYS?)?|CITY HOL(?:IDAYS?)?"
# A lone "S" could be either day, so it excludes neither.
WEEKDAYS_BY_ABBREVIATION = {
    "SASU": (SATURDAY, SUNDAY),
    "SSU": (SATURDAY, SUNDAY),
    "SS": (SATURDAY, SUNDAY),
    "SA": (SATURDAY,),
    "SU": (SUNDAY,),
    "S": (),
}


def parse_time(text: str) -> int:
    if text in ("NOON", "MIDNIGHT"):
        return NOON_MINUTE if text == "NOON" else 0
    hour_text, _, minute_text = text.rstrip("APM ").partition(":")
    hour, minute = int(hour_text), int(minute_text or 0)
    if not (1 <= hour <= 12 and minute < 60):
        raise SignSyntaxError(f"{text!r} is not a 12-hour time")
    return hour % 12 * 60 + minute + (NOON_MINUTE if "P" in text else 0)


def parse_hours(match: re.Match[str]) -> Hours:
    start_minute, end_minute = parse_time(match[1]), parse_time(match[2])
    if start_minute == end_minute:
        raise SignSyntaxError(f"{match[0]!r} starts and ends at the same time")
    return Hours(start_minute, start_minute + (end_minute - start_minute) % MINUTES_PER_DAY)


def parse_time_limit(match: re.Match[str]) -> TimeLimit:
    return TimeLimit(int(match[1]) * (60 if match[2].startswith("H") else 1))


def parse_weekday(text: str) -> int:
    return next(day for day, pattern in enumerate(WEEKDAY_PATTERNS) if re.fullmatch(pattern, text))


def parse_days(match: re.Match[str]) -> Days:
    first, last = parse_weekday(match[1]), parse_weekday(match[2] or match[1])
    return Days(tuple((first + offset) % 7 for offset in range((last - first) % 7 + 1)))


def parse_monthly_days(match: re.Match[str]) -> Days:
    ordinals = tuple(
        ordinal
        for ordinal, pattern in enumerate(ORDINAL_PATTERNS, start=1)
        if re.search(pattern, match[1])
    )
    return Days((parse_weekday(match[2]),), ordinals=ordinals)


def parse_season(match: re.Match[str]) -> Season:
    start_month, start_day, end_month, end_day = (
        int(part) if part.isdigit() else MONTH_NAMES.index(part.capitalize()) + 1
        for part in match.groups()
    )
    try:
        return Season(start=(start_month, start_day), end=(end_month, end_day))
    except ValueError as error:
        raise SignSyntaxError(f"{match[0]!r} is not a range of dates") from error


def parse_abbreviated_exclusion(match: re.Match[str]) -> Exclusion:
    """Football Saturdays ("FBS") are not known by date, so no Saturday is excluded for them."""
    return Exclusion(WEEKDAYS_BY_ABBREVIATION[match[1] or "S"], has_holidays=bool(match[2]))


def parse_spelled_exclusion(match: re.Match[str]) -> Exclusion:
    words = re.findall(EXCLUDED_WORD, match[0])
    return Exclusion(
        tuple(parse_weekday(word) for word in words if word.startswith("S")),
        has_holidays=any(word.startswith("CITY") for word in words),
    )


TokenParser = Callable[[re.Match[str]], Token]


def build_constant_parser(token: Token) -> TokenParser:
    return lambda _: token


PARSERS_BY_PATTERN: dict[str, TokenParser] = {
    **{keyword.pattern: build_constant_parser(keyword) for keyword in KEYWORDS},
    f"({TIME}){RANGE_SEPARATOR}({TIME})": parse_hours,
    r"([1-9]\d{0,2}) ?(HR?|HOUR|MINUTE|MIN)S?(?: LIMIT| PARKING)?": parse_time_limit,
    f"{MONTH_DAY}{RANGE_SEPARATOR}{MONTH_DAY}": parse_season,
    f"EX(?:CEPT)?(?:[ ,&]+(?:{EXCLUDED_WORD}))+": parse_spelled_exclusion,
    rf"EX ?(?=\w)(?:FBS)?({'|'.join(WEEKDAYS_BY_ABBREVIATION)})?(CH)?(?<! )": (
        parse_abbreviated_exclusion
    ),
    "OSD|ON SCHOOL DAYS": build_constant_parser(Days(MONDAY_TO_FRIDAY, is_school_days=True)),
    "WEEKDAYS": build_constant_parser(Days(MONDAY_TO_FRIDAY)),
    "DAILY": build_constant_parser(Days(EVERY_DAY)),
    f"({WEEKDAY})(?:{RANGE_SEPARATOR}({WEEKDAY}))?": parse_days,
    f"((?:(?:{ORDINAL})(?:,? AND | ?[,&] ?| ))+)({WEEKDAY})(?: OF (?:THE|EACH) MONTH)?": (
        parse_monthly_days
    ),
    "ODD(?: NUMBERED CALENDAR DAYS)?": build_constant_parser(DateParity("odd")),
    "EVEN(?: NUMBERED CALENDAR DAYS)?": build_constant_parser(DateParity("even")),
    "AND|OR": build_constant_parser(","),
}
TOKEN_PARSERS = [
    *(
        (re.compile(rf"(?:{key})\b ?", re.ASCII), parse)
        for key, parse in PARSERS_BY_PATTERN.items()
    ),
    (re.compile("[,&] ?"), build_constant_parser(",")),
    (re.compile("[;:] ?"), build_constant_parser(";")),
]


def tokenize_sign(text: str) -> list[Token]:
    if len(text) > MAX_TEXT_LENGTH:
        raise SignSyntaxError(f"The text is longer than {MAX_TEXT_LENGTH} characters")
    text = normalize_text(text)
    tokens: list[Token] = []
    index = 0
    while index < len(text):
        for pattern, parse in TOKEN_PARSERS:
            if match := pattern.match(text, index):
                tokens.append(parse(match))
                index = match.end()
                break
        else:
            raise SignSyntaxError(f"Unknown words at {text[index:]!r}")
    return tokens


def normalize_text(text: str) -> str:
    # A period after a letter ends an abbreviation. One in "1.5HR" stays, and fails the text.
    text = re.sub(r"(?<=[A-Z])\.", "", text.upper().replace("–", "-"))
    text = re.sub(r"\w+", lambda word: COMPOUND_ABBREVIATIONS.get(word[0], word[0]), text)
    return " ".join(text.split())
