"""A per-process cache of compressed public responses, invalidated by live events."""

import gzip
import hashlib
import threading
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from weakref import WeakValueDictionary

from evenside.clock import Clock

MAX_ENTRIES_PER_EVENT = 5000


@dataclass(frozen=True)
class CachedBody:
    gzip_bytes: bytes
    etag: str
    built_at: datetime
    expires_at: datetime


class ResponseCache:
    """Keys are canonical URLs: a path, and the query parameters that select the body."""

    def __init__(self) -> None:
        self._entries_by_event: dict[str, dict[str, CachedBody]] = {}
        self._build_locks: WeakValueDictionary[str, threading.Lock] = WeakValueDictionary()

    def find(self, key: str, now: datetime) -> CachedBody | None:
        for entries in list(self._entries_by_event.values()):
            entry = entries.get(key)
            if entry is not None and entry.built_at <= now < entry.expires_at:
                return entry
        return None

    def get_or_build(
        self, event_name: str, key: str, build: Callable[[], str], clock: Clock, max_age: timedelta
    ) -> CachedBody:
        # Every phone refetches after an event, and all but the first wait for one build.
        with self._build_locks.setdefault(key, threading.Lock()):
            now = clock()
            if entry := self.find(key, now):
                return entry
            # An invalidation during build() detaches this dictionary, so a stale body is not kept.
            entries = self._entries_by_event.setdefault(event_name, {})
            body = build().encode()
            etag = hashlib.blake2b(body, digest_size=12).hexdigest()
            gzip_bytes = gzip.compress(body, compresslevel=6, mtime=0)
            if len(entries) >= MAX_ENTRIES_PER_EVENT:
                entries.clear()
            entry = entries[key] = CachedBody(gzip_bytes, etag, now, now + max_age)
            return entry

    def invalidate(self, event_name: str) -> None:
        self._entries_by_event.pop(event_name, None)

    def clear(self) -> None:
        self._entries_by_event.clear()
