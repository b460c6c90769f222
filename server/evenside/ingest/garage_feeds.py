"""Publishes the city's garages as zones, and their live counts as availability."""

from datetime import datetime, timedelta
from decimal import Decimal

from pydantic import BaseModel, PositiveInt

from evenside.cities.city import City
from evenside.clients.http import FeedError, fetch_json
from evenside.context import Context
from evenside.ingest.feed import Feed, FeedSummary
from evenside.ingest.garage_vacancies import parse_vacancies
from evenside.ingest.zone_features import build_garage_feature
from evenside.ingest.zone_publisher import publish_zones
from evenside.models.availability import AvailabilityState, ZoneAvailability
from evenside.services.availability import publish_availability_changes

COUNT_LIFETIME = timedelta(minutes=30)
MIN_OPEN_PERCENT = 5
MIN_LIMITED_PERCENT = 1
GARAGE_NOTES = ["The rate is approximate. Check the sign at the entrance."]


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


class GarageSection(BaseModel):
    title: str
    url: str
    facilities: list[Garage]


def list_feeds(city: City) -> list[Feed]:
    section = city.parse_section("garages", GarageSection)
    return [
        Feed(
            name="garages",
            title=section.title,
            publisher=f"City of {city.name}",
            url=section.url,
            interval=timedelta(minutes=2),
            load=load_garages,
        )
    ]


def load_garages(context: Context) -> FeedSummary:
    section = context.city.parse_section("garages", GarageSection)
    # The zones come from the city file, so they are published even if the feed then fails.
    publish_garage_zones(context, section.facilities)

    body = fetch_json(context.dependencies.feed_session, section.url)
    now = context.get_time()
    vacancies = parse_vacancies(body, context.city.time_zone, now)
    rows = [
        build_availability(garage, vacancies.counts_by_id[garage.id], vacancies.counted_at)
        for garage in section.facilities
        if garage.id in vacancies.counts_by_id
    ]
    if len(rows) * 2 < len(section.facilities):
        raise FeedError(f"The feed has counts for {len(rows)} of {len(section.facilities)} garages")
    with context.begin() as session:
        changed_zone_ids = []
        for row in rows:
            if session.is_modified(session.merge(row)):
                changed_zone_ids.append(row.zone_id)
        session.flush()
        publish_availability_changes(session, changed_zone_ids, now)
    unknown_count = len(vacancies.counts_by_id) - len(rows)
    return FeedSummary(len(rows), vacancies.invalid_count + unknown_count)


def publish_garage_zones(context: Context, garages: list[Garage]) -> None:
    features = [
        build_garage_feature(
            garage.zone_id,
            garage.name,
            garage.address,
            garage.lat,
            garage.lng,
            garage.rate_per_hour,
            GARAGE_NOTES if garage.rate_per_hour else [],
        )
        for garage in garages
    ]
    with context.begin() as session:
        publish_zones(session, "garage", features, context.get_time())


def build_availability(garage: Garage, vacant_count: int, counted_at: datetime) -> ZoneAvailability:
    state, score = classify_vacancy(vacant_count, garage.capacity)
    return ZoneAvailability(
        zone_id=garage.zone_id,
        state=state,
        score=score,
        lat=garage.lat,
        lng=garage.lng,
        computed_at=counted_at,
        expires_at=counted_at + COUNT_LIFETIME,
        garage_name=garage.name,
        vacant_count=vacant_count,
    )


def classify_vacancy(vacant_count: int, capacity: int) -> tuple[AvailabilityState, float]:
    """Return the state, and the score that a report of the same meaning has."""
    if vacant_count * 100 >= capacity * MIN_OPEN_PERCENT:
        return "open", 1.0
    if vacant_count * 100 >= capacity * MIN_LIMITED_PERCENT:
        return "limited", 0.5
    return "full", 0.0
