"""Runs feeds, isolating their failures and recording their freshness."""

import logging
from collections.abc import Callable, Sequence

from evenside.clients.http import FeedError
from evenside.context import Context
from evenside.ingest.feed import Feed, FeedSummary
from evenside.models.feed_status import FeedStatus

logger = logging.getLogger(__name__)

LineWriter = Callable[[str], None]


def run_ingest(
    context: Context, feeds: Sequence[Feed], write_line: LineWriter = logger.info
) -> list[Feed]:
    """Load `feeds`, run the rebuild steps of those that loaded, and return those that failed.

    A success is recorded only after the feed's rebuild steps, so a feed whose process dies during
    one is still due at the next start.
    """
    summaries = {
        feed: summary for feed in feeds if (summary := load_feed(context, feed, write_line))
    }
    failed_feeds = {feed for feed in feeds if feed not in summaries}
    for step in dict.fromkeys(step for feed in summaries for step in feed.rebuild_steps):
        try:
            write_line(step(context))
        except Exception as error:
            logger.exception("Rebuild step %s raised an unexpected error", step)
            for feed in summaries:
                if step in feed.rebuild_steps:
                    failed_feeds.add(feed)
                    record_failure(
                        context, feed, f"rebuild raised {type(error).__name__}", write_line
                    )
    for feed, summary in summaries.items():
        if feed not in failed_feeds:
            record_success(context, feed, summary)
    return [feed for feed in feeds if feed in failed_feeds]


def load_feed(context: Context, feed: Feed, write_line: LineWriter) -> FeedSummary | None:
    try:
        summary = feed.load(context)
    except Exception as error:
        if not isinstance(error, FeedError):
            logger.exception("Feed %s raised an unexpected error", feed.name)
        record_failure(context, feed, str(error) or type(error).__name__, write_line)
        return None
    write_line(f"{feed.name}: {summary.read_count:,} read, {summary.skipped_count:,} skipped")
    return summary


def record_failure(context: Context, feed: Feed, error: str, write_line: LineWriter) -> None:
    with context.begin() as session:
        session.merge(
            FeedStatus(name=feed.name, last_attempt_at=context.get_time(), last_error=error)
        )
    write_line(f"{feed.name}: failed, previous data kept: {error}")


def record_success(context: Context, feed: Feed, summary: FeedSummary) -> None:
    now = context.get_time()
    status = FeedStatus(
        name=feed.name,
        last_attempt_at=now,
        last_success_at=now,
        last_error=None,
        row_count=summary.read_count,
    )
    with context.begin() as session:
        session.merge(status)
