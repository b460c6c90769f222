"""The availability that a garage's vacancy count implies."""

from datetime import datetime, timedelta

from evenside.ingest.garages.config import Garage
from evenside.models.availability import AvailabilityState, ZoneAvailability

COUNT_LIFETIME = timedelta(minutes=30)
MIN_OPEN_PERCENT = 5
MIN_LIMITED_PERCENT = 1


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
