from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from evenside.rules.schedule import Parity
from evenside.schemas.base import Latitude, Longitude, PageResponse, RequestModel, ResponseModel

PlaceKind = Literal["home", "work"]
CollectionStatus = Literal["listed", "not_listed", "not_loaded"]


class PlaceUpdate(RequestModel):
    kind: PlaceKind
    label: str = Field(min_length=1, max_length=100)
    lat: Latitude
    lng: Longitude


class PlaceCreate(PlaceUpdate):
    id: UUID


class PlaceAreas(ResponseModel):
    house_number: int | None = Field(description="Of the label's address, or the nearest one.")
    street_name: str | None
    side: Parity | None = Field(description="The side of the street that the place is on.")
    is_alt_side_exempt: bool
    collection_status: CollectionStatus
    codes: list[str] = Field(description="The values of `area` for GET /schedules.")


class Place(ResponseModel):
    id: UUID
    kind: PlaceKind
    label: str
    lat: float
    lng: float
    created_at: datetime
    zone_ids: list[str] = Field(description="The block's curbs, the place's own side first.")
    areas: PlaceAreas


class PlacePage(PageResponse[Place]):
    pass
