"""Rebuilds the curb zones from the snapshots of all parking feeds."""

from collections import Counter
from collections.abc import Iterator

import shapely
from shapely import Polygon
from shapely.geometry.base import BaseGeometry
from sqlalchemy.orm import Session

from evenside import feed_names
from evenside.cities.city import City
from evenside.context import Context
from evenside.database import acquire_advisory_lock
from evenside.geometry import LocalProjection
from evenside.ingest.parking import snapshots
from evenside.ingest.parking.block_faces import BlockFace, build_block_faces
from evenside.ingest.parking.config import get_parking_config
from evenside.ingest.parking.curb_features import CurbZone, build_curb_feature
from evenside.ingest.parking.curb_signs import CurbSigns
from evenside.ingest.parking.face_rules import summarize_signs
from evenside.ingest.parking.rows import StreetSegment
from evenside.ingest.parking.street_network import StreetNetwork
from evenside.ingest.zone_publisher import publish_rules, publish_zones
from evenside.rules.alternate_side import build_alternate_side_rule
from evenside.rules.rule import Rule, get_rule_id
from evenside.schemas.zones import ZoneFeature

# Without these feeds a restricted block would look unrestricted, so zones get an unparsed rule.
RULES_BY_MISSING_FEED = {
    feed_names.RESTRICTIONS: Rule(
        kind="unparsed", description="The city’s sign data isn’t available yet"
    ),
    feed_names.SWEEPING: Rule(
        kind="unparsed", description="The city’s sweeping data isn’t available yet"
    ),
}


def rebuild_curb_zones(context: Context) -> str:
    with context.begin() as session:
        # A rebuild from older snapshots must not commit after one from newer snapshots.
        acquire_advisory_lock(session, "curb-zones")
        segments = snapshots.CENTERLINES.load(session)
        if not segments:
            return "zones: not built, the centerlines have never loaded"
        builder = CurbZoneBuilder(session, context.city, segments)
        summary = publish_zones(session, "curb", builder.build_features(), context.get_time())
        publish_rules(session, {get_rule_id(rule): rule for rule in builder.rules})
    return (
        f"zones: {summary.zone_count:,} block faces, {summary.changed_count:,} changed, "
        f"{summary.retired_count:,} retired; {builder.format_join_counts()}"
    )


class CurbZoneBuilder:
    """Streams features, collecting the rules and the feed rows that they use."""

    def __init__(self, session: Session, city: City, segments: list[StreetSegment]) -> None:
        config = get_parking_config(city)
        projection = LocalProjection(city.center)
        self._city = city
        self._network = StreetNetwork(segments, projection)
        self._signs = CurbSigns(self._network, config)
        self._signs.add_restrictions(snapshots.RESTRICTIONS.load(session))
        self._signs.add_sweeping(snapshots.SWEEPING.load(session))
        self._signs.add_meters(snapshots.METERS.load(session))
        self._signs.add_accessible_spaces(snapshots.ACCESSIBLE_SPACES.load(session))
        self._meter_extent = projection.to_meters(shapely.box(*config.meters.extent))
        self._exempt_area = projection.to_meters(load_exempt_area(session))
        shapely.prepare(self._exempt_area)
        self._joined_row_keys: set[tuple[str, int]] = set()
        self.rules: set[Rule] = set()

    def build_features(self) -> Iterator[ZoneFeature]:
        for face in build_block_faces(self._network):
            zone = self._build_zone(face)
            self.rules.update(zone.rules)
            yield build_curb_feature(zone, self._network.projection)

    def format_join_counts(self) -> str:
        joined_counts = Counter(feed_name for feed_name, _ in self._joined_row_keys)
        return "; ".join(
            f"{name} {joined_counts[name]:,} joined, {row_count - joined_counts[name]:,} skipped"
            for name, row_count in self._signs.row_counts.items()
        )

    def _build_zone(self, face: BlockFace) -> CurbZone:
        loaded_feeds = self._signs.row_counts.keys()
        side_signs = self._signs.by_side.get(face.street_side, [])
        signs = [located for located in side_signs if face.overlaps(located.stretch)]
        self._joined_row_keys.update(located.row_key for located in signs)
        rules, notes = summarize_signs(face, signs)
        rules += [rule for name, rule in RULES_BY_MISSING_FEED.items() if name not in loaded_feeds]
        # A face that crosses the boundary is not exempt.
        is_exempt = self._exempt_area.covers(face.curb_line)
        rules.append(build_alternate_side_rule(self._city.alternate_side, face.parity, is_exempt))
        may_have_meter = feed_names.METERS not in loaded_feeds and self._meter_extent.intersects(
            face.curb_line
        )
        return CurbZone(face, rules, notes, may_have_meter, is_exempt)


def load_exempt_area(session: Session) -> BaseGeometry:
    """The area is empty if it has never loaded, so that the rule then applies everywhere."""
    rows = snapshots.SNOW_EMERGENCY_ZONE.load(session)
    return shapely.union_all(
        [shapely.make_valid(Polygon(row.rings[0], row.rings[1:])) for row in rows]
    )
