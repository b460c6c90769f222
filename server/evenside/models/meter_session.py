from datetime import datetime, timedelta
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from evenside.models.base import OwnedRecord

# A `meter` session ends when the paid time does, and a `deadline` session when the curb's rules do.
SessionKind = Literal["meter", "deadline"]
SessionState = Literal["active", "reminded", "expired", "ended"]

RUNNING_STATES = ("active", "reminded")


class MeterSession(OwnedRecord):
    __tablename__ = "meter_sessions"
    __table_args__ = (
        # The orders of the list and of History.
        Index(None, "user_id", "id"),
        Index(None, "user_id", "started_at"),
        Index(
            "uq_meter_sessions_running_slot_id",
            "slot_id",
            unique=True,
            postgresql_where=text("state IN ('active', 'reminded')"),
        ),
    )

    kind: Mapped[SessionKind] = mapped_column(Text)
    vehicle_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("vehicles.id", ondelete="SET NULL"), index=True
    )
    # The vehicle's id, or the user's for a session without one. It has no foreign key, so that
    # deleting a vehicle cannot move its running session into an occupied slot.
    slot_id: Mapped[UUID]
    zone_id: Mapped[str | None] = mapped_column(ForeignKey("zones.id"))
    # Copied from the zone at the start, so that a later ingest does not change the history.
    zone_name: Mapped[str | None]
    rate_per_hour: Mapped[Decimal | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    started_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # The meter's free hours, and any gap between an expiry and a later extension.
    uncharged_minutes: Mapped[int] = mapped_column(server_default="0")
    ended_at: Mapped[datetime | None]
    reminder_lead_min: Mapped[int | None]
    # The state at the last write, which the unique index needs. Readers use `get_state`.
    state: Mapped[SessionState] = mapped_column(Text)

    def get_state(self, now: datetime) -> SessionState:
        if self.ended_at is not None:
            return "ended"
        if now >= self.expires_at:
            return "expired"
        lead_time = timedelta(minutes=self.reminder_lead_min or 0)
        return "reminded" if now >= self.expires_at - lead_time else "active"
