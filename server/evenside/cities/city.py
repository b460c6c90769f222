"""The schema of a city file."""

import tomllib
from datetime import UTC, date, datetime, time
from decimal import Decimal
from pathlib import Path
from typing import TypeVar
from zoneinfo import ZoneInfo

from pydantic import BaseModel, ConfigDict

from evenside.rules.holidays import Holiday
from evenside.rules.schedule import Period, Season

SectionT = TypeVar("SectionT", bound=BaseModel)


class Coordinate(BaseModel):
    lat: float
    lng: float


class TicketPolicy(BaseModel):
    due_days: int
    payment_url: str


class AlternateSidePolicy(BaseModel):
    season: Season
    period: Period
    fine: Decimal
    snow_emergency_fine: Decimal
    snow_emergency_hours: int
    url: str


class City(BaseModel):
    model_config = ConfigDict(extra="allow")

    name: str
    state: str
    time_zone: ZoneInfo
    center: Coordinate
    max_parking_hours: int
    parking_holidays: tuple[Holiday, ...]
    alternate_side: AlternateSidePolicy
    tickets: TicketPolicy
    # By feed name, the page that the app links to where the feed's own URL returns raw data.
    source_pages: dict[str, str] = {}

    @property
    def government_name(self) -> str:
        return f"City of {self.name}"

    def convert_to_utc(self, day: date, local_time: time = time.min) -> datetime:
        """Return the instant of `local_time`, by default midnight, on `day` in the city."""
        return datetime.combine(day, local_time, self.time_zone).astimezone(UTC)

    def parse_section(self, name: str, model: type[SectionT]) -> SectionT:
        """Validate a table of the city file whose schema belongs to one feed module."""
        return model.model_validate(getattr(self, name))


def load_city(slug: str) -> City:
    with (Path(__file__).parent / f"{slug}.toml").open("rb") as city_file:
        return City.model_validate(tomllib.load(city_file))
