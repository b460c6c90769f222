"""The delivery queue: fan-out of an alert to installations, and dispatch to the gateway."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    case,
    delete,
    exists,
    func,
    literal,
    or_,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from evenside.clients.push_gateway import PushMessage, PushResult
from evenside.context import Context
from evenside.database import is_any_of
from evenside.models.alert import Alert
from evenside.models.place import Place
from evenside.models.profile import Profile
from evenside.models.push import PushDelivery, PushToken
from evenside.services.push_notifications import (
    DueDelivery,
    build_notifications,
    has_alerts_enabled,
    select_due_deliveries,
)

BATCH_INTERVAL_MINUTES = 15
MAX_RETRY_COUNT = 3
RETRY_DELAY = timedelta(seconds=30)
TOKENS_PER_TRANSACTION = 2000


def enqueue_deliveries(context: Context, session: Session, alert: Alert) -> None:
    """Queue `alert` for each installation in its area that has no delivery of it yet."""
    now = context.get_time()
    batch_time = now if alert.is_life_threatening else get_next_batch_time(now)
    due_at = case((Profile.premium_until > now, now), else_=batch_time)
    columns = {
        "id": func.gen_random_uuid(),
        "token": PushToken.token,
        "alert_id": Alert.id,
        "state": literal("pending"),
        "due_at": due_at,
        "next_attempt_at": due_at,
        "refusal_count": literal(0),
    }
    recipients = (
        select(*columns.values())
        .join_from(PushToken, Profile)
        .join(Alert, Alert.id == alert.id)
        .where(Alert.is_active_at(now), has_alerts_enabled())
        # Without the lock, a concurrent sign-out would fail the insert's foreign key.
        .with_for_update(read=True, key_share=True, of=PushToken)
    )
    if alert.area is not None:
        recipients = recipients.where(is_user_in_area(context))
    session.execute(
        insert(PushDelivery).from_select(list(columns), recipients).on_conflict_do_nothing()
    )


def get_next_batch_time(now: datetime) -> datetime:
    minute = now.minute - now.minute % BATCH_INTERVAL_MINUTES
    previous_batch_time = now.replace(minute=minute, second=0, microsecond=0)
    return previous_batch_time + timedelta(minutes=BATCH_INTERVAL_MINUTES)


def is_user_in_area(context: Context) -> ColumnElement[bool]:
    """A user with neither home nor work counts as being at the city's center, as on the map."""
    center = context.city.center
    has_place = exists().where(Place.user_id == PushToken.user_id).correlate_except(Place)
    return or_(
        has_place.where(is_point_in_area(Place.lng, Place.lat)),
        ~has_place & is_point_in_area(literal(center.lng), literal(center.lat)),
    )


def is_point_in_area(
    lng: SQLColumnExpression[float], lat: SQLColumnExpression[float]
) -> ColumnElement[bool]:
    return func.ST_Intersects(Alert.area, func.ST_Point(lng, lat, 4326))


def dispatch_due_deliveries(context: Context) -> None:
    now = context.get_time()
    # Listed once, because a search for each batch would read the sent deliveries again.
    with context.begin() as session:
        statement = select_pending_deliveries(now).with_only_columns(PushDelivery.token)
        tokens = session.scalars(
            statement.distinct().order_by(None).order_by(PushDelivery.token)
        ).all()
    for index in range(0, len(tokens), TOKENS_PER_TRANSACTION):
        with context.begin() as session:
            batch = tokens[index : index + TOKENS_PER_TRANSACTION]
            if messages := claim_due_messages(session, batch, now):
                results = context.dependencies.push_gateway.send(session, messages)
                record_results(session, messages, results, now)


def select_pending_deliveries(now: datetime) -> Select[*tuple[Any, ...]]:
    return select_due_deliveries(now).where(
        PushDelivery.state == "pending", PushDelivery.next_attempt_at <= now
    )


def claim_due_messages(session: Session, tokens: Sequence[str], now: datetime) -> list[PushMessage]:
    """Lock tokens instead of deliveries, so that two processes never split one phone's batch."""
    # Without the range, the planner scans every phone's token for each batch.
    is_in_range = PushToken.token.between(tokens[0], tokens[-1])
    locked_tokens = session.scalars(
        select(PushToken.token)
        .where(is_in_range, is_any_of(PushToken.token, tokens))
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    pending = select_pending_deliveries(now).where(
        is_in_range, is_any_of(PushDelivery.token, locked_tokens)
    )
    deliveries_by_token: defaultdict[str, list[DueDelivery]] = defaultdict(list)
    # This second statement sees what the previous holder of the locks committed.
    for delivery in session.execute(pending):
        deliveries_by_token[delivery.token].append(delivery)
    return [
        PushMessage(deliveries[0].user_id, token, notification)
        for token, deliveries in deliveries_by_token.items()
        for notification in build_notifications(deliveries)
    ]


def record_results(
    session: Session, messages: Sequence[PushMessage], results: Sequence[PushResult], now: datetime
) -> None:
    messages_by_result: defaultdict[PushResult, list[PushMessage]] = defaultdict(list)
    for message, result in zip(messages, results, strict=True):
        messages_by_result[result].append(message)

    session.execute(
        update(PushDelivery)
        .where(is_pending_in(messages_by_result["accepted"]))
        .values(state="sent")
    )
    has_retries_left = PushDelivery.refusal_count < MAX_RETRY_COUNT
    session.execute(
        update(PushDelivery)
        .where(is_pending_in(messages_by_result["refused"]))
        .values(
            state=case((has_retries_left, "pending"), else_="dropped"),
            refusal_count=PushDelivery.refusal_count + 1,
            next_attempt_at=now + RETRY_DELAY,
        )
    )
    invalid_tokens = [message.token for message in messages_by_result["invalid_token"]]
    session.execute(delete(PushToken).where(is_any_of(PushToken.token, invalid_tokens)))


def is_pending_in(messages: Sequence[PushMessage]) -> ColumnElement[bool]:
    """A phone can acknowledge a delivery over HTTP while the gateway is sending it."""
    delivery_ids = [
        delivery_id for message in messages for delivery_id in message.notification.delivery_ids
    ]
    return is_any_of(PushDelivery.id, delivery_ids) & (PushDelivery.state == "pending")
