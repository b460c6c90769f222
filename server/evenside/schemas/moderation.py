from datetime import datetime
from uuid import UUID

from evenside.models.report import ModerationAction, ReportStatus
from evenside.schemas.base import PageQuery, PageResponse, ResponseModel


class ModerationQuery(PageQuery):
    needs_review: bool | None = None


class FlaggedReport(ResponseModel):
    id: UUID
    zone_id: str | None
    zone_name: str | None
    status: ReportStatus
    note: str
    observed_at: datetime
    flag_count: int
    hidden: bool
    needs_review: bool
    moderation_action: ModerationAction | None
    moderated_at: datetime | None
    moderator_name: str | None


class FlaggedReportPage(PageResponse[FlaggedReport]):
    pass
