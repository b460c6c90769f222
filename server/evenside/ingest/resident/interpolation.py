"""Estimates addresses from the centerlines' number ranges until the address points have loaded."""

from collections.abc import Iterator

import numpy as np
import shapely
from sqlalchemy import exists, select

from evenside.context import Context
from evenside.geometry import LocalProjection
from evenside.ingest.parking.rows import AddressRange, StreetSegment
from evenside.ingest.parking.snapshots import load_street_segments
from evenside.ingest.resident.address_table import AddressPoint, AddressTable
from evenside.models.address import Address
from evenside.realtime.events import publish_event

SETBACK_METERS = 15
# The share of a segment, at each end, that lies in the intersection.
END_MARGIN = 0.1
# A wider range on one segment is a typing error in the feed.
MAX_RANGE_WIDTH = 1000


def interpolate_addresses(context: Context) -> str:
    projection = LocalProjection(context.city.center)
    with context.begin() as session:
        if session.scalar(select(exists().where(~Address.is_interpolated))):
            return "addresses: taken from the address points"
        table = AddressTable()
        for segment in load_street_segments(session):
            for house_number, point in interpolate_segment(segment, projection):
                table.add_address(segment.name, house_number, point)
        table.publish(session, is_interpolated=True)
        publish_event(session, "cityData")
    return f"addresses: {table.count_addresses():,} interpolated from the centerlines"


def interpolate_segment(
    segment: StreetSegment, projection: LocalProjection
) -> Iterator[tuple[int, AddressPoint]]:
    centerline = projection.to_meters(shapely.LineString(segment.coordinates))
    sides = ((segment.left_range, SETBACK_METERS), (segment.right_range, -SETBACK_METERS))
    for address_range, offset_meters in sides:
        house_numbers = list_house_numbers(address_range)
        if not house_numbers:
            continue
        frontage = centerline.offset_curve(offset_meters)
        # The inside of a bend that is tighter than the setback has no offset curve.
        line = projection.to_degrees(centerline if frontage.is_empty else frontage)
        centers = (np.arange(len(house_numbers)) + 0.5) / len(house_numbers)
        fractions = END_MARGIN + centers * (1 - 2 * END_MARGIN)
        points = shapely.line_interpolate_point(line, fractions, normalized=True)
        positions = shapely.get_coordinates(points).tolist()
        for house_number, (lng, lat) in zip(house_numbers, positions, strict=True):
            yield house_number, AddressPoint(lat, lng)


def list_house_numbers(address_range: AddressRange | None) -> range:
    if address_range is None or abs(address_range[1] - address_range[0]) > MAX_RANGE_WIDTH:
        return range(0)
    first, last = address_range
    return range(first, last + 1, 2) if first <= last else range(first, last - 1, -2)
