"""The [weather_alerts] and [city_notices] tables of a city file."""

from pydantic import BaseModel

from evenside.cities.city import City


class WeatherFeedConfig(BaseModel):
    title: str
    url: str
    zones: list[str]


class NoticeFeedConfig(BaseModel):
    title: str
    url: str
    topic_patterns: list[str]


def get_weather_config(city: City) -> WeatherFeedConfig:
    return city.parse_section("weather_alerts", WeatherFeedConfig)


def get_notice_config(city: City) -> NoticeFeedConfig:
    return city.parse_section("city_notices", NoticeFeedConfig)
