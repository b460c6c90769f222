from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from evenside.context import Context
from evenside.models.feed_status import FeedStatus


def load_feed_statuses(context: Context) -> dict[str, FeedStatus]:
    with context.begin() as session:
        return {status.name: status for status in session.scalars(select(FeedStatus))}


def load_success_times(session: Session) -> dict[str, datetime]:
    """Return the last successful fetch by feed name. A feed that has never loaded is absent."""
    rows = session.execute(select(FeedStatus.name, FeedStatus.last_success_at))
    return {name: last_success_at for name, last_success_at in rows if last_success_at}
