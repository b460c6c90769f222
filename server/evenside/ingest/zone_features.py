"""GeoJSON features of zones that have no curb."""

from collections.abc import Sequence
from decimal import Decimal

from shapely import Point

from evenside.cities.city import Coordinate
from evenside.geometry import LocalProjection
from evenside.schemas.zones import ZoneFeature, ZonePolygon, ZoneProperties

GARAGE_RADIUS_METERS = 25


def build_garage_feature(
    zone_id: str,
    name: str,
    address: str,
    lat: float,
    lng: float,
    rate_per_hour: Decimal | None,
    notes: Sequence[str] = (),
) -> ZoneFeature:
    projection = LocalProjection(Coordinate(lat=lat, lng=lng))
    outline = Point(0, 0).buffer(GARAGE_RADIUS_METERS, quad_segs=2).reverse()
    return ZoneFeature(
        type="Feature",
        id=zone_id,
        geometry=ZonePolygon(type="Polygon", coordinates=[projection.list_positions(outline)]),
        properties=ZoneProperties(
            kind="garage",
            name=name,
            side=None,
            cross_streets=address,
            opposite_zone_id=None,
            rate_per_hour=rate_per_hour,
            time_limit_min=None,
            enforcement_hours="",
            side_rule="none",
            rule_ids=[],
            curb_line=None,
            notes=list(notes),
            may_have_meter=False,
            is_alt_side_exempt=True,
        ),
    )
