import datetime as dt
from typing import Literal

from pydantic import ConfigDict, Field, computed_field

from evenside.rules.schedule import Parity
from evenside.schemas.base import RequestModel, ResponseModel

CITYWIDE_AREA = "citywide"
EXEMPT_AREA = "exempt"

ScheduleKind = Literal["sweeping", "alt_side", "garbage", "recycling"]

# Most fields apply to one kind only and default to null. Responses always include them.
ALL_FIELDS_REQUIRED = ConfigDict(
    json_schema_mode_override="serialization", json_schema_serialization_defaults_required=True
)


class ScheduleQuery(RequestModel):
    area: str = Field(
        default=CITYWIDE_AREA,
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
    is_confirmed: bool = Field(description="False if derived from the city's standing rule.")


class ScheduleOccurrence(ResponseModel):
    model_config = ALL_FIELDS_REQUIRED

    date: dt.date
    starts_at: dt.datetime = Field(description="For a pickup, when the carts must be out.")
    ends_at: dt.datetime
    parking_side: Parity | None = Field(default=None, description="alt_side: the side to park on.")
    is_snow_emergency: bool = False
    holiday_move: ScheduleHolidayMove | None = None


class Schedule(ResponseModel):
    model_config = ALL_FIELDS_REQUIRED

    id: str
    kind: ScheduleKind
    area_code: str
    area_name: str | None = Field(default=None, description="sweeping: the name of the curb.")
    side: Parity | None = Field(default=None, description="sweeping: the side that is swept.")
    rule: str
    occurrences: list[ScheduleOccurrence]
    holidays_published_through: dt.date | None = Field(
        default=None, description="garbage and recycling: later dates lack holiday moves."
    )
    source_updated_at: dt.datetime | None = None

    @computed_field  # type: ignore[prop-decorator]  # mypy rejects any decorator above @property
    @property
    def dates(self) -> list[dt.date]:
        return sorted({occurrence.date for occurrence in self.occurrences})


class ScheduleList(ResponseModel):
    items: list[Schedule]
    last_date: dt.date = Field(description="The last date that the schedules cover.")
