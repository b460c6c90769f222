from datetime import date, datetime

from pydantic import Field

from evenside.rules.schedule import Parity
from evenside.schemas.base import Money, ResponseModel


class CityCenter(ResponseModel):
    lat: float
    lng: float


class AlternateSideNight(ResponseModel):
    date: date
    side: Parity = Field(description="The side to park on.")
    starts_at: datetime
    ends_at: datetime
    is_snow_emergency: bool


class AlternateSide(ResponseModel):
    season_text: str
    hours_text: str
    fine: Money
    snow_emergency_fine: Money
    url: str
    nights: list[AlternateSideNight] = Field(description="The enforced nights, from today's date.")


class CityTickets(ResponseModel):
    due_days: int
    payment_url: str


class DataSource(ResponseModel):
    name: str
    title: str
    publisher: str
    url: str
    last_success_at: datetime | None


class CityResponse(ResponseModel):
    name: str
    state: str
    time_zone: str
    center: CityCenter
    tiles: list[str] = Field(description='The tiles that hold zones, as "14/x/y".')
    tile_overhangs: dict[str, int] = Field(
        description="By tile, the meters by which its zones reach past its edges."
    )
    data_version: str = Field(description="Changes when any zone changes.")
    data_updated_at: datetime | None = Field(
        description="The oldest last successful fetch among the parking feeds that have loaded."
    )
    max_parking_hours: int
    alternate_side: AlternateSide
    tickets: CityTickets
    is_sample_data: bool
    sources: list[DataSource]
