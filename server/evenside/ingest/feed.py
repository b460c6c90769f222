"""What the ingest needs to know of a feed."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from evenside.clients.http import FeedError
from evenside.context import Context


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


def check_row_count(row_count: int, expected_row_count: int | None) -> None:
    """Reject a feed that is empty or has under half of `expected_row_count` rows."""
    if row_count == 0:
        raise FeedError("The feed has no usable rows")
    if expected_row_count is not None and row_count * 2 < expected_row_count:
        raise FeedError(
            f"row_count={row_count} is under half of expected_row_count={expected_row_count}"
        )
