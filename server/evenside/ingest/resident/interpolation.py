"""Estimates addresses from the centerlines' number ranges until the address points have loaded."""

import re
from collections.abc import Iterator

import numpy as np
from sqlalchemy import exists, select

from evenside.context import Context
from evenside.geometry import (
    COORDINATE_DECIMALS,
    Position,
    get_meters_per_degree,
)
from evenside.ingest.parking.rows import AddressRange, StreetSegment
from evenside.ingest.parking.snapshots import CENTERLINES
from evenside.ingest.resident.address_table import AddressPoint, AddressTable
from evenside.models.address import Address
from evenside.realtime.events import publish_event

SETBACK_METERS = 15
# The share of a segment, at each end, that lies in the intersection.
END_MARGIN = 0.1
# A wider range on one segment is a typing error in the feed.
MAX_RANGE_WIDTH = 1000
# These segments repeat the number ranges of the street that they are named after.
AUXILIARY_SEGMENT_PATTERN = re.compile(r" (?:ALLEY|ALY|CONNECTOR|RAMP|ROUNDABOUT)\b")


def interpolate_addresses(context: Context) -> str:
    with context.begin() as session:
        if session.scalar(select(exists().where(~Address.is_interpolated))):
            return "addresses: taken from the address points"
        table = AddressTable()
        for segment in CENTERLINES.load(session):
            if AUXILIARY_SEGMENT_PATTERN.search(segment.name):
                continue
            for house_number, point in interpolate_segment(segment):
                table.add_address(segment.name, house_number, point)
        table.publish(session, is_interpolated=True)
        publish_event(session, "cityData")
    return f"addresses: {table.count_addresses():,} interpolated from the centerlines"


def interpolate_segment(segment: StreetSegment) -> Iterator[tuple[int, AddressPoint]]:
    sides = ((segment.left_range, SETBACK_METERS), (segment.right_range, -SETBACK_METERS))
    for address_range, left_meters in sides:
        if house_numbers := list_house_numbers(address_range):
            points = distribute_points(segment.coordinates, len(house_numbers), left_meters)
            yield from zip(house_numbers, points, strict=False)


def distribute_points(
    line: list[Position], point_count: int, left_meters: float
) -> list[AddressPoint]:
    """Space points evenly beside `line`. A line of zero length has none."""
    scale = get_meters_per_degree(line[0][1])
    vertices = np.array(line) * scale
    edges = vertices[1:] - vertices[:-1]
    edge_lengths = np.hypot(*edges.T)
    if not edge_lengths.any():
        return []
    edge_ends = edge_lengths.cumsum()
    centers = (np.arange(point_count) + 0.5) / point_count
    distances = (END_MARGIN + centers * (1 - 2 * END_MARGIN)) * edge_ends[-1]

    indexes = edge_ends.searchsorted(distances)
    forward = edges[indexes] / edge_lengths[indexes, np.newaxis]
    leftward = forward[:, ::-1] * (-1, 1)
    on_line = vertices[indexes + 1] - forward * (edge_ends[indexes] - distances)[:, np.newaxis]
    positions = ((on_line + leftward * left_meters) / scale).round(COORDINATE_DECIMALS)
    return [AddressPoint(lat, lng) for lng, lat in positions.tolist()]


def list_house_numbers(address_range: AddressRange | None) -> range:
    if address_range is None or abs(address_range[1] - address_range[0]) > MAX_RANGE_WIDTH:
        return range(0)
    first, last = address_range
    return range(first, last + 1, 2) if first <= last else range(first, last - 1, -2)
