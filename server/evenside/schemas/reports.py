from datetime import datetime
from uuid import UUID

from pydantic import Field

from evenside.models.report import ReportStatus
from evenside.schemas.base import (
    BoundedInstant,
    Latitude,
    Longitude,
    RequestModel,
    ResponseModel,
    ZoneId,
)

MAX_NOTE_LENGTH = 140


class ReportCreate(RequestModel):
    id: UUID
    lat: Latitude
    lng: Longitude
    status: ReportStatus
    zone_id: ZoneId | None = None
    note: str | None = Field(default=None, max_length=MAX_NOTE_LENGTH)
    observed_at: BoundedInstant | None = None


class PublicReport(ResponseModel):
    """A report without its author. `lat` and `lng` are snapped to its zone or to a grid."""

    id: UUID
    zone_id: str | None
    lat: float
    lng: float
    status: ReportStatus
    note: str
    observed_at: datetime


class PublicReportList(ResponseModel):
    items: list[PublicReport]


class ZoneReport(PublicReport):
    is_own: bool
    is_flagged: bool


class ZoneReportList(ResponseModel):
    items: list[ZoneReport]


class ReportEvent(ResponseModel):
    """`report` is null when the report was hidden."""

    id: UUID
    zone_id: str | None
    report: PublicReport | None
