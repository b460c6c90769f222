import datetime as dt
from typing import Literal

from pydantic import Field

from evenside.schemas.base import RequestModel, ResponseModel
from evenside.schemas.places import StreetSide

ScheduleKind = Literal["sweeping", "alt_side", "garbage", "recycling"]


class ScheduleQuery(RequestModel):
    area: str = Field(
        default="citywide",
        min_length=1,
        max_length=300,
        description=(
            "Comma-separated area codes: a zone id (sweeping), a collection area such as `monA`,"
            " and `citywide` or `exempt` (alternate side). An unknown code has no schedules."
        ),
    )

    def list_area_codes(self) -> list[str]:
        return list(dict.fromkeys(code.strip() for code in self.area.split(",")))


class ScheduleHolidayMove(ResponseModel):
    holiday: str
    from_date: dt.date
    is_confirmed: bool


class ScheduleOccurrence(ResponseModel):
    date: dt.date
    starts_at: dt.datetime = Field(description="For a pickup, when the carts must be out.")
    ends_at: dt.datetime
    parking_side: StreetSide | None = Field(description="alt_side: the side to park on.")
    is_snow_emergency: bool
    holiday_move: ScheduleHolidayMove | None


class Schedule(ResponseModel):
    id: str
    kind: ScheduleKind
    area_code: str
    area_name: str | None = Field(description="sweeping: the name of the curb.")
    side: StreetSide | None = Field(description="sweeping: the side that is swept.")
    rule: str
    dates: list[dt.date]
    occurrences: list[ScheduleOccurrence]
    holidays_published_through: dt.date | None = Field(
        description="garbage and recycling: later dates do not include holiday moves."
    )
    source_updated_at: dt.datetime | None


class ScheduleList(ResponseModel):
    items: list[Schedule]
    last_date: dt.date = Field(description="The last date that the schedules cover.")
