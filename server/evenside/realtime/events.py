"""Live events, published through PostgreSQL NOTIFY when their transaction commits."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel, JsonValue
from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

CHANNEL = "evenside_events"
# PostgreSQL rejects a NOTIFY payload of 8000 bytes or more.
MAX_PAYLOAD_BYTES = 7999
NOTIFY_QUERY = select(func.pg_notify(CHANNEL, bindparam("message")))

EventName = Literal[
    "availability", "reports", "alerts", "cityData", "addresses", "chargers", "notification"
]


class Event(BaseModel):
    name: EventName
    payload: JsonValue
    user_id: UUID | None


def publish_event(
    session: Session, name: EventName, payload: JsonValue = None, user_id: UUID | None = None
) -> None:
    """Send an event to all phones, or to one user's, and invalidate the responses cached under it.

    A payload too large for NOTIFY is sent as null, which tells the phone to refetch.
    """
    message = Event(name=name, payload=payload, user_id=user_id).model_dump_json()
    if len(message.encode()) > MAX_PAYLOAD_BYTES:
        message = Event(name=name, payload=None, user_id=user_id).model_dump_json()
    session.execute(NOTIFY_QUERY, {"message": message})
    get_published_event_names(session).add(name)


def get_published_event_names(session: Session) -> set[EventName]:
    names: set[EventName] = session.info.setdefault("published_event_names", set())
    return names
