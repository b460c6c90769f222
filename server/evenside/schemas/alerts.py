from datetime import datetime
from uuid import UUID

from pydantic import Field

from evenside.models.alert import AlertSource, Severity
from evenside.schemas.base import ResponseModel


class AlertResponse(ResponseModel):
    id: UUID
    source: AlertSource
    severity: Severity
    is_snow_emergency: bool
    title: str
    summary: str
    body: str = Field(description="Plain text, with a blank line between paragraphs.")
    instruction: str | None
    publisher: str
    url: str | None
    area_rings: list[list[list[float]]] | None = Field(
        description="The outer [lng, lat] ring of each polygon, or null for the whole city."
    )
    issued_at: datetime
    effective: datetime
    expires: datetime


class AlertCheckTimes(ResponseModel):
    """The last successful fetch of each source, or null before the first."""

    weather: datetime | None
    city: datetime | None


class AlertList(ResponseModel):
    items: list[AlertResponse]
    checked_at: AlertCheckTimes
