from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, func, select
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from evenside.models.base import OwnedRecord

TicketStatus = Literal["unpaid", "paid", "contested", "dismissed"]


def build_photo_url(ticket_id: UUID, photo_id: UUID) -> str:
    return f"/tickets/{ticket_id}/photos/{photo_id}"


class TicketPhoto(OwnedRecord):
    __tablename__ = "ticket_photos"

    ticket_id: Mapped[UUID] = mapped_column(
        ForeignKey("tickets.id", ondelete="CASCADE"), index=True
    )
    # The upload order within the ticket.
    position: Mapped[int]

    @property
    def url(self) -> str:
        return build_photo_url(self.ticket_id, self.id)


class Ticket(OwnedRecord):
    __tablename__ = "tickets"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount_positive"),
        CheckConstraint("due_on >= issued_on", name="due_on_not_before_issued_on"),
        CheckConstraint("(status = 'paid') = (paid_on IS NOT NULL)", name="paid_on_when_paid"),
        # The meter session list looks tickets up by date.
        Index(None, "user_id", "issued_on"),
    )

    vehicle_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("vehicles.id", ondelete="SET NULL"), index=True
    )
    number: Mapped[str]
    issued_on: Mapped[date]
    location: Mapped[str]
    amount: Mapped[Decimal]
    due_on: Mapped[date]
    status: Mapped[TicketStatus] = mapped_column(Text)
    paid_on: Mapped[date | None]
    notes: Mapped[str]

    @declared_attr
    @classmethod
    def photo_ids(cls) -> Mapped[list[UUID]]:
        """In upload order. An array column, because a list of TicketPhoto rows loads slowly."""
        statement = (
            select(TicketPhoto.id)
            .where(TicketPhoto.ticket_id == cls.id)
            .order_by(TicketPhoto.position)
            .correlate_except(TicketPhoto)
        )
        return column_property(func.array(statement.scalar_subquery()), expire_on_flush=False)

    @property
    def photos(self) -> list[dict[str, object]]:
        return [
            {"id": photo_id, "url": build_photo_url(self.id, photo_id)}
            for photo_id in self.photo_ids
        ]
