"""Address search: find the few matching streets first, then the house number on each."""

from dataclasses import dataclass
from enum import IntEnum

from rapidfuzz import fuzz

from evenside.context import Context
from evenside.rules.address_text import StreetName, parse_address
from evenside.schemas.addresses import AddressCandidate
from evenside.services.address_index import AddressIndex, IndexedStreet, get_address_index

MAX_CANDIDATE_COUNT = 8
MAX_NEAREST_NUMBER_COUNT = 3
MIN_MISSPELLED_LENGTH = 3
# In house numbers: the distance added to an address on the other side of the street.
OPPOSITE_SIDE_PENALTY = 20


class NameMatch(IntEnum):
    EXACT = 0
    PREFIX = 1
    ONE_EDIT = 2
    SIMILAR = 3


@dataclass(slots=True)
class StreetMatch:
    street: IndexedStreet
    name_match: NameMatch
    # The number of typed parts, of the direction and the suffix, that the street contradicts.
    conflict_count: int
    is_exact: bool


def search_addresses(context: Context, query_text: str) -> list[AddressCandidate]:
    address = parse_address(query_text, context.city.name)
    typed, house_number = address.street, address.house_number
    if not typed.name:
        return []
    matches = find_street_matches(get_address_index(context), typed, house_number)
    if house_number is None:
        best_matches = select_best_matches(matches, typed)
        return [build_candidate(match.street, None, match.is_exact) for match in best_matches]
    numbered_matches = [match for match in matches if match.street.has_number(house_number)]
    candidates = [
        build_candidate(match.street, house_number, match.is_exact)
        for match in select_best_matches(numbered_matches, typed)
    ]
    if any(candidate.is_exact for candidate in candidates):
        return candidates
    # The typed street may lack the number. Its closest one outranks a different street.
    exact_matches = [match for match in matches if match.is_exact]
    if candidates and not exact_matches:
        return candidates
    best_matches = exact_matches or select_best_matches(matches, typed)
    consistent_matches = [match for match in best_matches if not match.conflict_count]
    nearest_candidates = list_nearest_numbers(consistent_matches or best_matches, house_number)
    return [*nearest_candidates, *candidates][:MAX_CANDIDATE_COUNT]


def find_street_matches(
    index: AddressIndex, typed: StreetName, house_number: int | None
) -> list[StreetMatch]:
    """Return the matches, best first."""
    can_be_misspelled = len(typed.name) >= MIN_MISSPELLED_LENGTH
    one_edit_names = index.find_names_one_edit_away(typed.name) if can_be_misspelled else set()
    # The last word can be an unfinished or misspelled suffix, as in "Alder Ro".
    leading_words = typed.name.rpartition(" ")[0]
    names = index.find_names_with_prefix(typed.name) | one_edit_names | {leading_words}
    streets = index.list_streets(names)
    has_result = any(house_number is None or street.has_number(house_number) for street in streets)
    if can_be_misspelled and not has_result:
        streets += index.list_streets(index.find_similar_names(typed.name) - names)
    return sorted(
        (compare_street(street, typed, street.name in one_edit_names) for street in streets),
        key=lambda match: (
            match.name_match + match.conflict_count,
            -fuzz.ratio(match.street.name, typed.name),
            match.street.direction != typed.direction,
            match.street.key,
        ),
    )


def compare_street(street: IndexedStreet, typed: StreetName, is_one_edit_away: bool) -> StreetMatch:
    if street.name == typed.name:
        name_match = NameMatch.EXACT
    elif street.name.startswith(typed.name) or typed.name.startswith(f"{street.name} "):
        name_match = NameMatch.PREFIX
    else:
        name_match = NameMatch.ONE_EDIT if is_one_edit_away else NameMatch.SIMILAR
    # In "Mineral Point", the word that parses as a suffix is part of the name.
    name_with_suffix = f"{typed.name} {typed.suffix}"
    is_suffix_in_name = street.name.startswith(name_with_suffix)
    has_other_suffix = typed.suffix not in ("", street.suffix) and not is_suffix_in_name
    has_other_direction = typed.direction not in ("", street.direction)
    conflict_count = int(has_other_direction) + int(has_other_suffix)
    is_exact = street.name in (typed.name, name_with_suffix) and conflict_count == 0
    return StreetMatch(street, name_match, conflict_count, is_exact)


def select_best_matches(matches: list[StreetMatch], typed: StreetName) -> list[StreetMatch]:
    """Drop the weaker kinds of match when a stronger kind exists."""
    # Without a suffix the name may be incomplete, so longer names stay.
    exact_matches = [match for match in matches if typed.suffix and match.is_exact]
    prefix_matches = [match for match in matches if match.name_match <= NameMatch.PREFIX]
    return (exact_matches or prefix_matches or matches)[:MAX_CANDIDATE_COUNT]


def build_candidate(
    street: IndexedStreet, house_number: int | None, is_exact: bool
) -> AddressCandidate:
    if house_number is None:
        label, (lat, lng) = street.label, (street.lat, street.lng)
    else:
        label, (lat, lng) = f"{house_number} {street.label}", street.get_position(house_number)
    return AddressCandidate(
        label=label, lat=lat, lng=lng, house_number=house_number, is_exact=is_exact
    )


def list_nearest_numbers(matches: list[StreetMatch], house_number: int) -> list[AddressCandidate]:
    """Return the closest existing number on each matching street, closest first."""

    def get_distance(number: int) -> int:
        difference = abs(number - house_number)
        return difference + difference % 2 * OPPOSITE_SIDE_PENALTY

    nearest = [
        (match.street, min(match.street.house_numbers, key=get_distance)) for match in matches
    ]
    nearest.sort(key=lambda address: abs(address[1] - house_number))
    return [
        build_candidate(street, number, is_exact=False)
        for street, number in nearest[:MAX_NEAREST_NUMBER_COUNT]
    ]
