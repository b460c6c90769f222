"""Cursor pagination. A cursor is the id of the previous page's last item."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: UUID | None


def build_page(rows: Sequence[ItemT], limit: int, get_id: Callable[[ItemT], UUID]) -> Page[ItemT]:
    """`rows` holds up to `limit` + 1 rows. The extra one shows that another page follows."""
    items = rows[:limit]
    return Page(items, get_id(items[-1]) if len(rows) > limit else None)
