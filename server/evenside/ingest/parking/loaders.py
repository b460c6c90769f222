"""Fetches each parking feed into its snapshot."""

from collections.abc import Callable
from typing import TypeVar

from evenside.clients.arcgis import ArcGisFeature, ArcGisLayer, fetch_features
from evenside.clients.kml import fetch_polygons
from evenside.context import Context
from evenside.geometry import list_positions
from evenside.ingest.feed import FeedSummary
from evenside.ingest.parking import row_parsers, snapshots
from evenside.ingest.parking.config import get_parking_config
from evenside.ingest.parking.rows import AreaRow, StreetSegment
from evenside.ingest.parking.snapshots import SnapshotStore

RowT = TypeVar("RowT")


def load_centerlines(context: Context) -> FeedSummary:
    layer = get_parking_config(context.city).centerlines
    seen_ids: set[str] = set()

    def parse_unique_segment(feature: ArcGisFeature) -> StreetSegment | None:
        segment = row_parsers.parse_segment(feature, layer)
        if segment is None or segment.id in seen_ids:
            return None
        seen_ids.add(segment.id)
        return segment

    return load_layer(
        context, layer, snapshots.CENTERLINES, parse_unique_segment, lambda row: row.has_parking
    )


def load_restrictions(context: Context) -> FeedSummary:
    return load_layer(
        context,
        get_parking_config(context.city).restrictions,
        snapshots.RESTRICTIONS,
        row_parsers.parse_restriction,
        lambda row: bool(row.code or row.text),
    )


def load_sweeping(context: Context) -> FeedSummary:
    layer, now = get_parking_config(context.city).sweeping, context.get_time()
    return load_layer(
        context, layer, snapshots.SWEEPING, lambda row: row_parsers.parse_sweeping(row, layer, now)
    )


def load_meters(context: Context) -> FeedSummary:
    layer, now = get_parking_config(context.city).meters, context.get_time()
    return load_layer(
        context, layer, snapshots.METERS, lambda row: row_parsers.parse_meter(row, now)
    )


def load_accessible_spaces(context: Context) -> FeedSummary:
    layer, now = get_parking_config(context.city).accessible_spaces, context.get_time()
    return load_layer(
        context,
        layer,
        snapshots.ACCESSIBLE_SPACES,
        lambda row: row_parsers.parse_accessible_space(row, now),
    )


def load_snow_emergency_zone(context: Context) -> FeedSummary:
    url = get_parking_config(context.city).snow_emergency_zone.url
    rows = [
        AreaRow([list_positions(ring) for ring in (polygon.exterior, *polygon.interiors)])
        for polygon in fetch_polygons(context.dependencies.feed_session, url)
    ]
    with context.begin() as session:
        snapshots.SNOW_EMERGENCY_ZONE.save(session, rows, len(rows))
    return FeedSummary(read_count=len(rows))


def load_layer(
    context: Context,
    layer: ArcGisLayer,
    store: SnapshotStore[RowT],
    parse_row: Callable[[ArcGisFeature], RowT | None],
    is_usable: Callable[[RowT], bool] = lambda row: True,
) -> FeedSummary:
    """`is_usable` selects the rows whose count must not halve between two loads."""
    results = list(map(parse_row, fetch_features(context.dependencies.feed_session, layer)))
    rows = [row for row in results if row is not None]
    with context.begin() as session:
        store.save(session, rows, sum(map(is_usable, rows)))
    return FeedSummary(read_count=len(results), skipped_count=len(results) - len(rows))
