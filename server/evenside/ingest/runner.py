"""Runs feeds, isolating their failures and recording their freshness."""

import logging
from collections.abc import Callable, Sequence

from evenside.context import Context
from evenside.ingest.feed import Feed, FeedError
from evenside.models.feed_status import FeedStatus
from evenside.services.feed_statuses import load_feed_statuses

logger = logging.getLogger(__name__)


def run_ingest(
    context: Context, feeds: Sequence[Feed], report: Callable[[str], None] = logger.info
) -> list[Feed]:
    """Load `feeds`, run the rebuild steps of those that loaded, and return those that failed."""
    previous_statuses = load_feed_statuses(context)
    loaded_feeds = [feed for feed in feeds if load_feed(context, feed, report)]
    failed_names = {feed.name for feed in feeds if feed not in loaded_feeds}
    for step in dict.fromkeys(step for feed in loaded_feeds for step in feed.rebuild_steps):
        try:
            report(step(context))
        except Exception as error:
            logger.exception("Rebuild step %s raised an unexpected error", step)
            message = f"rebuild failed: {type(error).__name__}"
            for feed in loaded_feeds:
                if step in feed.rebuild_steps:
                    failed_names.add(feed.name)
                    revoke_success(context, feed, previous_statuses.get(feed.name), message)
                    report(f"{feed.name}: {message}, previous data kept")
    return [feed for feed in feeds if feed.name in failed_names]


def revoke_success(context: Context, feed: Feed, previous: FeedStatus | None, error: str) -> None:
    """Rows that were stored but never published do not make the published data fresh."""
    last_success_at = previous.last_success_at if previous else None
    with context.begin() as session:
        session.merge(FeedStatus(name=feed.name, last_success_at=last_success_at, last_error=error))


def load_feed(context: Context, feed: Feed, report: Callable[[str], None]) -> bool:
    status = FeedStatus(name=feed.name, last_attempt_at=context.get_time(), last_error=None)
    try:
        summary = feed.load(context)
    except Exception as error:
        if not isinstance(error, FeedError):
            logger.exception("Feed %s raised an unexpected error", feed.name)
        status.last_error = str(error) or type(error).__name__
        report(f"{feed.name}: failed, previous data kept: {status.last_error}")
    else:
        status.last_success_at = status.last_attempt_at
        status.row_count = summary.read_count
        report(f"{feed.name}: {summary.read_count:,} read, {summary.skipped_count:,} skipped")
    with context.begin() as session:
        session.merge(status)
    return status.last_error is None
