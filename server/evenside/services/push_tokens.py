"""A phone's side of alert push: registering, collecting due notifications and acknowledging."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from evenside.context import Context
from evenside.errors import NotFoundError
from evenside.models.push import PushDelivery, PushToken
from evenside.schemas.push import PushNotification, PushTokenCreate
from evenside.services.owned_records import lock_user
from evenside.services.push_notifications import build_notifications, select_due_deliveries

MAX_TOKENS_PER_USER = 10
# The app registers again at every launch.
MAX_TOKEN_IDLE_TIME = timedelta(days=180)


def register_token(context: Context, user_id: UUID, fields: PushTokenCreate) -> None:
    values = {"user_id": user_id, "platform": fields.platform, "updated_at": context.get_time()}
    surplus_tokens = (
        select(PushToken.token)
        .where(PushToken.user_id == user_id, PushToken.token != fields.token)
        .order_by(PushToken.updated_at.desc())
        .offset(MAX_TOKENS_PER_USER - 1)
    )
    with context.begin() as session:
        lock_user(session, user_id)
        # A phone that changes accounts must not inherit the previous account's deliveries.
        session.execute(
            delete(PushToken).where(PushToken.token == fields.token, PushToken.user_id != user_id)
        )
        session.execute(delete(PushToken).where(PushToken.token.in_(surplus_tokens)))
        session.execute(
            insert(PushToken)
            .values(token=fields.token, **values)
            .on_conflict_do_update(index_elements=[PushToken.token], set_=values)
        )


def unregister_token(context: Context, user_id: UUID, token: str) -> None:
    with context.begin() as session:
        check_token_owner(session, user_id, token)
        session.execute(delete(PushToken).where(PushToken.token == token))


def list_due_notifications(context: Context, user_id: UUID, token: str) -> list[PushNotification]:
    statement = select_due_deliveries(context.get_time()).where(
        PushDelivery.token == token, PushDelivery.state.in_(["pending", "sent"])
    )
    with context.begin() as session:
        check_token_owner(session, user_id, token)
        return build_notifications(session.execute(statement).all())


def acknowledge_deliveries(
    context: Context, user_id: UUID, token: str, delivery_ids: Sequence[UUID]
) -> None:
    with context.begin() as session:
        check_token_owner(session, user_id, token)
        session.execute(
            update(PushDelivery)
            .where(PushDelivery.token == token, PushDelivery.id.in_(delivery_ids))
            .values(state="acknowledged")
        )


def delete_idle_tokens(context: Context) -> None:
    cutoff = context.get_time() - MAX_TOKEN_IDLE_TIME
    with context.begin() as session:
        session.execute(delete(PushToken).where(PushToken.updated_at < cutoff))


def check_token_owner(session: Session, user_id: UUID, token: str) -> None:
    if session.scalar(select(PushToken.user_id).where(PushToken.token == token)) != user_id:
        raise NotFoundError("This phone isn’t set up for notifications.")
