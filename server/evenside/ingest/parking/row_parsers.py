"""Conversion of ArcGIS features to rows. Each parser returns None for a row to skip."""

import math
from datetime import datetime
from decimal import Decimal

import shapely
from shapely import LineString, MultiLineString, Point

from evenside.clients.arcgis import ArcGisFeature
from evenside.geometry import Position, list_positions
from evenside.ingest.parking.config import CenterlineLayer, SweepingLayer
from evenside.ingest.parking.rows import (
    AccessibleSpaceRow,
    AddressRange,
    MeterRow,
    RestrictionRow,
    StreetSegment,
    SweepingRow,
)
from evenside.ingest.text import collapse_whitespace

METERS_PER_FOOT = 0.3048
DEFAULT_WIDTH_FEET = 32
MAX_RATE_PER_HOUR = 100


def parse_segment(feature: ArcGisFeature, layer: CenterlineLayer) -> StreetSegment | None:
    values = {name: read_text(value) for name, value in feature.attributes.items()}
    geometry = feature.geometry
    if isinstance(geometry, MultiLineString):
        geometry = shapely.line_merge(geometry, directed=True)
    if not (isinstance(geometry, LineString) and geometry.length > 0 and values["id"]):
        return None
    name = values["name"].upper()
    return StreetSegment(
        id=values["id"],
        name=name,
        from_street=values["from_street"],
        to_street=values["to_street"],
        coordinates=list_positions(geometry),
        left_range=read_range(values["left_low"], values["left_high"], layer.null_address),
        right_range=read_range(values["right_low"], values["right_high"], layer.null_address),
        width_meters=(read_number(values["width_feet"]) or DEFAULT_WIDTH_FEET) * METERS_PER_FOOT,
        is_one_way=bool(read_number(values["one_way"])),
        has_parking=bool(name)
        and values["street_class"] in layer.public_street_classes
        and values["status"].upper() != "VACATED"
        and not layer.excluded_name_pattern.search(name),
    )


def parse_restriction(feature: ArcGisFeature) -> RestrictionRow | None:
    if not (paths := read_paths(feature)):
        return None
    return RestrictionRow(
        paths=paths,
        code=read_text(feature.attributes["code"]),
        text=read_text(feature.attributes["text"]),
        type=read_text(feature.attributes["type"]),
        permit_area=read_text(feature.attributes["permit_area"]) or None,
    )


def parse_sweeping(
    feature: ArcGisFeature, layer: SweepingLayer, now: datetime
) -> SweepingRow | None:
    if not (paths := read_paths(feature)) or is_removed(feature, now):
        return None
    values = {name: read_text(value) for name, value in feature.attributes.items()}
    hours = "-".join(filter(None, (values["start_time"], values["end_time"])))
    seasons = [season for name, season in layer.seasons.items() if values[name].lower() == "true"]
    return SweepingRow(
        paths=paths,
        text=values["text"],
        column_text=f"No Parking {hours} {values['day']}",
        season=seasons[0] if len(seasons) == 1 else None,
    )


def parse_meter(feature: ArcGisFeature, now: datetime) -> MeterRow | None:
    if not isinstance(feature.geometry, Point) or is_removed(feature, now):
        return None
    time_limit_min = read_number(feature.attributes["time_limit_min"])
    rate = read_number(read_text(feature.attributes["rate_per_hour"]).removeprefix("$"))
    return MeterRow(
        position=list_positions(feature.geometry)[0],
        hours=read_text(feature.attributes["hours"]),
        time_limit_min=int(time_limit_min or 0) or None,
        rate_per_hour=Decimal(f"{rate:.2f}") if rate and rate < MAX_RATE_PER_HOUR else None,
    )


def parse_accessible_space(feature: ArcGisFeature, now: datetime) -> AccessibleSpaceRow | None:
    if not isinstance(feature.geometry, Point) or is_removed(feature, now):
        return None
    return AccessibleSpaceRow(list_positions(feature.geometry)[0])


def is_removed(feature: ArcGisFeature, now: datetime) -> bool:
    epoch_milliseconds = read_number(feature.attributes["removed_at"])
    return epoch_milliseconds is not None and epoch_milliseconds <= now.timestamp() * 1000


def read_paths(feature: ArcGisFeature) -> list[list[Position]]:
    if not isinstance(feature.geometry, LineString | MultiLineString):
        return []
    return [list_positions(path) for path in shapely.get_parts(feature.geometry)]


def read_text(value: object) -> str:
    if isinstance(value, float) and value.is_integer():
        value = int(value)
    text = "" if value is None else collapse_whitespace(str(value))
    return "" if text == "<Null>" else text


def read_number(value: object) -> float | None:
    """Return a positive number, or None for anything else."""
    try:
        number = float(read_text(value))
    except ValueError:
        return None
    return number if 0 < number < math.inf else None


def read_range(low: str, high: str, null_address: int) -> AddressRange | None:
    numbers = [
        int(number) for number in map(read_number, (low, high)) if number and number != null_address
    ]
    return (numbers[0], numbers[-1]) if numbers else None
