"""The sample district's streets: the isthmus grid around the Capitol."""

import math
from dataclasses import dataclass
from functools import cache
from itertools import pairwise

from shapely import Point

from dev.sample.landmarks import LAKES
from evenside.cities.city import Coordinate
from evenside.geometry import LocalProjection, Position

PROJECTION = LocalProjection(Coordinate(lat=43.07466, lng=-89.38407))
BEARING = math.radians(46)
MIN_SHORE_DISTANCE_METERS = 15

# fmt: off
# Meters northeast of the Capitol.
CROSS_STREETS = {
    "BEDFORD": -937, "BASSETT": -736, "BROOM": -533, "HENRY": -332, "FAIRCHILD": -230,
    "CARROLL": -130, "WISCONSIN": 0, "PINCKNEY": 131, "WEBSTER": 232, "BUTLER": 332,
    "HANCOCK": 434, "FRANKLIN": 514, "BLAIR": 615, "BLOUNT": 816, "LIVINGSTON": 1019,
    "PATERSON": 1219, "BREARLY": 1421, "INGERSOLL": 1622,
}
# Meters southeast of the Capitol.
LONG_STREETS = {
    "LANGDON": -646, "GILMAN": -545, "GORHAM": -444, "JOHNSON": -343, "DAYTON": -243,
    "MIFFLIN": -142, "WASHINGTON": -12, "MAIN": 119, "DOTY": 220, "WILSON": 321,
}
# fmt: on

# Meters northeast and southeast of the Capitol.
GridPoint = tuple[float, float]


@dataclass(frozen=True)
class Block:
    """A street between two intersections, directed away from the Capitol."""

    # The name without direction or type, such as "MIFFLIN".
    base_name: str
    street_name: str
    from_street: str
    to_street: str
    hundred: int
    start: GridPoint
    end: GridPoint

    @property
    def id(self) -> str:
        return f"{self.street_name}-{self.hundred}".replace(" ", "-").lower()

    @property
    def length(self) -> float:
        return math.dist(self.start, self.end)

    @property
    def is_east_of_blair(self) -> bool:
        return self.end[0] > CROSS_STREETS["BLAIR"]

    @property
    def is_left_even(self) -> bool:
        """Even numbers are on the northwest side of long streets and the southwest of others."""
        return self.end[0] > self.start[0] or self.end[1] < self.start[1]

    @property
    def left_range(self) -> tuple[int, int]:
        return self.get_address_range(self.is_left_even)

    @property
    def right_range(self) -> tuple[int, int]:
        return self.get_address_range(not self.is_left_even)

    def get_address_range(self, is_even: bool) -> tuple[int, int]:
        low = self.hundred + (2 if is_even else 1)
        return low, low + 2 * int(self.length / 7.6)

    def locate(self, fraction: float, offset_meters: float = 0) -> Position:
        """Return the position at `fraction` of the length, `offset_meters` left of the center."""
        along, across = self.end[0] - self.start[0], self.end[1] - self.start[1]
        return convert_grid_point(
            self.start[0] + fraction * along + offset_meters * across / self.length,
            self.start[1] + fraction * across - offset_meters * along / self.length,
        )


def convert_grid_point(northeast: float, southeast: float) -> Position:
    east = northeast * math.sin(BEARING) + southeast * math.cos(BEARING)
    north = northeast * math.cos(BEARING) - southeast * math.sin(BEARING)
    point = PROJECTION.to_degrees(Point(east, north))
    return point.x, point.y


def get_long_street_name(name: str, northeast: float) -> str:
    if name == "LANGDON":
        return "LANGDON ST"
    return f"{'E' if northeast > 0 else 'W'} {name} {'AVE' if name == 'WASHINGTON' else 'ST'}"


def get_cross_street_name(name: str, southeast: float) -> str:
    if name == "WISCONSIN":
        return "MARTIN LUTHER KING JR BLVD" if southeast > 0 else "WISCONSIN AVE"
    return f"{'S' if southeast > 0 else 'N'} {name} ST"


def list_outward_pairs(streets: dict[str, int], origin: str) -> list[tuple[int, str, str]]:
    """Return (hundred, inner street, outer street) for each block on both sides of `origin`."""
    names = list(streets)
    origin_index = names.index(origin)
    return [
        (100 * index, inner, outer)
        for outward_names in (names[origin_index::-1], names[origin_index:])
        for index, (inner, outer) in enumerate(pairwise(outward_names))
    ]


@cache
def list_blocks() -> tuple[Block, ...]:
    long_blocks = [
        Block(
            name,
            get_long_street_name(name, CROSS_STREETS[outer]),
            get_cross_street_name(inner, southeast),
            get_cross_street_name(outer, southeast),
            hundred,
            (CROSS_STREETS[inner], southeast),
            (CROSS_STREETS[outer], southeast),
        )
        for name, southeast in LONG_STREETS.items()
        for hundred, inner, outer in list_outward_pairs(CROSS_STREETS, "WISCONSIN")
    ]
    cross_blocks = [
        Block(
            name,
            get_cross_street_name(name, LONG_STREETS[outer]),
            get_long_street_name(inner, northeast),
            get_long_street_name(outer, northeast),
            hundred,
            (northeast, LONG_STREETS[inner]),
            (northeast, LONG_STREETS[outer]),
        )
        for name, northeast in CROSS_STREETS.items()
        for hundred, inner, outer in list_outward_pairs(LONG_STREETS, "WASHINGTON")
    ]
    return tuple(filter(is_block_built, long_blocks + cross_blocks))


def is_block_built(block: Block) -> bool:
    is_in_capitol_square = block.hundred == 0 and block.base_name in ("WASHINGTON", "WISCONSIN")
    is_past_street_end = block.base_name == "LANGDON" and block.end[0] > 0
    ends = [PROJECTION.to_meters(Point(block.locate(fraction))) for fraction in (0, 1)]
    return not (is_in_capitol_square or is_past_street_end) and all(
        PROJECTION.to_meters(lake).distance(end) > MIN_SHORE_DISTANCE_METERS
        for lake in LAKES.values()
        for end in ends
    )
