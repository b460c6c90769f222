from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from evenside.schemas.base import PageResponse, RequestModel, ResponseModel


def convert_to_uppercase(value: object) -> object:
    """Runs before the length check, because upper-casing can lengthen a string ("ß" to "SS")."""
    return value.upper() if isinstance(value, str) else value


Uppercase = BeforeValidator(convert_to_uppercase)


class VehicleUpdate(RequestModel):
    nickname: str = Field(min_length=1, max_length=30)
    plate: Annotated[str, Field(min_length=1, max_length=10), Uppercase]
    plate_state: Annotated[str, Field(pattern=r"^[A-Za-z]{2}$"), Uppercase]
    is_ev: bool = False


class VehicleCreate(VehicleUpdate):
    id: UUID


class VehicleResponse(ResponseModel):
    id: UUID
    nickname: str
    plate: str
    plate_state: str
    is_ev: bool
    created_at: datetime


class VehiclePage(PageResponse[VehicleResponse]):
    pass
