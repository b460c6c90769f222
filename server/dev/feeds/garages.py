"""The garage vacancy feed, with generated counts or a replay of a recorded log."""

import json
import math
from datetime import datetime, timedelta
from pathlib import Path

from dev.feeds.adapter import FeedRequest, FeedResponse, FeedSource, Responder, build_json_response
from evenside.ingest.garages.config import Garage, get_garage_config

RECORDED_LOG_PATH = "madison/derived_garage_vacancy_log_2025.jsonl"
FEED_DELAY = timedelta(minutes=3)
AFTERNOON_VACANT_SHARES = (0.14, 0.27, 0.03, 0.21, 0.62, 0.09)
BUSIEST_MINUTE_OF_DAY = 14 * 60


def build_responders(source: FeedSource) -> dict[str, Responder]:
    config = get_garage_config(source.city)

    def respond(request: FeedRequest) -> FeedResponse:
        time = (source.clock() - FEED_DELAY).astimezone(source.city.time_zone)
        if source.snapshot_directory is None:
            counts = generate_counts(config.facilities, time)
        else:
            counts = replay_counts(
                config.facilities, time, source.snapshot_directory / RECORDED_LOG_PATH
            )
        modified = f"{time:%B} {time.day}, {time.year} – {time.hour % 12 or 12}:{time:%M}"
        period = "am" if time.hour < 12 else "pm"
        return build_json_response({"modified": modified + period, "vacancies": counts})

    return {config.url: respond}


def generate_counts(garages: list[Garage], time: datetime) -> dict[str, int]:
    occupancy = 0.7 + 0.3 * math.cos(
        2 * math.pi * (get_minute_of_day(time) - BUSIEST_MINUTE_OF_DAY) / (24 * 60)
    )
    return {
        garage.id: round(garage.capacity * (1 - (1 - vacant_share) * occupancy))
        for garage, vacant_share in zip(garages, AFTERNOON_VACANT_SHARES, strict=True)
    }


def replay_counts(garages: list[Garage], time: datetime, log_path: Path) -> dict[str, int]:
    """Return each garage's recorded count from the time of day nearest to `time`."""
    entries = [json.loads(line) for line in log_path.read_text().splitlines()]
    entries.sort(
        key=lambda entry: abs(
            get_minute_of_day(datetime.fromisoformat(entry["timestamp"])) - get_minute_of_day(time)
        ),
        reverse=True,
    )
    counts_by_name = {entry["garage_name"]: entry["vacant_stalls"] for entry in entries}
    return {garage.id: int(counts_by_name[garage.name]) for garage in garages}


def get_minute_of_day(time: datetime) -> int:
    return time.hour * 60 + time.minute
