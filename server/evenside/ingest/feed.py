"""What the ingest needs to know of a feed."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from evenside.context import Context


class FeedError(Exception):
    """The feed is unreachable, malformed or incomplete, so its last good data stays."""


@dataclass(frozen=True)
class FeedSummary:
    read_count: int
    skipped_count: int = 0


@dataclass(frozen=True)
class Feed:
    name: str
    title: str
    publisher: str
    url: str
    interval: timedelta
    # Fetches the feed and stores it in one transaction, or raises.
    load: Callable[[Context], FeedSummary]
    # Steps that derive data from the stored rows and return a summary line. A step that several
    # feeds name runs once, after all of them.
    rebuild_steps: tuple[Callable[[Context], str], ...] = ()
