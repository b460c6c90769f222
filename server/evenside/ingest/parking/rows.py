"""The rows of the parking feeds, as stored in their snapshots."""

from dataclasses import dataclass
from decimal import Decimal

from evenside.geometry import Position
from evenside.rules.schedule import Season

AddressRange = tuple[int, int]


@dataclass(frozen=True, slots=True)
class StreetSegment:
    id: str
    name: str
    from_street: str
    to_street: str
    coordinates: list[Position]
    # The first and last house number, which can descend. Left and right follow `coordinates`.
    left_range: AddressRange | None
    right_range: AddressRange | None
    width_meters: float
    is_one_way: bool
    has_parking: bool


@dataclass(frozen=True, slots=True)
class RestrictionRow:
    paths: list[list[Position]]
    # The abbreviated and the spelled-out form of the sign, and its category. Each can be empty.
    code: str
    text: str
    type: str
    permit_area: str | None


@dataclass(frozen=True, slots=True)
class SweepingRow:
    paths: list[list[Position]]
    text: str
    # The day and time columns, joined into sign text.
    column_text: str
    season: Season | None


@dataclass(frozen=True, slots=True)
class MeterRow:
    position: Position
    hours: str
    time_limit_min: int | None
    rate_per_hour: Decimal | None


@dataclass(frozen=True, slots=True)
class AccessibleSpaceRow:
    position: Position


@dataclass(frozen=True, slots=True)
class AreaRow:
    # The outer ring, then the holes.
    rings: list[list[Position]]
