"""The last good rows of each parking feed. Zones join all feeds, so each is kept on its own."""

import gzip
import hashlib
from typing import Generic, TypeVar

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session

from evenside import feed_names
from evenside.ingest.feed import check_row_count
from evenside.ingest.parking.rows import (
    AccessibleSpaceRow,
    AreaRow,
    MeterRow,
    RestrictionRow,
    StreetSegment,
    SweepingRow,
)
from evenside.models.parking import FeedSnapshot

RowT = TypeVar("RowT")

# Increment on any change to the row classes. A snapshot of another version reads as never loaded.
FORMAT_VERSION = 1


class SnapshotStore(Generic[RowT]):
    def __init__(self, name: str, adapter: TypeAdapter[list[RowT]]) -> None:
        self.name = name
        self._adapter = adapter

    def save(self, session: Session, rows: list[RowT], usable_row_count: int) -> None:
        """Replace the snapshot, or raise FeedError if `usable_row_count` is implausibly low."""
        previous = session.get(FeedSnapshot, self.name)
        check_row_count(usable_row_count, previous.row_count if previous else None)
        content = self._adapter.dump_json(rows)
        content_hash = f"{FORMAT_VERSION}:{hashlib.sha256(content).hexdigest()}"
        if previous is None or previous.content_hash != content_hash:
            snapshot = FeedSnapshot(
                name=self.name,
                format_version=FORMAT_VERSION,
                row_count=usable_row_count,
                content_hash=content_hash,
                gzip_json=gzip.compress(content, compresslevel=1),
            )
            session.merge(snapshot)

    def load(self, session: Session) -> list[RowT]:
        """Return the stored rows. The list is empty only if the feed has never loaded."""
        gzip_json = session.scalar(
            select(FeedSnapshot.gzip_json).where(
                FeedSnapshot.name == self.name, FeedSnapshot.format_version == FORMAT_VERSION
            )
        )
        return self._adapter.validate_json(gzip.decompress(gzip_json)) if gzip_json else []


CENTERLINES = SnapshotStore(feed_names.CENTERLINES, TypeAdapter(list[StreetSegment]))
RESTRICTIONS = SnapshotStore(feed_names.RESTRICTIONS, TypeAdapter(list[RestrictionRow]))
SWEEPING = SnapshotStore(feed_names.SWEEPING, TypeAdapter(list[SweepingRow]))
METERS = SnapshotStore(feed_names.METERS, TypeAdapter(list[MeterRow]))
ACCESSIBLE_SPACES = SnapshotStore(
    feed_names.ACCESSIBLE_SPACES, TypeAdapter(list[AccessibleSpaceRow])
)
SNOW_EMERGENCY_ZONE = SnapshotStore(feed_names.SNOW_EMERGENCY_ZONE, TypeAdapter(list[AreaRow]))
