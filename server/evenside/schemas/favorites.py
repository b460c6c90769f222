from datetime import datetime
from uuid import UUID

from pydantic import Field

from evenside.schemas.base import RequestModel, ResponseModel
from evenside.schemas.reports import MAX_ZONE_ID_LENGTH

MAX_LABEL_LENGTH = 30


class FavoriteUpdate(RequestModel):
    label: str = Field(default="", max_length=MAX_LABEL_LENGTH)


class FavoriteCreate(FavoriteUpdate):
    id: UUID
    zone_id: str = Field(max_length=MAX_ZONE_ID_LENGTH)


class Favorite(ResponseModel):
    id: UUID
    zone_id: str
    label: str
    zone_name: str
    lat: float
    lng: float
    is_retired: bool
    created_at: datetime


class FavoritePage(ResponseModel):
    items: list[Favorite]
    next_cursor: UUID | None
