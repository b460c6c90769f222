from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from evenside.models.base import Base

Role = Literal["user", "moderator"]
Theme = Literal["system", "light", "dark"]


class Profile(Base):
    __tablename__ = "profiles"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The normalized, verified email address.
    auth_subject: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    role: Mapped[Role] = mapped_column(Text, default="user")
    theme: Mapped[Theme] = mapped_column(Text, default="system")
    premium_until: Mapped[datetime | None]
    created_at: Mapped[datetime]

    def is_premium_at(self, instant: datetime) -> bool:
        return self.premium_until is not None and instant < self.premium_until


class AccessToken(Base):
    """An issued JWT. Deleting the row revokes it."""

    __tablename__ = "access_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
