"""Publishes severe alerts through the real parsers, for browser tests and the preview."""

from datetime import timedelta
from uuid import uuid4

from flask import Blueprint

from dev.feeds.alert_formats import (
    build_news_article,
    build_weather_document,
    build_weather_feature,
)
from evenside.context import get_context
from evenside.ingest.alerts.notices import publish_notices
from evenside.ingest.alerts.weather import publish_weather_alerts
from evenside.services.push_deliveries import dispatch_due_deliveries
from evenside.services.snow_emergencies import end_snow_emergencies
from evenside.services.snow_emergency_alerts import end_snow_emergency_alerts

blueprint = Blueprint("dev_alerts", __name__, url_prefix="/dev/alerts")

# Under a name of their own, these alerts survive the next poll of the sample feed.
WEATHER_FEED_NAME = "dev-weather-alerts"
NOTICE_FEED_NAME = "dev-city-notices"

WARNING_AREA = [[-89.45, 43.03], [-89.3, 43.03], [-89.3, 43.13], [-89.45, 43.13], [-89.45, 43.03]]
WARNING_DESCRIPTION = """A dangerous snow squall is moving east across Madison
at 40 mph.

HAZARD...Whiteout conditions and wind gusts up to 50 mph.

IMPACT...Travel will become dangerous within minutes."""


@blueprint.post("/severe-weather")
def publish_severe_weather() -> dict[str, str]:
    context = get_context()
    now = context.get_time()
    feature = build_weather_feature(
        str(uuid4()),
        sent=now,
        ends=now + timedelta(hours=1),
        geometry={"type": "Polygon", "coordinates": [WARNING_AREA]},
        event="Snow Squall Warning",
        severity="Severe",
        urgency="Immediate",
        description=WARNING_DESCRIPTION,
        instruction="Delay travel. If you are driving, slow down and turn on\nyour headlights.",
    )
    publish_weather_alerts(context, WEATHER_FEED_NAME, build_weather_document([feature]))
    dispatch_due_deliveries(context)
    return {}


@blueprint.post("/snow-emergency")
def publish_snow_emergency() -> dict[str, str]:
    context = get_context()
    now = context.get_time()
    article = build_news_article(
        f"{context.city.name} Declares a Snow Emergency",
        "Crews will plow every street tonight. Park off the street if you can.",
        now,
    )
    # The post's URL identifies the emergency, so a repeated request needs a new one.
    html = article.replace("/news/", f"/news/{now:%Y-%m-%d-%H%M%S}/")
    publish_notices(context, NOTICE_FEED_NAME, html)
    dispatch_due_deliveries(context)
    return {}


@blueprint.post("/all-clear")
def end_severe_alerts() -> dict[str, str]:
    context = get_context()
    publish_weather_alerts(context, WEATHER_FEED_NAME, build_weather_document([]))
    with context.begin() as session:
        end_snow_emergencies(session, context.get_time())
        end_snow_emergency_alerts(context, session)
    return {}
