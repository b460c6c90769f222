"""Row-by-row parsing that tolerates a bad row."""

from collections.abc import Callable, Sequence
from typing import TypeVar

from evenside.ingest.feed import FeedError

RowT = TypeVar("RowT")
ResultT = TypeVar("ResultT")


def parse_rows(rows: Sequence[RowT], parse_row: Callable[[RowT], ResultT]) -> list[ResultT]:
    """Skip each row for which `parse_row` raises ValueError, and fail when it rejects them all."""
    results = []
    for row in rows:
        try:
            results.append(parse_row(row))
        except ValueError:
            continue
    if rows and not results:
        raise FeedError(f"None of the {len(rows)} rows has the expected fields")
    return results
