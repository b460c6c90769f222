from datetime import datetime
from typing import Literal
from uuid import UUID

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


class MeterSessionUpdate(RequestModel):
    expires_at: BoundedInstant
    ended_at: BoundedInstant | None = None
    reminder_lead_min: Literal[5, 10, 15] | None = None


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
    state: SessionState


class MeterSessionPage(PageResponse[MeterSessionResponse]):
    pass
