from datetime import datetime
from uuid import UUID

from pydantic import Field

from evenside.schemas.base import PageResponse, RequestModel, ResponseModel, ZoneId

MAX_LABEL_LENGTH = 30


class FavoriteUpdate(RequestModel):
    label: str = Field(default="", max_length=MAX_LABEL_LENGTH)


class FavoriteCreate(FavoriteUpdate):
    id: UUID
    zone_id: ZoneId


class Favorite(ResponseModel):
    id: UUID
    zone_id: str
    label: str
    zone_name: str
    lat: float
    lng: float
    is_retired: bool
    created_at: datetime


class FavoritePage(PageResponse[Favorite]):
    pass
