"""Builds and publishes the streets and addresses tables."""

from collections import defaultdict
from statistics import median_low
from typing import NamedTuple

from sqlalchemy.orm import Session

from evenside.ingest.parking.street_names import format_street_name
from evenside.ingest.resident.bulk_load import replace_rows
from evenside.models.address import Address, Street
from evenside.realtime.events import publish_event
from evenside.rules.address_text import parse_street_name

MAX_HOUSE_NUMBER = 999_999


class AddressPoint(NamedTuple):
    lat: float
    lng: float
    parcel_id: str | None = None


class AddressTable:
    """One point per street and house number. The units of a building share the first one."""

    def __init__(self) -> None:
        self._keys_by_text: dict[str, str] = {}
        self._labels: dict[str, str] = {}
        self._points: defaultdict[str, dict[int, AddressPoint]] = defaultdict(dict)

    def add_address(self, street_text: str, house_number: int, point: AddressPoint) -> bool:
        """Return False, adding nothing, if the street has no name or the number is invalid."""
        street_key = self._keys_by_text.get(street_text)
        if street_key is None:
            label = format_street_name(street_text)
            street_key = self._keys_by_text[street_text] = parse_street_name(label).key
            self._labels.setdefault(street_key, label)
        if not street_key or not 0 < house_number <= MAX_HOUSE_NUMBER:
            return False
        self._points[street_key].setdefault(house_number, point)
        return True

    def count_addresses(self) -> int:
        return sum(map(len, self._points.values()))

    def publish(self, session: Session, *, is_interpolated: bool) -> None:
        replace_rows(
            session,
            Street,
            ("key", "label", "direction", "name", "suffix", "lat", "lng"),
            map(self._build_street_row, self._points),
        )
        replace_rows(
            session,
            Address,
            ("street_key", "house_number", *AddressPoint._fields, "is_interpolated"),
            (
                (street_key, house_number, *point, is_interpolated)
                for street_key, points in self._points.items()
                for house_number, point in points.items()
            ),
        )
        publish_event(session, "addresses")

    def _build_street_row(self, street_key: str) -> tuple[object, ...]:
        label, points = self._labels[street_key], self._points[street_key]
        street, middle = parse_street_name(label), points[median_low(points)]
        parts = (street.direction, street.name, street.suffix)
        return (street_key, label, *parts, middle.lat, middle.lng)
