"""Reads stored availability and publishes its changes."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from pydantic_core import to_json
from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from evenside.context import Context
from evenside.models.availability import ZoneAvailability
from evenside.realtime.events import publish_event
from evenside.schemas.availability import Availability, AvailabilityEvent, AvailabilityItem

# The most items that fit in one NOTIFY payload.
MAX_EVENT_ITEM_COUNT = 30
UNKNOWN_FIELDS = {"state": "unknown", "score": None, "vacantCount": None}
ITEM_COLUMNS = [
    ZoneAvailability.__table__.c[name].label(field.alias)
    for name, field in AvailabilityItem.model_fields.items()
]


def build_availability_json(context: Context) -> str:
    """Return an AvailabilityList. Each report invalidates it, so it is built without models."""
    with context.begin() as session:
        return to_json({"items": select_items(session, context.get_time())}).decode()


def get_zone_availability(session: Session, zone_id: str, now: datetime) -> Availability:
    items = select_items(session, now, ZoneAvailability.zone_id == zone_id)
    if not items:
        return Availability(state="unknown", score=None, computed_at=None, vacant_count=None)
    return Availability.model_validate(items[0])


def publish_availability_changes(session: Session, zone_ids: Sequence[str], now: datetime) -> None:
    if len(zone_ids) > MAX_EVENT_ITEM_COUNT:
        publish_event(session, "availability")
    elif zone_ids:
        items = select_items(session, now, ZoneAvailability.zone_id.in_(zone_ids))
        removed_zone_ids = sorted(set(zone_ids) - {item["zoneId"] for item in items})
        event = AvailabilityEvent.model_validate(
            {"items": items, "removedZoneIds": removed_zone_ids}
        )
        publish_event(session, "availability", event.model_dump(mode="json"))


def select_items(
    session: Session, now: datetime, *conditions: ColumnElement[bool]
) -> list[dict[str, Any]]:
    """An expired curb is left out. An expired garage stays as unknown, to keep its map marker."""
    is_listed = or_(ZoneAvailability.expires_at > now, ZoneAvailability.garage_name.is_not(None))
    rows = session.execute(
        select(*ITEM_COLUMNS).where(is_listed, *conditions).order_by(ZoneAvailability.zone_id)
    )
    names = tuple(rows.keys())
    items = (dict(zip(names, row, strict=True)) for row in rows.all())
    return [item if now < item["expiresAt"] else item | UNKNOWN_FIELDS for item in items]
