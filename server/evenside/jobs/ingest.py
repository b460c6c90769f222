"""Jobs that load the feeds which are due."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import partial

from evenside.cities.city import City
from evenside.context import Context
from evenside.ingest.feed import Feed
from evenside.ingest.registry import list_feeds
from evenside.ingest.runner import run_ingest
from evenside.jobs.job import Job
from evenside.models.feed_status import FeedStatus
from evenside.services.feed_statuses import load_feed_statuses

CHECK_INTERVAL = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=30)


def list_ingest_jobs(city: City) -> list[Job]:
    """Return one job per feed interval, so that a slow daily layer never delays an alert."""
    feeds_by_interval: dict[timedelta, list[Feed]] = {}
    for feed in list_feeds(city):
        feeds_by_interval.setdefault(feed.interval, []).append(feed)
    return [
        Job(
            f"ingest-{interval.total_seconds():.0f}s", CHECK_INTERVAL, partial(run_due_feeds, feeds)
        )
        for interval, feeds in feeds_by_interval.items()
    ]


def run_due_feeds(feeds: Sequence[Feed], context: Context) -> None:
    statuses = load_feed_statuses(context)
    now = context.get_time()
    run_ingest(context, [feed for feed in feeds if is_feed_due(feed, statuses.get(feed.name), now)])


def is_feed_due(feed: Feed, status: FeedStatus | None, now: datetime) -> bool:
    if status is None:
        return True
    delay = min(feed.interval, MAX_RETRY_DELAY) if status.last_error else feed.interval
    return now >= status.last_attempt_at + delay
