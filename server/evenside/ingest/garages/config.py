"""The [garages] table of a city file."""

from decimal import Decimal

from pydantic import BaseModel, PositiveInt

from evenside.cities.city import City


class Garage(BaseModel):
    id: str
    name: str
    address: str
    lat: float
    lng: float
    capacity: PositiveInt
    rate_per_hour: Decimal | None = None

    @property
    def zone_id(self) -> str:
        return f"garage-{self.id}"


class GarageFeedConfig(BaseModel):
    title: str
    url: str
    facilities: list[Garage]


def get_garage_config(city: City) -> GarageFeedConfig:
    return city.parse_section("garages", GarageFeedConfig)
