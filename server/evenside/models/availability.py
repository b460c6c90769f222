from datetime import datetime
from typing import Literal

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from evenside.models.base import Base

AvailabilityState = Literal["open", "limited", "full", "unknown"]


class ZoneAvailability(Base):
    """Derived from reports, or for a garage from the city's count. No row means unknown."""

    __tablename__ = "zone_availability"

    zone_id: Mapped[str] = mapped_column(ForeignKey("zones.id"), primary_key=True)
    state: Mapped[AvailabilityState] = mapped_column(Text)
    score: Mapped[float]
    lat: Mapped[float]
    lng: Mapped[float]
    computed_at: Mapped[datetime]
    # The instant at which the state becomes unknown unless new data arrives.
    expires_at: Mapped[datetime]
    # Both are NULL for a curb.
    garage_name: Mapped[str | None]
    vacant_count: Mapped[int | None]
