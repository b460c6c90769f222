from sqlalchemy import Float, ForeignKey, UniqueConstraint, func, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from evenside.models.base import OwnedRecord
from evenside.models.zone import Zone

ZONE_POINT = func.ST_PointOnSurface(Zone.geometry)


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
        select(func.ST_Y(ZONE_POINT).cast(Float)).where(Zone.id == zone_id).scalar_subquery()
    )
    lng: Mapped[float] = column_property(
        select(func.ST_X(ZONE_POINT).cast(Float)).where(Zone.id == zone_id).scalar_subquery()
    )
