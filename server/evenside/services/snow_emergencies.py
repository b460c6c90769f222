"""Declared snow emergencies, which extend alternate-side parking to the exempt area."""

from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from evenside.models.parking import SnowEmergency
from evenside.realtime.events import publish_event
from evenside.rules.windows import Window


def declare_snow_emergency(
    session: Session, emergency_id: str, starts_at: datetime, ends_at: datetime
) -> None:
    """A replayed `emergency_id` changes nothing, so it never reopens an ended emergency."""
    inserted_id = session.scalar(
        insert(SnowEmergency)
        .values(id=emergency_id, starts_at=starts_at, ends_at=ends_at)
        .on_conflict_do_nothing()
        .returning(SnowEmergency.id)
    )
    if inserted_id is not None:
        publish_event(session, "cityData")


def end_snow_emergencies(session: Session, now: datetime) -> int:
    """End every emergency that has not ended yet, and return their count."""
    ended_ids = session.scalars(
        update(SnowEmergency)
        .where(SnowEmergency.ends_at > now)
        .values(ends_at=now)
        .returning(SnowEmergency.id)
    ).all()
    if ended_ids:
        publish_event(session, "cityData")
    return len(ended_ids)


def list_snow_emergencies(session: Session) -> list[Window]:
    emergencies = session.scalars(
        select(SnowEmergency).where(SnowEmergency.starts_at < SnowEmergency.ends_at)
    )
    return [Window(emergency.starts_at, emergency.ends_at) for emergency in emergencies]
