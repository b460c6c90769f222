"""Selects due deliveries and merges one installation's into notifications."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, Row, Select, exists, select

from evenside.models.alert import Alert
from evenside.models.notification_preference import NotificationPreference
from evenside.models.push import PushDelivery, PushToken
from evenside.schemas.push import PushNotification

DueDelivery = Row[*tuple[Any, ...]]


def has_alerts_enabled() -> ColumnElement[bool]:
    """A condition on PushToken."""
    return ~exists().where(
        NotificationPreference.user_id == PushToken.user_id,
        NotificationPreference.category == "alerts",
        ~NotificationPreference.enabled,
    )


def select_due_deliveries(now: datetime) -> Select[*tuple[Any, ...]]:
    """Leave out alerts that have ended, and users who turned alerts off, since the enqueue."""
    return (
        select(
            PushDelivery.id,
            PushDelivery.token,
            PushDelivery.alert_id,
            PushToken.user_id,
            Alert.title,
            Alert.summary,
            Alert.severity,
        )
        .join_from(PushDelivery, Alert)
        .join_from(PushDelivery, PushToken)
        .where(PushDelivery.due_at <= now, Alert.is_active_at(now), has_alerts_enabled())
        .order_by(Alert.issued_at.desc(), Alert.id)
    )


def build_notifications(deliveries: Sequence[DueDelivery]) -> list[PushNotification]:
    """Give each severe or extreme alert its own notification, and merge the rest into one."""
    batches = [[row] for row in deliveries if row.severity in ("severe", "extreme")]
    batches.append([row for row in deliveries if row.severity in ("minor", "moderate")])
    return [build_notification(batch) for batch in batches if batch]


def build_notification(batch: Sequence[DueDelivery]) -> PushNotification:
    delivery_ids = [row.id for row in batch]
    if len(batch) == 1:
        row = batch[0]
        return PushNotification(
            delivery_ids=delivery_ids, title=row.title, body=row.summary, alert_id=row.alert_id
        )
    return PushNotification(
        delivery_ids=delivery_ids,
        title=f"{len(batch)} new alerts",
        body="\n".join(row.title for row in batch),
        alert_id=None,
    )
