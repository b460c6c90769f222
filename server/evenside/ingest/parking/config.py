"""The [parking] table of a city file."""

import re

from pydantic import BaseModel

from evenside.cities.city import City
from evenside.clients.arcgis import ArcGisLayer
from evenside.rules.schedule import Season


class CenterlineLayer(ArcGisLayer):
    public_street_classes: set[str]
    excluded_name_pattern: re.Pattern[str]
    null_address: int


class SweepingLayer(ArcGisLayer):
    seasons: dict[str, Season]


class MeterLayer(ArcGisLayer):
    default_hours: str
    default_time_limit_min: int
    extent: tuple[float, float, float, float]


class KmlDocument(BaseModel):
    title: str
    url: str


class ParkingConfig(BaseModel):
    publisher: str
    football_season: Season
    centerlines: CenterlineLayer
    restrictions: ArcGisLayer
    sweeping: SweepingLayer
    meters: MeterLayer
    accessible_spaces: ArcGisLayer
    snow_emergency_zone: KmlDocument


def get_parking_config(city: City) -> ParkingConfig:
    return city.parse_section("parking", ParkingConfig)
