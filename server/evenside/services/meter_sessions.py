"""Meter timers and parked cars. Times come from the phone, which may send them hours later."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Date, bindparam, exists, func, or_, select
from sqlalchemy.orm import Session

from evenside.context import Context
from evenside.errors import ConflictError, InvalidInputError, NotFoundError
from evenside.models.meter_session import RUNNING_STATES, MeterSession
from evenside.models.ticket import Ticket
from evenside.models.zone import Zone
from evenside.schemas.base import PageQuery
from evenside.schemas.meter_sessions import (
    MAX_DURATION,
    MeterSessionCreate,
    MeterSessionPage,
    MeterSessionResponse,
    MeterSessionUpdate,
)
from evenside.services.owned_records import (
    assign_fields,
    delete_owned_record,
    find_owned_record,
    get_owned_record,
    insert_owned_record,
    list_owned_records,
    lock_user,
)
from evenside.services.vehicles import check_vehicle_ownership
from evenside.services.zones import ZONE_NOT_FOUND_MESSAGE

MAX_SESSION_COUNT = 20_000
RECENT_PERIOD = timedelta(days=30)

ZONE_QUERY = select(Zone.name, Zone.rate_per_hour).where(Zone.id == bindparam("zone_id"))
OCCUPANT_QUERY = select(MeterSession).where(
    MeterSession.slot_id == bindparam("slot_id"),
    MeterSession.state.in_(RUNNING_STATES),
    MeterSession.id != bindparam("id"),
)


def build_response(record: MeterSession, now: datetime) -> MeterSessionResponse:
    response = MeterSessionResponse.from_record(record)
    response.state = record.get_state(now)
    return response


def covers_ticket_date(context: Context) -> ColumnElement[bool]:
    time_zone = str(context.city.time_zone)
    return exists().where(
        Ticket.user_id == MeterSession.user_id,
        Ticket.issued_on.between(
            func.timezone(time_zone, MeterSession.started_at).cast(Date),
            func.timezone(time_zone, MeterSession.expires_at).cast(Date),
        ),
        Ticket.vehicle_id.is_not_distinct_from(MeterSession.vehicle_id),
    )


def list_meter_sessions(context: Context, user_id: UUID, query: PageQuery) -> MeterSessionPage:
    """List recent sessions, and older ones that help to contest a ticket. History has the rest."""
    now = context.get_time()
    condition = or_(MeterSession.expires_at > now - RECENT_PERIOD, covers_ticket_date(context))
    with context.begin() as session:
        page = list_owned_records(session, MeterSession, user_id, query, condition)
    items = [build_response(record, now) for record in page.items]
    return MeterSessionPage(items=items, next_cursor=page.next_cursor)


def validate_times(started_at: datetime, fields: MeterSessionUpdate) -> None:
    duration = fields.expires_at - started_at
    errors = {}
    if not timedelta(0) < duration <= MAX_DURATION:
        errors["expiresAt"] = f"A timer must end after it starts, within {MAX_DURATION.days} days."
    elif timedelta(minutes=fields.reminder_lead_min or 0) >= duration:
        errors["reminderLeadMin"] = "The reminder must be shorter than the time you paid for."
    if fields.ended_at is not None and fields.ended_at < started_at:
        errors["endedAt"] = "A timer can’t end before it starts."
    if errors:
        raise InvalidInputError(next(iter(errors.values())), fields=errors)


def release_slot(session: Session, record: MeterSession, now: datetime) -> None:
    """Mark the slot's overdue session as expired, or raise ConflictError if it is still running."""
    occupant = session.scalar(OCCUPANT_QUERY, {"slot_id": record.slot_id, "id": record.id})
    if occupant is None:
        return
    # The phone's clock may be ahead of the server's.
    if occupant.expires_at > max(now, record.started_at):
        raise ConflictError(
            "A timer is already running for this vehicle. End it to start another.",
            code="session_running",
        )
    occupant.state = "expired"
    session.flush()


def store_state(session: Session, record: MeterSession, now: datetime) -> None:
    state = record.get_state(now)
    if state in RUNNING_STATES:
        release_slot(session, record, now)
    record.state = state


def create_meter_session(
    context: Context, user_id: UUID, body: MeterSessionCreate
) -> MeterSessionResponse:
    validate_times(body.started_at, body)
    now = context.get_time()
    with context.begin() as session:
        lock_user(session, user_id)
        stored_record = find_owned_record(session, MeterSession, user_id, body.id)
        if stored_record is not None:
            return build_response(stored_record, now)
        check_vehicle_ownership(session, user_id, body.vehicle_id)
        record = MeterSession(
            user_id=user_id, created_at=now, slot_id=body.vehicle_id or user_id, **dict(body)
        )
        if body.zone_id is not None:
            zone = session.execute(ZONE_QUERY, {"zone_id": body.zone_id}).one_or_none()
            if zone is None:
                raise NotFoundError(ZONE_NOT_FOUND_MESSAGE)
            record.zone_name, record.rate_per_hour = zone.name, zone.rate_per_hour
        store_state(session, record, now)
        return build_response(insert_owned_record(session, record, MAX_SESSION_COUNT), now)


def update_meter_session(
    context: Context, user_id: UUID, meter_session_id: UUID, body: MeterSessionUpdate
) -> MeterSessionResponse:
    now = context.get_time()
    with context.begin() as session:
        lock_user(session, user_id)
        record = get_owned_record(session, MeterSession, user_id, meter_session_id)
        validate_times(record.started_at, body)
        # Ending is final, so that a late write from another phone cannot restart the timer.
        if record.ended_at is None:
            assign_fields(record, body)
            store_state(session, record, now)
        return build_response(record, now)


def delete_meter_session(context: Context, user_id: UUID, meter_session_id: UUID) -> None:
    with context.begin() as session:
        delete_owned_record(session, MeterSession, user_id, meter_session_id)
