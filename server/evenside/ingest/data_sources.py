"""The feeds as the app credits them."""

from evenside.context import Context
from evenside.ingest.registry import list_feeds
from evenside.schemas.city import DataSource
from evenside.services.feed_statuses import load_success_times


def list_data_sources(context: Context) -> list[DataSource]:
    with context.begin() as session:
        success_times = load_success_times(session)
    return [
        DataSource(
            name=feed.name,
            title=feed.title,
            publisher=feed.publisher,
            url=context.city.source_pages.get(feed.name, feed.url),
            last_success_at=success_times.get(feed.name),
        )
        for feed in list_feeds(context.city)
    ]
