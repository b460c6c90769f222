"""Stand-ins for the weather alert and city news feeds, with times relative to the clock."""

import gzip
import json
import re
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any

from dev.feeds.adapter import FeedRequest, FeedResponse, FeedSource, Responder, build_json_response
from dev.feeds.alert_formats import (
    build_news_article,
    build_weather_document,
    build_weather_feature,
)
from evenside.ingest.alerts.config import get_notice_config, get_weather_config

RECORDED_WEATHER_PATH = "nws/alerts_active_national_relative_times.json.gz"
RECORDED_NEWS_PATH = "madison/city_news_list_closures_2026-11-26.html"

ADVISORY_DESCRIPTION = """* WHAT...3 to 5 inches of snow, with the heaviest
bands after dark.

* WHERE...Dane County.

* IMPACTS...Plan on slippery roads. The morning commute
could be slow."""
STATEMENT_DESCRIPTION = """Patchy fog near the lakes is cutting visibility to
half a mile in places.

HAZARD...Patchy fog and slick spots on bridges."""
# Title, excerpt and age in hours. The last post concerns no topic of the app.
SAMPLE_POSTS = (
    (
        "W Dayton Street Closed at Bassett Street",
        "Eastbound lanes are closed for water main work. Parking on the block is tow-away.",
        20,
    ),
    (
        "Holiday Tree Collection Has Started",
        "Put trees on the terrace, not in the street, with stands and lights removed.",
        50,
    ),
    ("Library Announces Winter Reading Series", "Six authors will visit the branches.", 60),
)


def build_responders(source: FeedSource) -> dict[str, Responder]:
    directory = source.snapshot_directory

    def respond_with_weather(request: FeedRequest) -> FeedResponse:
        now = source.clock()
        if directory is None:
            return build_json_response(build_sample_weather(floor_time(now, hour_count=6)))
        zones = set(request.parameters["zone"].split(","))
        features = [
            feature
            for feature in read_recorded_weather(directory, floor_time(now, 1))["features"]
            if zones.intersection(feature["properties"]["geocode"].get("UGC", []))
        ]
        return build_json_response(build_weather_document(features))

    def respond_with_news(request: FeedRequest) -> FeedResponse:
        time = floor_time(source.clock(), hour_count=6)
        html = build_sample_news(time) if directory is None else read_recorded_news(directory, time)
        return FeedResponse(html, content_type="text/html")

    return {
        get_weather_config(source.city).url: respond_with_weather,
        get_notice_config(source.city).url: respond_with_news,
    }


def floor_time(time: datetime, hour_count: int) -> datetime:
    """Consecutive polls must return equal times, or each would look like an update."""
    return time.replace(hour=time.hour - time.hour % hour_count, minute=0, second=0, microsecond=0)


def build_sample_weather(time: datetime) -> dict[str, Any]:
    advisory = build_weather_feature(
        "sample-advisory",
        sent=time,
        ends=time + timedelta(hours=24),
        event="Winter Weather Advisory",
        description=ADVISORY_DESCRIPTION,
        instruction="Slow down and leave extra room. Call 511 for the\nlatest road conditions.",
    )
    statement = build_weather_feature(
        "sample-statement",
        sent=time - timedelta(hours=2),
        ends=time + timedelta(hours=9),
        event="Special Weather Statement",
        severity="Minor",
        description=STATEMENT_DESCRIPTION,
    )
    return build_weather_document([advisory, statement])


def build_sample_news(time: datetime) -> str:
    return "".join(
        build_news_article(title, excerpt, time - timedelta(hours=age_hours))
        for title, excerpt, age_hours in SAMPLE_POSTS
    )


def read_recorded_weather(directory: Path, time: datetime) -> Any:
    """The recording has placeholders such as "date:now -44 seconds" in place of timestamps."""
    text = gzip.decompress((directory / RECORDED_WEATHER_PATH).read_bytes()).decode()
    return json.loads(
        re.sub(
            r"date:now ([+-]\d+) seconds",
            lambda match: (time + timedelta(seconds=int(match[1]))).isoformat(),
            text,
        )
    )


def read_recorded_news(directory: Path, time: datetime) -> str:
    """Shift the posts so that the newest was posted at `time`; as recorded, all have expired."""
    html = (directory / RECORDED_NEWS_PATH).read_text(encoding="utf-8")
    timestamp_pattern = re.compile(r'(?<=datetime=")[^"]+')
    offset = time - max(map(datetime.fromisoformat, timestamp_pattern.findall(html)))
    return timestamp_pattern.sub(
        lambda match: (datetime.fromisoformat(match[0]) + offset).isoformat(), html
    )
