"""The weather alert and city notice feeds."""

from datetime import timedelta

from evenside import feed_names
from evenside.cities.city import City
from evenside.clients.http import fetch_json, fetch_text
from evenside.context import Context
from evenside.ingest.alerts.config import get_notice_config, get_weather_config
from evenside.ingest.alerts.notices import publish_notices
from evenside.ingest.alerts.weather import PUBLISHER, publish_weather_alerts
from evenside.ingest.feed import Feed, FeedSummary
from evenside.services.feed_statuses import load_success_times


def list_feeds(city: City) -> list[Feed]:
    weather_config = get_weather_config(city)
    notice_config = get_notice_config(city)
    return [
        Feed(
            name=feed_names.WEATHER_ALERTS,
            title=weather_config.title,
            publisher=PUBLISHER,
            url=weather_config.url,
            interval=timedelta(minutes=1),
            load=load_weather_alerts,
        ),
        Feed(
            name=feed_names.CITY_NOTICES,
            title=notice_config.title,
            publisher=city.government_name,
            url=notice_config.url,
            interval=timedelta(minutes=3),
            load=load_notices,
        ),
    ]


def load_weather_alerts(context: Context) -> FeedSummary:
    config = get_weather_config(context.city)
    document = fetch_json(
        context.dependencies.feed_session,
        config.url,
        {"zone": ",".join(config.zones), "status": "actual"},
        {"Accept": "application/geo+json", "User-Agent": build_user_agent(context)},
    )
    return publish_weather_alerts(context, feed_names.WEATHER_ALERTS, document)


def load_notices(context: Context) -> FeedSummary:
    html = fetch_text(
        context.dependencies.feed_session,
        get_notice_config(context.city).url,
        headers={"User-Agent": build_user_agent(context)},
    )
    with context.begin() as session:
        is_first_load = feed_names.CITY_NOTICES not in load_success_times(session)
    return publish_notices(context, feed_names.CITY_NOTICES, html, should_push=not is_first_load)


def build_user_agent(context: Context) -> str:
    return f"Evenside ({context.settings.contact_email})"
