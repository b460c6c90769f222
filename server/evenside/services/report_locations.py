"""Assigns a report its zone and its public position."""

import math
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from evenside.cities.city import City
from evenside.models.zone import ZONE_POINT_LAT, ZONE_POINT_LNG, Zone
from evenside.schemas.reports import ReportCreate

MAX_ZONE_DISTANCE_METERS = 30
# An index prefilter that exceeds MAX_ZONE_DISTANCE_METERS at any latitude below 74 degrees.
SEARCH_RADIUS_DEGREES = 0.001
GRID_SIZE_DEGREES = 100 / 111_320
PIN_DECIMAL_COUNT = 5


@dataclass(frozen=True)
class ReportLocation:
    zone_id: str | None
    pin_lat: float
    pin_lng: float


def locate_report(session: Session, city: City, body: ReportCreate) -> ReportLocation:
    """Choose `body.zone_id` if that zone is in range, else the nearest zone in range."""
    position = func.ST_Point(body.lng, body.lat, 4326)
    distance = func.ST_Distance(func.geography(Zone.geometry), func.geography(position))
    row = session.execute(
        select(Zone.id, ZONE_POINT_LAT, ZONE_POINT_LNG)
        .where(
            Zone.retired_at.is_(None),
            func.ST_DWithin(Zone.geometry, position, SEARCH_RADIUS_DEGREES),
            distance <= MAX_ZONE_DISTANCE_METERS,
        )
        .order_by(Zone.id != body.zone_id, distance, Zone.id)
        .limit(1)
    ).first()
    zone_id, lat, lng = row or (None, *snap_to_grid(body.lat, body.lng, city))
    return ReportLocation(zone_id, round(lat, PIN_DECIMAL_COUNT), round(lng, PIN_DECIMAL_COUNT))


def snap_to_grid(lat: float, lng: float, city: City) -> tuple[float, float]:
    lng_step = GRID_SIZE_DEGREES / math.cos(math.radians(city.center.lat))
    return round(lat / GRID_SIZE_DEGREES) * GRID_SIZE_DEGREES, round(lng / lng_step) * lng_step
