"""Builds and publishes the streets and addresses tables."""

from collections import defaultdict
from dataclasses import dataclass
from statistics import median_low

from sqlalchemy.orm import Session

from evenside.geometry import COORDINATE_DECIMALS
from evenside.ingest.parking.street_names import format_street_name
from evenside.ingest.resident.bulk_load import replace_rows
from evenside.models.address import Address, Street
from evenside.rules.address_text import StreetName, list_name_variants, parse_street_name

MAX_HOUSE_NUMBER = 999_999


@dataclass(frozen=True, slots=True)
class AddressPoint:
    lat: float
    lng: float
    parcel_id: str | None = None


class AddressTable:
    """One point per street and house number. The units of a building share the first one."""

    def __init__(self) -> None:
        self._streets_by_text: dict[str, StreetName] = {}
        self._labels: dict[StreetName, str] = {}
        self._points: defaultdict[StreetName, dict[int, AddressPoint]] = defaultdict(dict)

    def add_address(self, street_text: str, house_number: int, point: AddressPoint) -> bool:
        """Return False, adding nothing, if the street has no name or the number is invalid."""
        if street_text not in self._streets_by_text:
            label = format_street_name(street_text)
            self._streets_by_text[street_text] = parse_street_name(label)
            self._labels.setdefault(self._streets_by_text[street_text], label)
        street = self._streets_by_text[street_text]
        if not street.name or not 0 < house_number <= MAX_HOUSE_NUMBER:
            return False
        self._points[street].setdefault(house_number, point)
        return True

    def count_addresses(self) -> int:
        return sum(map(len, self._points.values()))

    def publish(self, session: Session, *, is_interpolated: bool) -> None:
        replace_rows(
            session,
            Street,
            ("key", "label", "direction", "name", "suffix", "name_variants", "lat", "lng"),
            map(self._build_street_row, self._points),
        )
        replace_rows(
            session,
            Address,
            ("street_key", "house_number", "lat", "lng", "parcel_id", "is_interpolated"),
            (
                (street.key, number, *round_position(point), point.parcel_id, is_interpolated)
                for street, points in self._points.items()
                for number, point in points.items()
            ),
        )

    def _build_street_row(self, street: StreetName) -> tuple[object, ...]:
        points = self._points[street]
        return (
            street.key,
            self._labels[street],
            street.direction,
            street.name,
            street.suffix,
            list_name_variants(street.name),
            *round_position(points[median_low(points)]),
        )


def round_position(point: AddressPoint) -> tuple[float, float]:
    return round(point.lat, COORDINATE_DECIMALS), round(point.lng, COORDINATE_DECIMALS)
