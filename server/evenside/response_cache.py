"""A per-process cache of compressed public responses, invalidated by live events."""

import gzip
import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

MAX_ENTRIES_PER_EVENT = 5000


@dataclass(frozen=True)
class CachedBody:
    gzip_bytes: bytes
    etag: str
    built_at: datetime


class ResponseCache:
    def __init__(self) -> None:
        self._entries_by_event: dict[str, dict[str, CachedBody]] = {}

    def get_or_build(
        self, event_name: str, key: str, build: Callable[[], str], now: datetime, max_age: timedelta
    ) -> CachedBody:
        # An invalidation during build() detaches this dictionary, so a stale body is not kept.
        entries = self._entries_by_event.setdefault(event_name, {})
        entry = entries.get(key)
        if entry is None or not entry.built_at <= now < entry.built_at + max_age:
            body = build().encode()
            etag = hashlib.blake2b(body, digest_size=12).hexdigest()
            entry = CachedBody(gzip.compress(body, compresslevel=6, mtime=0), etag, now)
            if len(entries) >= MAX_ENTRIES_PER_EVENT:
                entries.clear()
            entries[key] = entry
        return entry

    def invalidate(self, event_name: str) -> None:
        self._entries_by_event.pop(event_name, None)

    def clear(self) -> None:
        self._entries_by_event.clear()
