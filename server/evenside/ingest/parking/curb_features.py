"""The GeoJSON feature of a block face."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from shapely import Polygon
from shapely.geometry.base import BaseGeometry

from evenside.geometry import LocalProjection
from evenside.ingest.parking.block_faces import BlockFace
from evenside.ingest.parking.street_names import format_cross_streets, format_zone_name
from evenside.rules.rule import Rule, get_rule_id
from evenside.rules.schedule_text import format_schedule
from evenside.schemas.zones import ZoneFeature, ZonePolygon, ZoneProperties

ZONE_HALF_WIDTH_METERS = 2.5


@dataclass(frozen=True)
class CurbZone:
    face: BlockFace
    rules: Sequence[Rule]
    notes: list[str]
    may_have_meter: bool
    is_alt_side_exempt: bool


def build_curb_feature(zone: CurbZone, projection: LocalProjection) -> ZoneFeature:
    face, segment = zone.face, zone.face.segment
    area: BaseGeometry = face.curb_line.buffer(
        ZONE_HALF_WIDTH_METERS, cap_style="flat", join_style="mitre"
    )
    outline = area.exterior if isinstance(area, Polygon) else area.convex_hull
    # GeoJSON exterior rings run counterclockwise, and those of a buffer run clockwise.
    ring = projection.list_positions(outline)[::-1]
    time_limits = [rule.time_limit_min for rule in zone.rules if rule.time_limit_min]
    return ZoneFeature(
        type="Feature",
        id=face.id,
        geometry=ZonePolygon(type="Polygon", coordinates=[ring]),
        properties=ZoneProperties(
            kind="curb",
            name=format_zone_name(segment.name, face.address_range),
            side=face.parity,
            cross_streets=format_cross_streets(segment.from_street, segment.to_street),
            opposite_zone_id=face.opposite_id,
            rate_per_hour=None if zone.may_have_meter else get_highest_rate(zone.rules),
            time_limit_min=min(time_limits, default=None),
            enforcement_hours=format_enforcement_hours(zone.rules),
            side_rule="none" if zone.is_alt_side_exempt else "odd_even",
            rule_ids=sorted({get_rule_id(rule) for rule in zone.rules}),
            curb_line=projection.list_positions(face.curb_line),
            notes=zone.notes,
            may_have_meter=zone.may_have_meter,
            is_alt_side_exempt=zone.is_alt_side_exempt,
        ),
    )


def get_highest_rate(rules: Sequence[Rule]) -> Decimal | None:
    """Return 0 without a meter, and None if the rate of any meter is unknown."""
    rates = [rule.rate_per_hour for rule in rules if rule.kind == "meter"]
    return None if None in rates else max(filter(None, rates), default=Decimal(0))


def format_enforcement_hours(rules: Sequence[Rule]) -> str:
    schedule_texts = {
        format_schedule(rule.schedule)
        for rule in rules
        if rule.kind in ("meter", "time_limit", "permit_only")
    }
    return "; ".join(sorted(schedule_texts))
