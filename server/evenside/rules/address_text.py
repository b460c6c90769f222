"""Parses addresses, as feeds publish them and as people type them, into comparable parts."""

import re
import unicodedata
from dataclasses import dataclass

from evenside.rules.street_words import (
    DIRECTIONS,
    NAME_WORDS,
    SUFFIX_SPELLINGS,
    SUFFIXES,
    UNIT_WORDS,
)

UNIT_PATTERN = re.compile(rf"(?:\b(?:{'|'.join(UNIT_WORDS)})\b|#)[ #]*[\w-]*")
# Also consumes what follows the number in "12A", "12 1/2" and the range "301-353".
HOUSE_NUMBER_PATTERN = re.compile(r"^[ ,]*(\d{1,6})(?:[A-Z]|\s+1/2|\s*-\s*\w{1,6})?(?:[ ,]+|$)")
ZIP_CODE_PATTERN = re.compile(r"\s\d{5}(?:-\d{4})?\s*$")


@dataclass(frozen=True)
class StreetName:
    """Upper-case parts in their standard spelling. An absent part is an empty string."""

    direction: str
    name: str
    suffix: str

    @property
    def key(self) -> str:
        return " ".join(part for part in (self.direction, self.name, self.suffix) if part)


@dataclass(frozen=True)
class ParsedAddress:
    house_number: int | None
    street: StreetName


def parse_street_name(text: str) -> StreetName:
    return build_street_name(split_words(normalize_text(text)))


def parse_address(text: str, city_name: str = "") -> ParsedAddress:
    """Parse `text`, ignoring a unit, a ZIP code, and `city_name` with whatever follows it."""
    remainder = UNIT_PATTERN.sub(" ", normalize_text(text))
    number_match = HOUSE_NUMBER_PATTERN.match(remainder)
    remainder = remainder[number_match.end() :] if number_match else remainder
    words = split_words(ZIP_CODE_PATTERN.sub("", remainder.split(",")[0]))
    words = remove_city(words, normalize_text(city_name)) if city_name else words
    has_bare_unit = len(words) > 2 and words[-2] in SUFFIXES and words[-1][0].isdigit()
    return ParsedAddress(
        house_number=int(number_match[1]) if number_match else None,
        street=build_street_name(words[:-1] if has_bare_unit else words),
    )


def normalize_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text.replace("½", " 1/2").replace("–", "-"))
    ascii_text = decomposed.encode("ascii", "ignore").decode()
    return ascii_text.upper().replace("'", "").replace(".", " ")


def split_words(text: str) -> list[str]:
    return re.findall(r"[A-Z0-9]+", text)


def remove_city(words: list[str], city_name: str) -> list[str]:
    """Keep the city's name where it names the street, as in "S Madison" and "Old Madison Rd"."""
    for index in range(1, len(words)):
        street_words, trailing_text = words[:index], " ".join(words[index:])
        is_city = f"{trailing_text} ".startswith(f"{city_name} ") and words[-1] not in SUFFIXES
        is_partial_city = street_words[-1] in SUFFIXES and city_name.startswith(trailing_text)
        if (is_city or is_partial_city) and any(word not in DIRECTIONS for word in street_words):
            return street_words
    return words


def build_street_name(words: list[str]) -> StreetName:
    direction = suffix = ""
    if len(words) > 2 and words[-1] in DIRECTIONS and words[-2] in SUFFIXES:
        direction, words = DIRECTIONS[words[-1]], words[:-1]
    elif len(words) > 1 and words[0] in DIRECTIONS and not is_named_for_direction(words):
        direction, words = DIRECTIONS[words[0]], words[1:]
    if len(words) > 1 and words[-1] in SUFFIXES:
        suffix, words = SUFFIXES[words[-1]], words[:-1]
    # The first word keeps its spelling, so that "Terra" is still a prefix of Terrace Ave.
    name_words = words[:1] + [SUFFIXES.get(word, word) for word in words[1:]]
    name = " ".join(NAME_WORDS.get(word, word) for word in name_words)
    return StreetName(direction, name, suffix)


def expand_abbreviations(name: str) -> str:
    """Return "MINERAL POINT" for the StreetName.name "MINERAL PT"."""
    first_word, *later_words = name.split(" ")
    spellings = (SUFFIX_SPELLINGS.get(word) or (word,) for word in later_words)
    return " ".join([first_word, *(spelling[0] for spelling in spellings)])


def is_named_for_direction(words: list[str]) -> bool:
    """In "North St", North is the name. In "N Terrace" and "North Terrace Ave" it is not."""
    return len(words) == 2 and len(words[0]) > 2 and words[1] in SUFFIXES
