"""The address table, which geocodes places without a hosted service."""

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from evenside.models.base import Base


class Street(Base):
    __tablename__ = "streets"

    key: Mapped[str] = mapped_column(primary_key=True)
    label: Mapped[str]
    direction: Mapped[str]
    name: Mapped[str]
    suffix: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]


class Address(Base):
    __tablename__ = "addresses"

    # No foreign key: the ingest replaces both tables together, and a check per row slows COPY.
    street_key: Mapped[str] = mapped_column(primary_key=True)
    house_number: Mapped[int] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    parcel_id: Mapped[str | None]
    is_interpolated: Mapped[bool]


class Parcel(Base):
    """A tax parcel that the city collects garbage from."""

    __tablename__ = "parcels"
    __table_args__ = (Index(None, "street_key", "house_number"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    street_key: Mapped[str]
    house_number: Mapped[int]
    collection_area: Mapped[str]
