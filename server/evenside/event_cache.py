"""A per-process cache of public data, invalidated by live events."""

import threading
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, TypeVar
from weakref import WeakValueDictionary

from evenside.clock import Clock

ValueT = TypeVar("ValueT")

MAX_ENTRIES_PER_EVENT = 5000


@dataclass(frozen=True)
class CacheEntry:
    value: Any
    built_at: datetime
    expires_at: datetime


class EventCache:
    def __init__(self) -> None:
        self._entries_by_event: dict[str, dict[Hashable, CacheEntry]] = {}
        self._build_locks: WeakValueDictionary[Hashable, threading.Lock] = WeakValueDictionary()

    def find(self, key: Hashable, now: datetime) -> CacheEntry | None:
        for entries in list(self._entries_by_event.values()):
            entry = entries.get(key)
            if entry is not None and entry.built_at <= now < entry.expires_at:
                return entry
        return None

    def get_or_build(
        self,
        event_name: str,
        key: Hashable,
        build: Callable[[], ValueT],
        clock: Clock,
        max_age: timedelta,
    ) -> ValueT:
        entry = self.find(key, clock())
        if entry is None:
            # Every phone refetches after an event, and all but the first wait for one build.
            with self._build_locks.setdefault(key, threading.Lock()):
                now = clock()
                entry = self.find(key, now) or self._build(event_name, key, build, now, max_age)
        value: ValueT = entry.value
        return value

    def invalidate(self, event_name: str) -> None:
        self._entries_by_event.pop(event_name, None)

    def clear(self) -> None:
        self._entries_by_event.clear()

    def _build(
        self,
        event_name: str,
        key: Hashable,
        build: Callable[[], object],
        now: datetime,
        max_age: timedelta,
    ) -> CacheEntry:
        # An invalidation during build() detaches this dictionary, so a stale value is not kept.
        entries = self._entries_by_event.setdefault(event_name, {})
        entry = CacheEntry(build(), now, now + max_age)
        if len(entries) >= MAX_ENTRIES_PER_EVENT:
            entries.clear()
        entries[key] = entry
        return entry
