from sqlalchemy import ForeignKey, UniqueConstraint, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from evenside.models.base import OwnedRecord
from evenside.models.zone import ZONE_POINT_LAT, ZONE_POINT_LNG, Zone


class Favorite(OwnedRecord):
    __tablename__ = "favorites"
    __table_args__ = (UniqueConstraint("user_id", "zone_id"),)

    zone_id: Mapped[str] = mapped_column(ForeignKey("zones.id"))
    label: Mapped[str]

    zone_name: Mapped[str] = column_property(
        select(Zone.name).where(Zone.id == zone_id).scalar_subquery()
    )
    is_retired: Mapped[bool] = column_property(
        select(Zone.retired_at.is_not(None)).where(Zone.id == zone_id).scalar_subquery()
    )
    lat: Mapped[float] = column_property(
        select(ZONE_POINT_LAT).where(Zone.id == zone_id).scalar_subquery()
    )
    lng: Mapped[float] = column_property(
        select(ZONE_POINT_LNG).where(Zone.id == zone_id).scalar_subquery()
    )
