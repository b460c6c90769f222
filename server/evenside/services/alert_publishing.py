"""Stores alert messages and queues their pushes, in the caller's transaction."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import get_args
from uuid import UUID

from geoalchemy2.shape import from_shape
from shapely import MultiPolygon
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from evenside.context import Context
from evenside.database import acquire_advisory_lock
from evenside.models.alert import Alert, AlertSource, Severity
from evenside.models.push import PushDelivery
from evenside.realtime.events import publish_event
from evenside.services.push_deliveries import enqueue_deliveries

SEVERITIES = get_args(Severity)


@dataclass(frozen=True, kw_only=True)
class AlertMessage:
    id: str
    replaced_ids: frozenset[str] = frozenset()
    source: AlertSource
    severity: Severity
    is_life_threatening: bool = False
    is_snow_emergency: bool = False
    title: str
    summary: str
    body: str
    instruction: str | None = None
    publisher: str
    url: str | None = None
    area: MultiPolygon | None = None
    issued_at: datetime
    effective: datetime
    expires: datetime


def publish_alerts(
    context: Context,
    session: Session,
    feed_name: str,
    messages: Sequence[AlertMessage],
    *,
    ends_absent_alerts: bool = False,
    should_push: bool = True,
) -> None:
    """Insert or update one row per message.

    With `ends_absent_alerts`, `messages` is the feed's whole active list: the feed's other alerts
    end, and an ended alert that is listed again resumes.
    """
    # The ingest command can run beside the scheduled job.
    acquire_advisory_lock(session, feed_name)
    stored_alerts = session.scalars(select(Alert).where(Alert.feed_name == feed_name)).all()
    alerts_by_message_id = match_stored_alerts(messages, stored_alerts)
    has_changes = False
    for message in messages:
        alert = alerts_by_message_id.get(message.id)
        if alert is None:
            alert = Alert(feed_name=feed_name, message_ids=[])
            session.add(alert)
        elif message.issued_at < alert.issued_at:
            # A cached response can list a message that a stored update has replaced.
            continue
        elif is_escalation(message, alert):
            session.execute(delete(PushDelivery).where(PushDelivery.alert_id == alert.id))
        assign_message(alert, message)
        if ends_absent_alerts:
            alert.ended_at = None
        if session.is_modified(alert):
            has_changes = True
            session.flush()
            if should_push:
                enqueue_deliveries(context, session, alert)
    if ends_absent_alerts:
        for alert in set(stored_alerts) - set(alerts_by_message_id.values()):
            if alert.ended_at is None:
                alert.ended_at = context.get_time()
                has_changes = True
    if has_changes:
        publish_event(session, "alerts")


def match_stored_alerts(
    messages: Sequence[AlertMessage], stored_alerts: Sequence[Alert]
) -> dict[str, Alert]:
    """Map message ids to rows. When two updates replace one alert, only one takes its row."""
    unmatched_alerts: dict[UUID, Alert] = {alert.id: alert for alert in stored_alerts}
    matches: dict[str, Alert] = {}
    own_ids = [(message.id, frozenset([message.id])) for message in messages]
    replaced_ids = [(message.id, message.replaced_ids) for message in messages]
    for message_id, candidate_ids in own_ids + replaced_ids:
        for alert in list(unmatched_alerts.values()):
            if message_id not in matches and not candidate_ids.isdisjoint(alert.message_ids):
                matches[message_id] = unmatched_alerts.pop(alert.id)
    return matches


def is_escalation(message: AlertMessage, alert: Alert) -> bool:
    return SEVERITIES.index(message.severity) > SEVERITIES.index(alert.severity) or (
        message.is_life_threatening and not alert.is_life_threatening
    )


def assign_message(alert: Alert, message: AlertMessage) -> None:
    # A message's polygon never changes, and serialized geometries do not compare reliably.
    if message.id not in alert.message_ids:
        alert.area = None if message.area is None else from_shape(message.area, srid=4326)
    alert.message_ids = sorted({*alert.message_ids, message.id, *message.replaced_ids})
    for name, value in vars(message).items():
        if name not in ("id", "replaced_ids", "area"):
            setattr(alert, name, value)
