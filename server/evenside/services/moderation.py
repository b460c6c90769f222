"""Flags, the moderator queue and its actions."""

from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.orm import Session, aliased

from evenside.context import Context
from evenside.errors import ConflictError, NotFoundError
from evenside.models.profile import Profile
from evenside.models.report import ModerationAction, Report, ReportFlag
from evenside.models.zone import Zone
from evenside.schemas.moderation import FlaggedReport, FlaggedReportPage, ModerationQuery
from evenside.services.pagination import build_page
from evenside.services.reports import REPORT_NOT_FOUND_MESSAGE, publish_report_change

AUTO_HIDE_FLAG_COUNT = 3

# With joins instead of subqueries, the planner hashes every profile for one page.
ZONE_NAME = select(Zone.name).where(Zone.id == Report.zone_id)
MODERATOR_NAME = select(func.coalesce(Profile.display_name, Profile.auth_subject)).where(
    Profile.id == Report.moderator_id
)
FLAGGED_REPORT_STATEMENT = select(
    Report.__table__, ZONE_NAME.label("zone_name"), MODERATOR_NAME.label("moderator_name")
)


def flag_report(context: Context, user_id: UUID, report_id: UUID) -> None:
    """Record one flag per user. A repeated flag changes nothing, so a replay is safe."""
    with context.begin() as session:
        report = lock_report(session, report_id)
        if report.user_id == user_id:
            raise ConflictError("You can’t flag your own report.", code="own_report")
        if session.get(ReportFlag, (report_id, user_id)):
            return
        now = context.get_time()
        session.add(ReportFlag(report_id=report_id, user_id=user_id, created_at=now))
        report.flag_count += 1
        if report.hidden:
            return
        report.needs_review = True
        report.queued_at = now
        if report.flag_count >= AUTO_HIDE_FLAG_COUNT:
            apply_action(context, session, report, "auto_hidden", moderator_id=None)


def moderate_report(
    context: Context, moderator_id: UUID, report_id: UUID, action: ModerationAction
) -> FlaggedReport:
    with context.begin() as session:
        report = lock_report(session, report_id)
        report.needs_review = False
        if action == "restored":
            report.flag_count = 0
        apply_action(context, session, report, action, moderator_id)
        row = session.execute(FLAGGED_REPORT_STATEMENT.where(Report.id == report_id)).one()
        return FlaggedReport.model_validate(row)


def list_flagged_reports(context: Context, query: ModerationQuery) -> FlaggedReportPage:
    """List the queue, most recent activity first."""
    statement = FLAGGED_REPORT_STATEMENT.where(Report.queued_at.is_not(None))
    if query.needs_review is not None:
        statement = statement.where(Report.needs_review == query.needs_review)
    if query.cursor is not None:
        cursor = aliased(Report)
        cursor_key = select(cursor.queued_at, cursor.id).where(cursor.id == query.cursor)
        statement = statement.where(
            tuple_(Report.queued_at, Report.id) < cursor_key.scalar_subquery()
        )
    statement = statement.order_by(Report.queued_at.desc(), Report.id.desc())
    with context.begin() as session:
        rows = session.execute(statement.limit(query.limit + 1)).all()
    items = [FlaggedReport.model_validate(row._asdict()) for row in rows]
    return FlaggedReportPage.model_validate(build_page(items, query.limit, lambda item: item.id))


def lock_report(session: Session, report_id: UUID) -> Report:
    report = session.get(Report, report_id, with_for_update={"key_share": True})
    if report is None:
        raise NotFoundError(REPORT_NOT_FOUND_MESSAGE)
    return report


def apply_action(
    context: Context,
    session: Session,
    report: Report,
    action: ModerationAction,
    moderator_id: UUID | None,
) -> None:
    report.hidden = action != "restored"
    report.moderation_action = action
    report.moderator_id = moderator_id
    report.moderated_at = report.queued_at = context.get_time()
    publish_report_change(context, session, report)
