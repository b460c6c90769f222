from sqlalchemy import select

from evenside.context import Context
from evenside.models.feed_status import FeedStatus


def load_feed_statuses(context: Context) -> dict[str, FeedStatus]:
    with context.begin() as session:
        return {status.name: status for status in session.scalars(select(FeedStatus))}
