"""Assigns a report its zone and its public position."""

import math
from dataclasses import dataclass

from sqlalchemy import Double, bindparam, func, select
from sqlalchemy.orm import Session

from evenside.cities.city import City
from evenside.models.zone import ZONE_POINT_LAT, ZONE_POINT_LNG, Zone
from evenside.schemas.reports import ReportCreate

MAX_ZONE_DISTANCE_METERS = 30
# An index prefilter that exceeds MAX_ZONE_DISTANCE_METERS at any latitude below 74 degrees.
SEARCH_RADIUS_DEGREES = 0.001
GRID_SIZE_DEGREES = 100 / 111_320
PIN_DECIMAL_COUNT = 5

POSITION = func.ST_Point(bindparam("lng", type_=Double), bindparam("lat", type_=Double), 4326)
DISTANCE = func.ST_Distance(func.geography(Zone.geometry), func.geography(POSITION))
ZONE_QUERY = (
    select(Zone.id, ZONE_POINT_LAT, ZONE_POINT_LNG)
    .where(
        Zone.retired_at.is_(None),
        func.ST_DWithin(Zone.geometry, POSITION, SEARCH_RADIUS_DEGREES),
        DISTANCE <= MAX_ZONE_DISTANCE_METERS,
    )
    .order_by(Zone.id.is_distinct_from(bindparam("zone_id")), DISTANCE, Zone.id)
    .limit(1)
)


@dataclass(frozen=True)
class ReportLocation:
    zone_id: str | None
    pin_lat: float
    pin_lng: float


def locate_report(session: Session, city: City, body: ReportCreate) -> ReportLocation:
    """Choose `body.zone_id` if that zone is in range, else the nearest zone in range."""
    parameters = {"lat": body.lat, "lng": body.lng, "zone_id": body.zone_id}
    row = session.execute(ZONE_QUERY, parameters).first()
    zone_id, lat, lng = row or (None, *snap_to_grid(body.lat, body.lng, city))
    return ReportLocation(zone_id, round(lat, PIN_DECIMAL_COUNT), round(lng, PIN_DECIMAL_COUNT))


def snap_to_grid(lat: float, lng: float, city: City) -> tuple[float, float]:
    lng_step = GRID_SIZE_DEGREES / math.cos(math.radians(city.center.lat))
    return round(lat / GRID_SIZE_DEGREES) * GRID_SIZE_DEGREES, round(lng / lng_step) * lng_step
