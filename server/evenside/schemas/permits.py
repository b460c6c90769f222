from datetime import date
from uuid import UUID

from pydantic import Field

from evenside.schemas.base import BoundedDate, PageResponse, RequestModel, ResponseModel


class PermitUpdate(RequestModel):
    vehicle_id: UUID
    type: str = Field(min_length=1, max_length=30)
    zone_code: str = Field(min_length=1, max_length=20)
    expires_on: BoundedDate


class PermitCreate(PermitUpdate):
    id: UUID


class PermitResponse(ResponseModel):
    id: UUID
    vehicle_id: UUID
    type: str
    zone_code: str
    expires_on: date


class PermitPage(PageResponse[PermitResponse]):
    pass
