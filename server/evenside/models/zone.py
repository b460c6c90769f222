from datetime import datetime
from decimal import Decimal
from typing import Literal

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import BigInteger, Float, Index, Text, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from evenside.models.base import Base
from evenside.rules.schedule import Parity

ZoneKind = Literal["curb", "garage"]


class Zone(Base):
    """One side of one block, or one garage."""

    __tablename__ = "zones"
    __table_args__ = (
        # The few zones whose reports give no availability.
        Index(
            "ix_zones_unscored",
            "id",
            postgresql_where=text("kind <> 'curb' OR retired_at IS NOT NULL"),
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[ZoneKind] = mapped_column(Text)
    name: Mapped[str]
    side: Mapped[Parity | None] = mapped_column(Text)
    opposite_zone_id: Mapped[str | None]
    rule_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    rate_per_hour: Mapped[Decimal | None]
    is_alt_side_exempt: Mapped[bool]
    geometry: Mapped[WKBElement] = mapped_column(Geometry("POLYGON", srid=4326, nullable=False))
    tile: Mapped[str] = mapped_column(index=True)
    # The GeoJSON feature as served, so that a tile is a concatenation of strings.
    feature_json: Mapped[str] = mapped_column(deferred=True)
    content_hash: Mapped[int] = mapped_column(BigInteger)
    source_updated_at: Mapped[datetime]
    # A zone that leaves its feed keeps its row, for the favorites and sessions that name it.
    retired_at: Mapped[datetime | None]


# A position inside the zone, which a curved curb's centroid is not.
ZONE_POINT_LAT = func.ST_Y(func.ST_PointOnSurface(Zone.geometry), type_=Float)
ZONE_POINT_LNG = func.ST_X(func.ST_PointOnSurface(Zone.geometry), type_=Float)
