"""The GeoJSON feature of a garage."""

from shapely import Point

from evenside.cities.city import Coordinate
from evenside.geometry import LocalProjection
from evenside.ingest.garages.config import Garage
from evenside.schemas.zones import ZoneFeature, ZonePolygon, ZoneProperties

GARAGE_RADIUS_METERS = 25
RATE_NOTE = "The rate is approximate. Check the sign at the entrance."


def build_garage_feature(garage: Garage) -> ZoneFeature:
    projection = LocalProjection(Coordinate(lat=garage.lat, lng=garage.lng))
    outline = Point(0, 0).buffer(GARAGE_RADIUS_METERS, quad_segs=2).reverse()
    return ZoneFeature(
        type="Feature",
        id=garage.zone_id,
        geometry=ZonePolygon(type="Polygon", coordinates=[projection.list_positions(outline)]),
        properties=ZoneProperties(
            kind="garage",
            name=garage.name,
            side=None,
            cross_streets=garage.address,
            opposite_zone_id=None,
            rate_per_hour=garage.rate_per_hour,
            time_limit_min=None,
            enforcement_hours="",
            side_rule="none",
            rule_ids=[],
            curb_line=None,
            notes=[RATE_NOTE] if garage.rate_per_hour else [],
            may_have_meter=False,
            is_alt_side_exempt=True,
        ),
    )
