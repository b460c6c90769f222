"""Block faces: the sides of street segments that have a curb to park at."""

import math
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise
from typing import cast

import numpy as np
import shapely
from shapely import LineString
from shapely.ops import substring

from evenside.geometry import Position
from evenside.ingest.parking.address_parity import resolve_left_parities
from evenside.ingest.parking.medians import is_median_side
from evenside.ingest.parking.rows import AddressRange, StreetSegment
from evenside.ingest.parking.street_network import StreetNetwork, StreetSide, Stretch
from evenside.rules.schedule import Parity, get_opposite_parity, get_parity

MIN_CURB_OFFSET_METERS = 5.5
MAX_CURB_OFFSET_METERS = 13.0
# From the pavement's edge to the middle of a parked car.
CURB_INSET_METERS = 1.0
INTERSECTION_CLEARANCE_METERS = 2.5
MID_BLOCK_GAP_METERS = 1.0
MIN_FACE_LENGTH_METERS = 10.0
# A zone is served in the tile of its center, and the app looks 300 m beyond a tile for its ends.
MAX_FACE_LENGTH_METERS = 550.0
SIMPLIFY_TOLERANCE_METERS = 0.5


@dataclass(frozen=True, slots=True)
class BlockFace:
    street_side: StreetSide
    segment: StreetSegment
    parity: Parity | None
    # The range of meters along the centerline, without the intersections.
    start: float
    end: float
    # In meters, directed so that the street is on its left.
    curb_line: LineString
    has_opposite: bool
    # A side longer than MAX_FACE_LENGTH_METERS is cut into equal parts.
    part_index: int
    part_count: int

    @property
    def id(self) -> str:
        return self._get_side_id(self.street_side.is_left)

    @property
    def opposite_id(self) -> str | None:
        return self._get_side_id(not self.street_side.is_left) if self.has_opposite else None

    @property
    def address_range(self) -> AddressRange | None:
        """The face's house numbers, or those of the whole block when its parity is unknown."""
        numbers = [
            number
            for number in (*(self.segment.left_range or ()), *(self.segment.right_range or ()))
            if self.parity in (None, get_parity(number))
        ]
        return (min(numbers), max(numbers)) if numbers else None

    def overlaps(self, stretch: Stretch) -> bool:
        """A stretch of this side that lies in an intersection belongs to the nearest part."""
        is_before = self.part_index > 0 and stretch.end < self.start
        is_after = self.part_index < self.part_count - 1 and stretch.start > self.end
        return not (is_before or is_after)

    def _get_side_id(self, is_left: bool) -> str:
        part_suffix = f".{self.part_index + 1}" if self.part_index else ""
        return f"{self.segment.id}{part_suffix}-{'L' if is_left else 'R'}"


def build_block_faces(network: StreetNetwork) -> Iterator[BlockFace]:
    left_parities = resolve_left_parities(network.segments)
    segments_by_node: defaultdict[Position, list[StreetSegment]] = defaultdict(list)
    for segment in network.segments:
        segments_by_node[segment.coordinates[0]].append(segment)
        segments_by_node[segment.coordinates[-1]].append(segment)

    for index, (segment, line) in enumerate(zip(network.segments, network.lines, strict=True)):
        start = get_clearance(segment, segments_by_node[segment.coordinates[0]])
        end = line.length - get_clearance(segment, segments_by_node[segment.coordinates[-1]])
        if segment.has_parking and end - start >= MIN_FACE_LENGTH_METERS:
            yield from build_segment_faces(
                network, index, start, end, left_parities.get(segment.id)
            )


def build_segment_faces(
    network: StreetNetwork, index: int, start: float, end: float, left_parity: Parity | None
) -> Iterator[BlockFace]:
    segment, line = network.segments[index], network.lines[index]
    both_sides = (StreetSide(index, is_left=True), StreetSide(index, is_left=False))
    sides = [side for side in both_sides if not is_median_side(network, side)]
    part_count = math.ceil((end - start) / MAX_FACE_LENGTH_METERS)
    part_ranges = pairwise(np.linspace(start, end, part_count + 1).tolist())
    for part_index, (part_start, part_end) in enumerate(part_ranges):
        part_line = cast(
            LineString, substring(line, part_start, part_end).simplify(SIMPLIFY_TOLERANCE_METERS)
        )
        curb_lines = {
            side: curb_line
            for side in sides
            if (curb_line := build_curb_line(part_line, segment, side.is_left))
        }
        for side, curb_line in curb_lines.items():
            parity = (
                left_parity if side.is_left else left_parity and get_opposite_parity(left_parity)
            )
            yield BlockFace(
                street_side=side,
                segment=segment,
                parity=parity,
                start=part_start,
                end=part_end,
                curb_line=curb_line,
                has_opposite=len(curb_lines) == 2,
                part_index=part_index,
                part_count=part_count,
            )


def get_curb_offset(segment: StreetSegment) -> float:
    offset = segment.width_meters / 2 - CURB_INSET_METERS
    return min(max(offset, MIN_CURB_OFFSET_METERS), MAX_CURB_OFFSET_METERS)


def get_clearance(segment: StreetSegment, node_segments: list[StreetSegment]) -> float:
    """Return how far from a node the curb starts, which depends on the widest cross street."""
    return max(
        (
            get_curb_offset(other) + INTERSECTION_CLEARANCE_METERS
            for other in node_segments
            if other.name != segment.name
        ),
        default=MID_BLOCK_GAP_METERS,
    )


def build_curb_line(line: LineString, segment: StreetSegment, is_left: bool) -> LineString | None:
    """Return None where the inside of a tight curve leaves no curb."""
    directed_line = line.reverse() if is_left else line
    offset_line = directed_line.offset_curve(-get_curb_offset(segment), join_style="mitre")
    if not isinstance(offset_line, LineString):
        parts = shapely.get_parts(shapely.line_merge(offset_line, directed=True))
        offset_line = max(parts, key=lambda part: part.length, default=LineString())
    return offset_line if offset_line.length >= MIN_FACE_LENGTH_METERS / 2 else None
