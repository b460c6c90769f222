"""A divided road has one centerline per carriageway, and no curb to park at between them."""

import re

import numpy as np
import shapely
from shapely import LineString

from evenside.ingest.parking.rows import StreetSegment
from evenside.ingest.parking.street_names import remove_carriageway_suffix
from evenside.ingest.parking.street_network import StreetNetwork, StreetSide

MAX_MEDIAN_WIDTH_METERS = 50.0
TRAVEL_SUFFIX = re.compile(r"\(([NSEW])B\)")
# Traffic keeps right, so the median of a northbound carriageway lies to its west. (east, north)
MEDIAN_DIRECTIONS = {"N": (-1, 0), "S": (1, 0), "E": (0, 1), "W": (0, -1)}


def is_median_side(network: StreetNetwork, side: StreetSide) -> bool:
    segment, line = network.segments[side.segment_index], network.lines[side.segment_index]
    if not is_carriageway(segment):
        return False
    before, middle, after = shapely.get_coordinates(
        shapely.line_interpolate_point(line, [0.45, 0.5, 0.55], normalized=True)
    )
    east, north = (after - before) / np.hypot(*(after - before))
    normal = np.array([-north, east]) * (1 if side.is_left else -1)

    def reaches_other_carriageway(direction: int) -> bool:
        ray = LineString([middle, middle + direction * normal * MAX_MEDIAN_WIDTH_METERS])
        indexes = network.find_segment_indexes(ray) - {side.segment_index}
        return any(is_same_divided_road(segment, network.segments[index]) for index in indexes)

    if reaches_other_carriageway(1):
        return True
    # The other carriageway can be misspelled, far away or outside the city.
    suffix = TRAVEL_SUFFIX.search(segment.name)
    if suffix is None or reaches_other_carriageway(-1):
        return False
    return bool(normal @ MEDIAN_DIRECTIONS[suffix[1]] > 0)


def is_carriageway(segment: StreetSegment) -> bool:
    return segment.is_one_way or segment.name != remove_carriageway_suffix(segment.name)


def is_same_divided_road(segment: StreetSegment, other: StreetSegment) -> bool:
    is_same_road = remove_carriageway_suffix(other.name) == remove_carriageway_suffix(segment.name)
    return is_same_road and is_carriageway(other)
