"""The schema of a city file."""

import tomllib
from pathlib import Path
from typing import TypeVar
from zoneinfo import ZoneInfo

from pydantic import BaseModel, ConfigDict

SectionT = TypeVar("SectionT", bound=BaseModel)


class Coordinate(BaseModel):
    lat: float
    lng: float


class City(BaseModel):
    model_config = ConfigDict(extra="allow")

    name: str
    state: str
    time_zone: ZoneInfo
    center: Coordinate

    def parse_section(self, name: str, model: type[SectionT]) -> SectionT:
        """Validate a table of the city file whose schema belongs to one feed module."""
        return model.model_validate(getattr(self, name))


def load_city(slug: str) -> City:
    with (Path(__file__).parent / f"{slug}.toml").open("rb") as city_file:
        return City.model_validate(tomllib.load(city_file))
