"""The streets and their house numbers, held in memory because every keystroke searches them."""

from array import array
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import timedelta

from rapidfuzz import fuzz, process
from sqlalchemy import func, select, true

from evenside.context import Context
from evenside.models.address import Address, Street
from evenside.rules.address_text import expand_abbreviations

# Publishing addresses invalidates the index, so this bounds only the effect of a lost event.
INDEX_MAX_AGE = timedelta(days=1)
# The worker serves other requests between batches.
STREETS_PER_BATCH = 200
MIN_SIMILARITY_PERCENT = 70
MAX_SIMILAR_NAME_COUNT = 20


@dataclass(frozen=True, eq=False, slots=True)
class IndexedStreet:
    key: str
    label: str
    direction: str
    name: str
    suffix: str
    lat: float
    lng: float
    # One element per address, in ascending order of house number.
    house_numbers: Sequence[int]
    lats: Sequence[float]
    lngs: Sequence[float]

    def has_number(self, house_number: int) -> bool:
        index = bisect_left(self.house_numbers, house_number)
        return index < len(self.house_numbers) and self.house_numbers[index] == house_number

    def get_position(self, house_number: int) -> tuple[float, float]:
        """Return the latitude and longitude of `house_number`, which must be on this street."""
        index = bisect_left(self.house_numbers, house_number)
        return self.lats[index], self.lngs[index]


class AddressIndex:
    def __init__(self, streets: Iterable[IndexedStreet]) -> None:
        self._streets_by_name: defaultdict[str, list[IndexedStreet]] = defaultdict(list)
        self._names_by_variant: defaultdict[str, tuple[str, ...]] = defaultdict(tuple)
        for street in streets:
            self._streets_by_name[street.name].append(street)
            # A misspelled word, as in "Mineral Pont", is not abbreviated by the parser.
            spellings = {street.name, expand_abbreviations(street.name)}
            for variant in set().union(*map(get_name_variants, spellings)):
                self._names_by_variant[variant] += (street.name,)
        self._sorted_names = sorted(self._streets_by_name)

    def list_streets(self, names: Iterable[str]) -> list[IndexedStreet]:
        return [street for name in names for street in self._streets_by_name.get(name, ())]

    def find_names_with_prefix(self, prefix: str) -> set[str]:
        names = self._sorted_names
        # "~" sorts after every character of a name.
        return set(names[bisect_left(names, prefix) : bisect_left(names, f"{prefix}~")])

    def find_names_one_edit_away(self, name: str) -> set[str]:
        variants = get_name_variants(name)
        return {match for variant in variants for match in self._names_by_variant.get(variant, ())}

    def find_similar_names(self, name: str) -> set[str]:
        """Unlike the other lookups, this one compares `name` with every name of the city."""
        matches = process.extract(
            name,
            self._sorted_names,
            scorer=fuzz.ratio,
            score_cutoff=MIN_SIMILARITY_PERCENT,
            limit=MAX_SIMILAR_NAME_COUNT,
        )
        # People leave out a first word, as in "Nolen Dr" for John Nolen Dr.
        later_word = f" {name}"
        longer_names = {other for other in self._sorted_names if later_word in other}
        return longer_names | {match for match, _score, _index in matches}


def get_name_variants(name: str) -> set[str]:
    """Return `name` and its one-character deletions. Names one edit apart share a variant."""
    return {name, *(name[:index] + name[index + 1 :] for index in range(len(name)))}


def get_address_index(context: Context) -> AddressIndex:
    def build_index() -> AddressIndex:
        return AddressIndex(load_streets(context))

    return context.cache.get_or_build(
        "addresses", AddressIndex, build_index, context.get_time, INDEX_MAX_AGE
    )


def load_streets(context: Context) -> Iterator[IndexedStreet]:
    array_columns = [
        func.array_agg(column).aggregate_order_by(Address.house_number)
        for column in (Address.house_number, Address.lat, Address.lng)
    ]
    addresses = select(*array_columns).where(Address.street_key == Street.key).lateral()
    street_columns = (Street.key, Street.label, Street.direction, Street.name, Street.suffix)
    statement = select(*street_columns, Street.lat, Street.lng, addresses).join(addresses, true())
    with context.begin() as session:
        rows = session.execute(statement, execution_options={"yield_per": STREETS_PER_BATCH})
        for key, label, direction, name, suffix, lat, lng, house_numbers, lats, lngs in rows:
            # An array takes a quarter of a list's memory.
            arrays = array("i", house_numbers), array("d", lats), array("d", lngs)
            yield IndexedStreet(key, label, direction, name, suffix, lat, lng, *arrays)
