"""Three rectangular curbs: two sides of one block, and a distant one."""

from shapely import box

from evenside.models.zone import Zone

ODD_SIDE = {"lat": 43.07002, "lng": -89.3898}
EVEN_SIDE = {"lat": 43.07018, "lng": -89.3898}
NO_ZONE = {"lat": 43.1, "lng": -89.3}

ZONES = [
    ("odd", "101–199 Test St", box(-89.39, 43.07, -89.389, 43.0701)),
    ("even", "100–198 Test St", box(-89.39, 43.07015, -89.389, 43.07025)),
    ("distant", "901–999 Test St", box(-89.38, 43.07, -89.379, 43.0701)),
]


def insert_zones(context):
    with context.begin() as session:
        session.add_all(
            Zone(
                id=zone_id,
                kind="curb",
                name=name,
                rule_ids=[],
                is_alt_side_exempt=False,
                geometry=f"SRID=4326;{polygon.wkt}",
                tile="14/4123/6016",
                feature_json="{}",
                content_hash=0,
                source_updated_at=context.get_time(),
            )
            for zone_id, name, polygon in ZONES
        )
