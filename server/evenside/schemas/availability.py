from datetime import datetime

from evenside.models.availability import AvailabilityState
from evenside.schemas.base import ResponseModel


class Availability(ResponseModel):
    state: AvailabilityState
    score: float | None
    computed_at: datetime | None
    vacant_count: int | None


class AvailabilityItem(ResponseModel):
    zone_id: str
    state: AvailabilityState
    score: float | None
    lat: float
    lng: float
    computed_at: datetime
    expires_at: datetime
    garage_name: str | None
    vacant_count: int | None


class AvailabilityList(ResponseModel):
    items: list[AvailabilityItem]


class AvailabilityEvent(AvailabilityList):
    removed_zone_ids: list[str]
