"""Creates, lists and anonymizes parking reports."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from evenside.context import Context
from evenside.errors import InvalidInputError, NotFoundError
from evenside.models.report import Report, ReportFlag
from evenside.realtime.events import publish_event
from evenside.schemas.reports import (
    PublicReport,
    PublicReportList,
    ReportCreate,
    ReportEvent,
    ZoneReport,
    ZoneReportList,
)
from evenside.services.availability_scores import REPORT_LIFETIME, recompute_zone_availability
from evenside.services.owned_records import lock_user
from evenside.services.report_limits import enforce_report_limits
from evenside.services.report_locations import locate_report

MAX_LISTED_REPORT_COUNT = 200
REPORT_NOT_FOUND_MESSAGE = "That report no longer exists."


def create_report(context: Context, user_id: UUID, body: ReportCreate) -> PublicReport:
    with context.begin() as session:
        lock_user(session, user_id)
        if stored_report := session.get(Report, body.id):
            if stored_report.user_id != user_id:
                raise NotFoundError(REPORT_NOT_FOUND_MESSAGE)
            return build_public_report(stored_report)

        now = context.get_time()
        observed_at = min(body.observed_at or now, now)
        if now - observed_at >= REPORT_LIFETIME:
            raise InvalidInputError(
                "Your report is over an hour old, so it wasn’t posted.", code="report_expired"
            )
        location = locate_report(session, context.city, body)
        enforce_report_limits(session, user_id, location.zone_id, now)
        report = Report(
            id=body.id,
            user_id=user_id,
            zone_id=location.zone_id,
            lat=body.lat,
            lng=body.lng,
            pin_lat=location.pin_lat,
            pin_lng=location.pin_lng,
            status=body.status,
            note=body.note or "",
            observed_at=observed_at.astimezone(now.tzinfo),
            created_at=now,
        )
        session.add(report)
        publish_report_change(context, session, report)
        return build_public_report(report)


def publish_report_change(context: Context, session: Session, report: Report) -> None:
    """Recompute the report's zone and notify phones, after an insert, a hide or a restore."""
    session.flush()
    if report.zone_id is not None:
        recompute_zone_availability(context, session, report.zone_id)
    is_public = not report.hidden and context.get_time() - report.observed_at < REPORT_LIFETIME
    event = ReportEvent(
        id=report.id,
        zone_id=report.zone_id,
        report=build_public_report(report) if is_public else None,
    )
    publish_event(session, "reports", event.model_dump(mode="json"))


def list_recent_reports(context: Context) -> PublicReportList:
    with context.begin() as session:
        reports = select_visible_reports(session, context.get_time())
    return PublicReportList(items=[build_public_report(report) for report in reports])


def list_public_zone_reports(session: Session, zone_id: str, now: datetime) -> list[PublicReport]:
    reports = select_visible_reports(session, now, Report.zone_id == zone_id)
    return [build_public_report(report) for report in reports]


def list_zone_reports(context: Context, zone_id: str, user_id: UUID | None) -> ZoneReportList:
    """Mark the reports that `user_id` wrote or flagged. It is None for a guest."""
    with context.begin() as session:
        reports = select_visible_reports(session, context.get_time(), Report.zone_id == zone_id)
        flagged_ids = session.scalars(
            select(ReportFlag.report_id).where(
                ReportFlag.user_id == user_id,
                ReportFlag.report_id.in_([report.id for report in reports]),
            )
        ).all()
    return ZoneReportList(
        items=[
            ZoneReport(
                **dict(build_public_report(report)),
                is_own=user_id is not None and report.user_id == user_id,
                is_flagged=report.id in flagged_ids,
            )
            for report in reports
        ]
    )


def anonymize_user_reports(session: Session, user_id: UUID) -> None:
    """Remove the author, the note and the exact position. Call it before deleting the profile."""
    # Two deletions can update the same reports, as author and as moderator. Locking them in one
    # order prevents a deadlock.
    is_affected = (Report.user_id == user_id) | (Report.moderator_id == user_id)
    session.execute(
        select(Report.id).where(is_affected).order_by(Report.id).with_for_update(key_share=True)
    )
    session.execute(
        update(Report)
        .where(Report.user_id == user_id)
        .values(user_id=None, note="", lat=Report.pin_lat, lng=Report.pin_lng)
    )
    publish_event(session, "reports")


def select_visible_reports(
    session: Session, now: datetime, *conditions: ColumnElement[bool]
) -> Sequence[Report]:
    return session.scalars(
        select(Report)
        .where(
            Report.observed_at > now - REPORT_LIFETIME,
            Report.observed_at <= now,
            ~Report.hidden,
            *conditions,
        )
        .order_by(Report.observed_at.desc(), Report.id)
        .limit(MAX_LISTED_REPORT_COUNT)
    ).all()


def build_public_report(report: Report) -> PublicReport:
    return PublicReport(
        id=report.id,
        zone_id=report.zone_id,
        lat=report.pin_lat,
        lng=report.pin_lng,
        status=report.status,
        note=report.note,
        observed_at=report.observed_at,
    )
