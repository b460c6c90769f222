"""Writes the zones of one kind, touching only the rows that changed."""

import hashlib
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from itertools import islice
from typing import Any

from pydantic_core import to_json
from sqlalchemy import ARRAY, Text, any_, delete, literal, select, text, update
from sqlalchemy.orm import Session

from evenside.geometry import get_tile
from evenside.models.parking import ParkingRule
from evenside.models.zone import Zone, ZoneKind
from evenside.realtime.events import publish_event
from evenside.rules.rule import Rule
from evenside.schemas.zones import ZoneFeature

BATCH_SIZE = 2000


@dataclass(frozen=True)
class PublishSummary:
    zone_count: int
    changed_count: int
    retired_count: int


def publish_zones(
    session: Session, kind: ZoneKind, features: Iterable[ZoneFeature], now: datetime
) -> PublishSummary:
    """Make `features` the active zones of `kind`, and retire its other zones."""
    is_active = (Zone.kind == kind) & Zone.retired_at.is_(None)
    stored_rows = session.execute(select(Zone.id, Zone.content_hash).where(is_active))
    unseen_hashes = {row.id: row.content_hash for row in stored_rows}
    zone_count = changed_count = 0
    feature_iterator = iter(features)
    while batch := list(islice(feature_iterator, BATCH_SIZE)):
        changed_rows = []
        for feature in batch:
            feature_json = feature.model_dump_json()
            if unseen_hashes.pop(feature.id, None) != hash_content(feature_json):
                changed_rows.append(build_row(feature, feature_json, now))
        upsert_zones(session, changed_rows)
        zone_count += len(batch)
        changed_count += len(changed_rows)

    if unseen_hashes:
        is_unseen = Zone.id == any_(literal(list(unseen_hashes), ARRAY(Text)))
        session.execute(update(Zone).where(is_unseen).values(retired_at=now))
    if changed_count >= BATCH_SIZE:
        # Spatial queries get poor plans until autovacuum has analyzed a bulk load.
        session.execute(text("ANALYZE zones"))
    if changed_count or unseen_hashes:
        publish_event(session, "cityData")
    return PublishSummary(zone_count, changed_count, len(unseen_hashes))


def publish_rules(session: Session, rules: Mapping[str, Rule]) -> None:
    """Make `rules`, keyed by id, the only stored rules."""
    stored_ids = set(session.scalars(select(ParkingRule.id)))
    session.add_all(
        ParkingRule(id=rule_id, definition=rules[rule_id].model_dump(mode="json"))
        for rule_id in rules.keys() - stored_ids
    )
    if stored_ids != rules.keys():
        session.execute(delete(ParkingRule).where(ParkingRule.id.in_(stored_ids - rules.keys())))
        publish_event(session, "cityData")


def hash_content(feature_json: str) -> int:
    digest = hashlib.blake2b(feature_json.encode(), digest_size=8).digest()
    return int.from_bytes(digest, signed=True)


def build_row(feature: ZoneFeature, feature_json: str, now: datetime) -> dict[str, Any]:
    properties = feature.properties
    ring = feature.geometry.coordinates[0]
    center_lng, center_lat = ((min(axis) + max(axis)) / 2 for axis in zip(*ring, strict=True))
    ring_wkt = ",".join(f"{lng} {lat}" for lng, lat in ring)
    return {
        "id": feature.id,
        "kind": properties.kind,
        "name": properties.name,
        "side": properties.side,
        "opposite_zone_id": properties.opposite_zone_id,
        "rule_ids": properties.rule_ids,
        "rate_per_hour": properties.rate_per_hour,
        "is_alt_side_exempt": properties.is_alt_side_exempt,
        "geometry": f"SRID=4326;POLYGON(({ring_wkt}))",
        "tile": get_tile(center_lng, center_lat),
        "feature_json": feature_json,
        "content_hash": hash_content(feature_json),
        "source_updated_at": now,
        "retired_at": None,
    }


def upsert_zones(session: Session, rows: list[dict[str, Any]]) -> None:
    """Send `rows` as one JSON parameter, which costs far less than a statement for each."""
    if rows:
        columns = ", ".join(rows[0])
        new_values = ", ".join(f"excluded.{name}" for name in rows[0])
        statement = text(f"""
            INSERT INTO zones ({columns})
            SELECT {columns} FROM json_populate_recordset(NULL::zones, :rows)
            ON CONFLICT (id) DO UPDATE SET ({columns}) = ({new_values})
        """)
        session.execute(statement, {"rows": to_json(rows).decode()})
