"""Row-by-row parsing that tolerates a bad row."""

from collections.abc import Callable, Sequence
from typing import TypeVar

from evenside.clients.http import FeedError

RowT = TypeVar("RowT")
ResultT = TypeVar("ResultT")


def read_rows(document: object, key: str) -> list[object]:
    rows = document.get(key) if isinstance(document, dict) else None
    if not isinstance(rows, list):
        raise FeedError(f"The response has no {key} list")
    return rows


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
