from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from pydantic import Field

from evenside.models.meter_session import SessionKind, SessionState
from evenside.schemas.base import (
    BoundedInstant,
    Latitude,
    Longitude,
    Money,
    PageResponse,
    RequestModel,
    ResponseModel,
    ZoneId,
)

MAX_DURATION = timedelta(days=14)


class MeterSessionUpdate(RequestModel):
    expires_at: BoundedInstant
    ended_at: BoundedInstant | None = None
    reminder_lead_min: Literal[5, 10, 15] | None = None
    uncharged_minutes: int = Field(
        default=0,
        ge=0,
        le=MAX_DURATION // timedelta(minutes=1),
        description="Minutes that History does not price: free hours, and gaps between payments.",
    )


class MeterSessionCreate(MeterSessionUpdate):
    id: UUID
    kind: SessionKind = "meter"
    vehicle_id: UUID | None = None
    zone_id: ZoneId | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    started_at: BoundedInstant


class MeterSessionResponse(ResponseModel):
    id: UUID
    kind: SessionKind
    vehicle_id: UUID | None
    zone_id: str | None
    zone_name: str | None
    rate_per_hour: Money | None
    lat: float | None
    lng: float | None
    started_at: datetime
    expires_at: datetime
    ended_at: datetime | None
    reminder_lead_min: int | None
    uncharged_minutes: int
    state: SessionState


class MeterSessionPage(PageResponse[MeterSessionResponse]):
    pass
