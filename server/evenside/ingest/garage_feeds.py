"""Publishes the city's garages as zones, and their live counts as availability."""

from datetime import timedelta

from evenside import feed_names
from evenside.cities.city import City
from evenside.clients.http import fetch_json
from evenside.context import Context
from evenside.ingest.feed import Feed, FeedSummary, check_row_count
from evenside.ingest.garages.availability import build_availability
from evenside.ingest.garages.config import get_garage_config
from evenside.ingest.garages.features import build_garage_feature
from evenside.ingest.garages.vacancies import parse_vacancies
from evenside.ingest.zone_publisher import publish_zones
from evenside.services.availability import publish_availability_changes


def list_feeds(city: City) -> list[Feed]:
    config = get_garage_config(city)
    return [
        Feed(
            name=feed_names.GARAGES,
            title=config.title,
            publisher=city.government_name,
            url=config.url,
            interval=timedelta(minutes=2),
            load=load_garages,
        )
    ]


def load_garages(context: Context) -> FeedSummary:
    config = get_garage_config(context.city)
    # The zones come from the city file, so they are published even if the feed then fails.
    with context.begin() as session:
        features = map(build_garage_feature, config.facilities)
        publish_zones(session, "garage", features, context.get_time())

    body = fetch_json(context.dependencies.feed_session, config.url)
    now = context.get_time()
    vacancies = parse_vacancies(body, context.city.time_zone, now)
    rows = [
        build_availability(garage, vacancies.counts_by_id[garage.id], vacancies.counted_at)
        for garage in config.facilities
        if garage.id in vacancies.counts_by_id
    ]
    check_row_count(len(rows), len(config.facilities))
    with context.begin() as session:
        changed_zone_ids = []
        for row in rows:
            if session.is_modified(session.merge(row)):
                changed_zone_ids.append(row.zone_id)
        session.flush()
        publish_availability_changes(session, changed_zone_ids, now)
    unknown_count = len(vacancies.counts_by_id) - len(rows)
    return FeedSummary(len(rows), vacancies.invalid_count + unknown_count)
