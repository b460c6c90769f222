"""Rate limits on reports."""

import math
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from evenside.errors import RateLimitError
from evenside.models.report import Report

ZONE_INTERVAL = timedelta(minutes=10)
DAILY_WINDOW = timedelta(hours=24)
MAX_DAILY_REPORT_COUNT = 30

RECENT_REPORTS_QUERY = (
    select(Report.zone_id, Report.created_at)
    .where(Report.user_id == bindparam("user_id"), Report.created_at > bindparam("start_time"))
    .order_by(Report.created_at.desc())
)


def enforce_report_limits(
    session: Session, user_id: UUID, zone_id: str | None, now: datetime
) -> None:
    """Raise RateLimitError for the limit that lasts longest. The caller holds the user's lock.

    Limits use `created_at`, because a client could backdate `observed_at` to evade them.
    """
    parameters = {"user_id": user_id, "start_time": now - DAILY_WINDOW}
    reports = session.execute(RECENT_REPORTS_QUERY, parameters).all()
    limits = [
        (report.created_at + ZONE_INTERVAL, "You just reported here")
        for report in reports
        if report.zone_id == zone_id
    ]
    if len(reports) >= MAX_DAILY_REPORT_COUNT:
        limits.append(
            (
                reports[MAX_DAILY_REPORT_COUNT - 1].created_at + DAILY_WINDOW,
                f"You’ve sent {MAX_DAILY_REPORT_COUNT} reports in the last 24 hours",
            )
        )
    retry_at, reason = max(limits, default=(now, ""))
    if retry_at > now:
        retry_seconds = math.ceil((retry_at - now).total_seconds())
        raise RateLimitError(
            f"{reason} — try again in {format_delay(retry_seconds)}.", retry_seconds=retry_seconds
        )


def format_delay(seconds: int) -> str:
    hours, minutes = divmod(math.ceil(seconds / 60), 60)
    return " ".join(f"{count} {unit}" for count, unit in ((hours, "hr"), (minutes, "min")) if count)
