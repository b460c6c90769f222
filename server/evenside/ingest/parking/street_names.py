"""Display names from the upper-case names of the centerline layer."""

import re
from functools import lru_cache

CARRIAGEWAY_SUFFIX = re.compile(r"\s*\(([NSEW]B?|NORTH|SOUTH|EAST|WEST)\)")
DISTANCE_PREFIX = re.compile(r"^\d+\s*(?:FT|')?\s+[NSEW]{1,2}\s+(?:OF\s+)?")
DIRECTION_PREFIX = re.compile(r"^[NSEW] (?=\S+ \S)")
COMMON_STREET_TYPE = re.compile(r" (?:ST|AVE|RD|DR|BLVD)$")
NOT_A_STREET = re.compile(r"\b(?:END|CUL.DE.SAC|FT|RAMP|MERGE LANE|TURN LANE)\b")
UPPER_CASE_WORDS = {"NE", "NW", "SE", "SW", "US", "USH", "STH", "CTH", "RR", "UW", "II", "III"}


def remove_carriageway_suffix(name: str) -> str:
    """Return "PACKERS AVE" for "PACKERS AVE (NB)"."""
    return CARRIAGEWAY_SUFFIX.sub("", name).strip()


@lru_cache(maxsize=4096)
def format_street_name(name: str) -> str:
    """Return "W Mifflin St" for "W MIFFLIN ST"."""
    return re.sub(r"[A-Z0-9]+(?:'S\b)?", format_word, remove_carriageway_suffix(name.upper()))


def format_word(match: re.Match[str]) -> str:
    word = match.group()
    if word in UPPER_CASE_WORDS:
        return word
    if word.startswith("MC") and len(word) > len("MC"):
        return f"Mc{word[2:].capitalize()}"
    return word.capitalize()


def format_zone_name(street_name: str, address_range: tuple[int, int] | None) -> str:
    if address_range is None:
        return format_street_name(street_name)
    numbers = "–".join(map(str, dict.fromkeys(address_range)))
    return f"{numbers} {format_street_name(street_name)}"


def format_cross_streets(from_street: str, to_street: str) -> str:
    """Return "Henry to Broom", or "Near Henry" when only one street is named."""
    names = list(dict.fromkeys(filter(None, map(shorten_cross_street, (from_street, to_street)))))
    if len(names) == 2:
        return " to ".join(names)
    return f"Near {names[0]}" if names else ""


@lru_cache(maxsize=4096)
def shorten_cross_street(description: str) -> str:
    """`description` can be a street, a phrase such as "233 FT SW OF N BEDFORD ST", or "S END"."""
    name = DISTANCE_PREFIX.sub("", remove_carriageway_suffix(description.upper()))
    if NOT_A_STREET.search(name):
        return ""
    return format_street_name(COMMON_STREET_TYPE.sub("", DIRECTION_PREFIX.sub("", name)))
