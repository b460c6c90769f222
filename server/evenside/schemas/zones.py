from typing import Literal

from pydantic import Field

from evenside.geometry import TILE_ZOOM, Position
from evenside.models.zone import ZoneKind
from evenside.rules.schedule import Parity
from evenside.schemas.availability import Availability
from evenside.schemas.base import Money, RequestModel, ResponseModel
from evenside.schemas.reports import PublicReport


class ZoneQuery(RequestModel):
    tile: str | None = Field(default=None, pattern=rf"^{TILE_ZOOM}/[0-9]{{1,5}}/[0-9]{{1,5}}$")


class ZonePolygon(ResponseModel):
    type: Literal["Polygon"]
    coordinates: list[list[Position]]


class ZoneProperties(ResponseModel):
    kind: ZoneKind
    name: str
    side: Parity | None
    cross_streets: str = Field(description="For a garage, its address.")
    opposite_zone_id: str | None
    rate_per_hour: Money | None = Field(description="0 is free and null is unknown.")
    time_limit_min: int | None = Field(description="The shortest limit. Null is unlimited.")
    enforcement_hours: str = Field(description="Empty without a meter, limit or permit rule.")
    side_rule: Literal["none", "odd_even"]
    rule_ids: list[str]
    curb_line: list[Position] | None = Field(description="The street lies on its left.")
    notes: list[str]
    may_have_meter: bool
    is_alt_side_exempt: bool


class ZoneFeature(ResponseModel):
    type: Literal["Feature"]
    id: str
    geometry: ZonePolygon
    properties: ZoneProperties


class ZoneCollection(ResponseModel):
    type: Literal["FeatureCollection"]
    features: list[ZoneFeature]


class ZoneDetail(ZoneFeature):
    is_retired: bool = Field(description="The zone left the feed, so its rules are not current.")
    availability: Availability
    reports: list[PublicReport]
