from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from evenside.models.base import Base

NotificationCategory = Literal[
    "alt_side", "sweeping", "garbage", "recycling", "meter", "tickets", "permits", "alerts"
]


class NotificationPreference(Base):
    """A user's choice for one category. A category without a row has the defaults."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    category: Mapped[NotificationCategory] = mapped_column(Text, primary_key=True)
    enabled: Mapped[bool]
    # "HH:mm" on the phone's own clock.
    time: Mapped[str]
