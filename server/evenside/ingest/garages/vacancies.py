"""Parses the city's garage vacancy feed."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from evenside.clients.http import FeedError

MAX_CLOCK_SKEW = timedelta(minutes=5)


@dataclass(frozen=True)
class Vacancies:
    counted_at: datetime
    counts_by_id: dict[str, int]
    invalid_count: int


def parse_vacancies(body: object, time_zone: ZoneInfo, now: datetime) -> Vacancies:
    match body:
        case {"modified": str(modified), "vacancies": dict(values_by_id)}:
            counts_by_id = {
                facility_id: int(value)
                for facility_id, value in values_by_id.items()
                if re.fullmatch(r"[0-9]{1,5}", str(value))
            }
            invalid_count = len(values_by_id) - len(counts_by_id)
            return Vacancies(parse_modified(modified, time_zone, now), counts_by_id, invalid_count)
    raise FeedError("The body must have a string `modified` and an object `vacancies`")


def parse_modified(modified: str, time_zone: ZoneInfo, now: datetime) -> datetime:
    """Parse a local time such as "July 12, 2026 – 10:05am"."""
    text = re.sub(r"[\s,–-]+", " ", modified).strip()
    try:
        local_time = datetime.strptime(text, "%B %d %Y %I:%M%p").replace(tzinfo=time_zone)
    except ValueError as error:
        raise FeedError(f"modified={modified!r} is not a known date format") from error
    # The hour that repeats when daylight saving time ends has two readings.
    instants = [local_time.replace(fold=fold).astimezone(UTC) for fold in (0, 1)]
    past_instants = [instant for instant in instants if instant <= now + MAX_CLOCK_SKEW]
    if not past_instants:
        raise FeedError(f"modified={modified!r} is later than now={now.isoformat()}")
    return min(max(past_instants), now)
