"""Monthly totals and past sessions. A session counts toward the month in which it started.

The statements are built once, because building them took half of a request.
"""

from collections import defaultdict
from collections.abc import Mapping
from datetime import date, datetime, time, timedelta
from typing import Any

from sqlalchemy import (
    Date,
    DateTime,
    Integer,
    Text,
    bindparam,
    case,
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
EMPTY_TOTALS = dict.fromkeys(HistoryMonth.model_fields.keys() - {"month"}, 0)

USER_ID = bindparam("user_id", type_=MeterSession.user_id.type)
NOW = bindparam("now", type_=DateTime(timezone=True))
START_TIME = bindparam("start_time", type_=DateTime(timezone=True))
START_DATE = bindparam("start_date", type_=Date)

TIMER_SECONDS = extract("epoch", MeterSession.expires_at - MeterSession.started_at)
CHARGED_SECONDS = TIMER_SECONDS - 60 * MeterSession.uncharged_minutes
# A meter refunds nothing when the session ends early.
SESSION_COST = case(
    (
        MeterSession.kind == "meter",
        func.round(MeterSession.rate_per_hour * func.greatest(CHARGED_SECONDS, 0) / 3600, 2),
    ),
    else_=0,
)
END_TIME = func.least(func.coalesce(MeterSession.ended_at, MeterSession.expires_at), NOW)
PARKED_SECONDS = func.greatest(func.date_part("epoch", END_TIME - MeterSession.started_at), 0)
PARKED_MINUTES = func.floor((PARKED_SECONDS + 30) / 60).cast(Integer)

SESSIONS_QUERY = (
    select(
        MeterSession.id,
        MeterSession.zone_id,
        MeterSession.zone_name,
        MeterSession.started_at,
        Vehicle.nickname.label("vehicle_name"),
        PARKED_MINUTES.label("parked_minutes"),
        SESSION_COST.label("cost"),
        (MeterSession.ended_at.is_(None) & (MeterSession.expires_at > NOW)).label("is_running"),
    )
    .outerjoin(Vehicle, Vehicle.id == MeterSession.vehicle_id)
    .where(MeterSession.user_id == USER_ID, MeterSession.started_at >= START_TIME)
    .order_by(MeterSession.started_at.desc(), MeterSession.id.desc())
    .limit(bindparam("row_count"))
)
# For EXISTS, the planner expects an early match and scans the rows of all users.
FIRST_START = select(func.min(MeterSession.started_at)).where(MeterSession.user_id == USER_ID)
FIRST_PAYMENT = select(func.min(Ticket.paid_on)).where(Ticket.user_id == USER_ID)
HAS_OLDER_RECORDS_QUERY = select(
    or_(
        FIRST_START.scalar_subquery() < START_TIME, FIRST_PAYMENT.scalar_subquery() < START_DATE
    ).is_(True)
)
LOCAL_STARTED_AT = func.timezone(bindparam("time_zone", type_=Text), MeterSession.started_at)
SESSION_TOTALS_QUERY = (
    select(
        func.date_trunc("month", LOCAL_STARTED_AT).cast(Date).label("month"),
        func.count().label("session_count"),
        func.sum(PARKED_MINUTES).label("parked_minutes"),
        func.coalesce(func.sum(SESSION_COST), 0).label("meter_spend"),
    )
    .where(MeterSession.user_id == USER_ID, MeterSession.started_at >= START_TIME)
    .group_by("month")
)
TICKET_TOTALS_QUERY = (
    select(
        func.date_trunc("month", Ticket.paid_on.cast(DateTime)).cast(Date).label("month"),
        func.count().label("ticket_count"),
        func.sum(Ticket.amount).label("ticket_spend"),
    )
    .where(Ticket.user_id == USER_ID, Ticket.paid_on >= START_DATE)
    .group_by("month")
)


def get_history(context: Context, profile: Profile, query: HistoryQuery) -> HistoryResponse:
    now, today, time_zone = context.get_time(), context.get_city_date(), context.city.time_zone
    is_premium = profile.is_premium_at(now)
    # Whole days before today, so the range always covers the current month.
    start_date = UNLIMITED_START_DATE if is_premium else today - timedelta(days=FREE_DAY_COUNT)
    parameters = {
        "user_id": profile.id,
        "now": now,
        "start_date": start_date,
        "start_time": datetime.combine(start_date, time.min, time_zone),
        "time_zone": time_zone.key,
    }
    with context.begin() as session:
        page = list_sessions(session, parameters, query)
        return HistoryResponse(
            start_date=None if is_premium else start_date,
            has_older_records=session.execute(HAS_OLDER_RECORDS_QUERY, parameters).scalar_one(),
            months=sum_months(session, parameters, today.replace(day=1)),
            items=page.items,
            next_cursor=page.next_cursor,
        )


def list_sessions(
    session: Session, parameters: Mapping[str, Any], query: HistoryQuery
) -> Page[HistorySession]:
    statement = SESSIONS_QUERY
    if query.cursor is not None:
        last = get_owned_record(session, MeterSession, parameters["user_id"], query.cursor)
        sort_key = tuple_(MeterSession.started_at, MeterSession.id)
        statement = statement.where(sort_key < (last.started_at, last.id))
    rows = session.execute(statement, {**parameters, "row_count": query.limit + 1})
    items = [HistorySession.model_validate(row._asdict()) for row in rows]
    return build_page(items, query.limit, lambda item: item.id)


def sum_months(
    session: Session, parameters: Mapping[str, Any], current_month: date
) -> list[HistoryMonth]:
    totals_by_month: defaultdict[date, dict[str, object]] = defaultdict(dict)
    for statement in (SESSION_TOTALS_QUERY, TICKET_TOTALS_QUERY):
        for row in session.execute(statement, parameters):
            totals_by_month[row.month].update(row._asdict())
    first_month = min([current_month, *totals_by_month])
    return [
        HistoryMonth.model_validate({"month": month, **EMPTY_TOTALS, **totals_by_month[month]})
        for month in list_months(first_month, current_month)
    ]


def list_months(first_month: date, last_month: date) -> list[date]:
    first_index, last_index = (12 * day.year + day.month - 1 for day in (first_month, last_month))
    return [date(index // 12, index % 12 + 1, 1) for index in range(first_index, last_index + 1)]
