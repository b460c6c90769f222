from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from evenside.models.base import OwnedRecord


class Vehicle(OwnedRecord):
    __tablename__ = "vehicles"

    nickname: Mapped[str]
    plate: Mapped[str]
    plate_state: Mapped[str]
    is_ev: Mapped[bool]


class Permit(OwnedRecord):
    __tablename__ = "permits"

    vehicle_id: Mapped[UUID] = mapped_column(
        ForeignKey("vehicles.id", ondelete="CASCADE"), index=True
    )
    type: Mapped[str]
    zone_code: Mapped[str]
    expires_on: Mapped[date]
