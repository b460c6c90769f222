"""The EV charging station feed."""

from datetime import timedelta

from sqlalchemy import delete, func, select

from evenside import feed_names
from evenside.cities.city import City
from evenside.clients.http import FeedError, fetch_json
from evenside.context import Context
from evenside.ingest.chargers.config import get_charger_config
from evenside.ingest.chargers.stations import Station, build_charger
from evenside.ingest.feed import Feed, FeedSummary, check_row_count
from evenside.ingest.rows import parse_rows, read_rows
from evenside.models.charger import Charger
from evenside.realtime.events import publish_event


def list_feeds(city: City) -> list[Feed]:
    config = get_charger_config(city)
    return [
        Feed(
            name=feed_names.CHARGERS,
            title=config.title,
            publisher=config.publisher,
            url=config.url,
            interval=timedelta(hours=6),
            load=load_chargers,
        )
    ]


def load_chargers(context: Context) -> FeedSummary:
    rows = fetch_station_rows(context)
    stations = parse_rows(rows, Station.model_validate)
    chargers = {station.id: build_charger(station) for station in stations if station.is_public()}
    with context.begin() as session:
        stored_count = session.execute(select(func.count(Charger.id))).scalar_one()
        check_row_count(len(chargers), stored_count)
        session.execute(delete(Charger))
        session.add_all(chargers.values())
        publish_event(session, "chargers")
    return FeedSummary(len(rows), len(rows) - len(stations))


def fetch_station_rows(context: Context) -> list[object]:
    config = get_charger_config(context.city)
    parameters = {
        "latitude": str(context.city.center.lat),
        "longitude": str(context.city.center.lng),
        "radius": str(config.radius_miles),
        "fuel_type": "ELEC",
        "access": "public",
        "status": "E,T",
        "limit": "all",
    }
    # A header keeps the key out of URLs, which libraries and proxies log.
    headers = {"X-Api-Key": context.settings.afdc_api_key.get_secret_value()}
    document = fetch_json(context.dependencies.feed_session, config.url, parameters, headers)
    rows = read_rows(document, "fuel_stations")
    if len(rows) != document.get("total_results"):
        raise FeedError(f"The response has {len(rows)} stations, which differs from total_results")
    return rows
