"""The transport of push notifications."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID

from sqlalchemy import Text, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from evenside.realtime.events import CHANNEL, Event
from evenside.schemas.push import PushNotification

PushResult = Literal["accepted", "refused", "invalid_token"]


@dataclass(frozen=True)
class PushMessage:
    user_id: UUID
    token: str
    notification: PushNotification


class PushGateway(Protocol):
    def send(self, session: Session, messages: Sequence[PushMessage]) -> list[PushResult]:
        """Return one result per message. `session` is the transaction that records them."""


class LiveConnectionGateway:
    """Signals connected phones, which then collect and acknowledge their notifications over HTTP.

    A phone that misses the signal collects the same notifications when it next runs.
    """

    def send(self, session: Session, messages: Sequence[PushMessage]) -> list[PushResult]:
        events = [
            Event(name="notification", payload=None, user_id=user_id).model_dump_json()
            for user_id in {message.user_id for message in messages}
        ]
        # publish_event would cost one round trip per user.
        session.execute(select(func.pg_notify(CHANNEL, func.unnest(cast(events, ARRAY(Text))))))
        return ["accepted"] * len(messages)
