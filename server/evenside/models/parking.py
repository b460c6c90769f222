from datetime import datetime
from typing import Any

from sqlalchemy import LargeBinary
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from evenside.models.base import Base

RULE_FORMAT_VERSION = 1


class ParkingRule(Base):
    __tablename__ = "parking_rules"

    id: Mapped[str] = mapped_column(primary_key=True)
    format_version: Mapped[int] = mapped_column(default=RULE_FORMAT_VERSION)
    # A serialized evenside.rules.rule.Rule.
    definition: Mapped[dict[str, Any]] = mapped_column(JSONB)


class FeedSnapshot(Base):
    """The last good rows of one parking feed, from which the curb zones are rebuilt."""

    __tablename__ = "feed_snapshots"

    name: Mapped[str] = mapped_column(primary_key=True)
    format_version: Mapped[int]
    row_count: Mapped[int]
    content_hash: Mapped[str]
    gzip_json: Mapped[bytes] = mapped_column(LargeBinary, deferred=True)


class SnowEmergency(Base):
    __tablename__ = "snow_emergencies"

    id: Mapped[str] = mapped_column(primary_key=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
