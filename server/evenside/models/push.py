from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from evenside.models.base import Base

Platform = Literal["ios", "android"]
DeliveryState = Literal["pending", "sent", "acknowledged", "dropped"]


class PushToken(Base):
    """One installation of the app, and the account that is signed in on it."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"), index=True)
    platform: Mapped[Platform] = mapped_column(Text)
    updated_at: Mapped[datetime]


class PushDelivery(Base):
    """One alert for one installation. The row outlives its send, so none is queued twice."""

    __tablename__ = "push_deliveries"
    __table_args__ = (
        UniqueConstraint("token", "alert_id"),
        Index(
            "ix_push_deliveries_pending",
            "alert_id",
            "next_attempt_at",
            postgresql_where=text("state = 'pending'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    token: Mapped[str] = mapped_column(ForeignKey("push_tokens.token", ondelete="CASCADE"))
    alert_id: Mapped[UUID] = mapped_column(ForeignKey("alerts.id", ondelete="CASCADE"), index=True)
    state: Mapped[DeliveryState] = mapped_column(Text)
    due_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime]
    refusal_count: Mapped[int]
