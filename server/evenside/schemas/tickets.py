from datetime import date
from typing import Literal
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field, ValidationInfo, field_validator

from evenside.models.ticket import TicketStatus
from evenside.schemas.base import BoundedDate, Money, PageResponse, RequestModel, ResponseModel

PhotoSize = Literal["full", "thumbnail"]


class TicketUpdate(RequestModel):
    vehicle_id: UUID | None = None
    number: str = Field(min_length=1, max_length=30)
    issued_on: BoundedDate
    location: str = Field(min_length=1, max_length=100)
    amount: Money = Field(gt=0)
    due_on: BoundedDate
    status: TicketStatus = "unpaid"
    paid_on: BoundedDate | None = None
    notes: str = Field(default="", max_length=500)

    @field_validator("due_on")
    @classmethod
    def reject_due_on_before_issued_on(cls, due_on: date, info: ValidationInfo) -> date:
        if due_on < info.data.get("issued_on", due_on):
            raise ValueError("The due date can’t be before the issue date.")
        return due_on


class TicketCreate(TicketUpdate):
    id: UUID


class PhotoCreate(RequestModel):
    id: UUID
    file: UploadFile


class PhotoQuery(RequestModel):
    size: PhotoSize = "full"


class PhotoResponse(ResponseModel):
    id: UUID
    url: str


class TicketResponse(ResponseModel):
    id: UUID
    vehicle_id: UUID | None
    number: str
    issued_on: date
    location: str
    amount: Money
    due_on: date
    status: TicketStatus
    paid_on: date | None
    notes: str
    photos: list[PhotoResponse]


class TicketPage(PageResponse[TicketResponse]):
    pass
