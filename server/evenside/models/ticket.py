from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from evenside.models.base import OwnedRecord

TicketStatus = Literal["unpaid", "paid", "contested", "dismissed"]


class TicketPhoto(OwnedRecord):
    __tablename__ = "ticket_photos"

    ticket_id: Mapped[UUID] = mapped_column(
        ForeignKey("tickets.id", ondelete="CASCADE"), index=True
    )
    # The upload order within the ticket.
    position: Mapped[int]

    @property
    def url(self) -> str:
        return f"/tickets/{self.ticket_id}/photos/{self.id}"


class Ticket(OwnedRecord):
    __tablename__ = "tickets"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount_positive"),
        CheckConstraint("due_on >= issued_on", name="due_on_not_before_issued_on"),
        CheckConstraint("(status = 'paid') = (paid_on IS NOT NULL)", name="paid_on_when_paid"),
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

    photos: Mapped[list[TicketPhoto]] = relationship(
        order_by=TicketPhoto.position, lazy="selectin", viewonly=True
    )
