"""Monthly totals and past sessions. A session counts toward the month in which it started."""

from datetime import date, datetime, time, timedelta
from decimal import Decimal
from uuid import UUID

from dateutil.rrule import MONTHLY, rrule
from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Integer,
    case,
    exists,
    extract,
    func,
    or_,
    select,
    tuple_,
)
from sqlalchemy.orm import Session

from evenside.context import Context
from evenside.models.meter_session import MeterSession
from evenside.models.profile import Profile
from evenside.models.ticket import Ticket
from evenside.models.vehicle import Vehicle
from evenside.schemas.history import HistoryMonth, HistoryQuery, HistoryResponse, HistorySession
from evenside.services.owned_records import get_owned_record
from evenside.services.pagination import Page, build_page

FREE_DAY_COUNT = 30
# No record precedes the lower bound of BoundedDate and BoundedInstant.
UNLIMITED_START_DATE = date(1999, 1, 1)

PAID_SECONDS = extract("epoch", MeterSession.expires_at - MeterSession.started_at)
# A meter refunds nothing when the session ends early.
SESSION_COST = case(
    (MeterSession.kind == "meter", func.round(MeterSession.rate_per_hour * PAID_SECONDS / 3600, 2)),
    else_=0,
)


def get_history(context: Context, profile: Profile, query: HistoryQuery) -> HistoryResponse:
    now = context.get_time().astimezone(context.city.time_zone)
    is_premium = profile.is_premium_at(now)
    # Whole days before today, so the range always covers the current month.
    free_start_date = now.date() - timedelta(days=FREE_DAY_COUNT)
    start_date = UNLIMITED_START_DATE if is_premium else free_start_date
    start_time = datetime.combine(start_date, time.min, now.tzinfo)

    with context.begin() as session:
        page = list_sessions(session, profile.id, start_time, now, query)
        return HistoryResponse(
            start_date=None if is_premium else start_date,
            has_older_records=has_records_before(session, profile.id, start_time),
            months=sum_months(session, profile.id, start_time, now),
            items=page.items,
            next_cursor=page.next_cursor,
        )


def build_parked_minutes(now: datetime) -> ColumnElement[int]:
    end_time = func.least(func.coalesce(MeterSession.ended_at, MeterSession.expires_at), now)
    seconds = func.greatest(extract("epoch", end_time - MeterSession.started_at), 0)
    return (seconds / 60).cast(Integer)


def list_sessions(
    session: Session, user_id: UUID, start_time: datetime, now: datetime, query: HistoryQuery
) -> Page[HistorySession]:
    statement = (
        select(
            MeterSession.id,
            MeterSession.zone_id,
            MeterSession.zone_name,
            MeterSession.started_at,
            Vehicle.nickname.label("vehicle_name"),
            build_parked_minutes(now).label("parked_minutes"),
            SESSION_COST.label("cost"),
            (MeterSession.ended_at.is_(None) & (MeterSession.expires_at > now)).label("is_running"),
        )
        .outerjoin(Vehicle, Vehicle.id == MeterSession.vehicle_id)
        .where(MeterSession.user_id == user_id, MeterSession.started_at >= start_time)
        .order_by(MeterSession.started_at.desc(), MeterSession.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor is not None:
        last = get_owned_record(session, MeterSession, user_id, query.cursor)
        sort_key = tuple_(MeterSession.started_at, MeterSession.id)
        statement = statement.where(sort_key < (last.started_at, last.id))
    items = [HistorySession.model_validate(row._asdict()) for row in session.execute(statement)]
    return build_page(items, query.limit, lambda item: item.id)


def has_records_before(session: Session, user_id: UUID, start_time: datetime) -> bool:
    condition = or_(
        exists().where(MeterSession.user_id == user_id, MeterSession.started_at < start_time),
        exists().where(Ticket.user_id == user_id, Ticket.paid_on < start_time.date()),
    )
    return session.execute(select(condition)).scalar_one()


def sum_months(
    session: Session, user_id: UUID, start_time: datetime, now: datetime
) -> list[HistoryMonth]:
    """`start_time` and `now` are in the city's time zone."""
    local_started_at = func.timezone(str(now.tzinfo), MeterSession.started_at)
    session_rows = session.execute(
        select(
            func.date_trunc("month", local_started_at).cast(Date).label("month"),
            func.count().label("session_count"),
            func.sum(build_parked_minutes(now)).label("parked_minutes"),
            func.coalesce(func.sum(SESSION_COST), 0).label("meter_spend"),
        )
        .where(MeterSession.user_id == user_id, MeterSession.started_at >= start_time)
        .group_by("month")
    ).all()
    ticket_rows = session.execute(
        select(
            func.date_trunc("month", Ticket.paid_on.cast(DateTime)).cast(Date).label("month"),
            func.count().label("ticket_count"),
            func.sum(Ticket.amount).label("ticket_spend"),
        )
        .where(Ticket.user_id == user_id, Ticket.paid_on >= start_time.date())
        .group_by("month")
    ).all()

    totals = [row._asdict() for row in (*session_rows, *ticket_rows)]
    current_month = now.date().replace(day=1)
    first_month = min([current_month, *(total["month"] for total in totals)])
    months = {
        start.date(): build_empty_month(start.date())
        for start in rrule(MONTHLY, dtstart=first_month, until=current_month)
    }
    for total in totals:
        if total["month"] in months:
            months[total["month"]] = months[total["month"]].model_copy(update=total)
    return list(months.values())


def build_empty_month(month: date) -> HistoryMonth:
    return HistoryMonth(
        month=month,
        session_count=0,
        parked_minutes=0,
        meter_spend=Decimal(0),
        ticket_count=0,
        ticket_spend=Decimal(0),
    )
