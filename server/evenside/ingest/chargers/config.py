"""The [chargers] table of a city file."""

from pydantic import BaseModel

from evenside.cities.city import City


class ChargerFeedConfig(BaseModel):
    title: str
    publisher: str
    url: str
    radius_miles: float


def get_charger_config(city: City) -> ChargerFeedConfig:
    return city.parse_section("chargers", ChargerFeedConfig)
