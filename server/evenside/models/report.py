from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from evenside.models.base import Base

ReportStatus = Literal["open", "few", "full"]
ModerationAction = Literal["auto_hidden", "hidden", "restored"]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "zone_id", "observed_at"),
        Index(None, "needs_review", "queued_at", postgresql_where=text("queued_at IS NOT NULL")),
        Index(None, "moderator_id", postgresql_where=text("moderator_id IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id", ondelete="SET NULL"))
    zone_id: Mapped[str | None] = mapped_column(ForeignKey("zones.id"))
    # The author's exact position, which no response contains. Responses carry the pin.
    lat: Mapped[float]
    lng: Mapped[float]
    pin_lat: Mapped[float]
    pin_lng: Mapped[float]
    status: Mapped[ReportStatus] = mapped_column(Text)
    note: Mapped[str] = mapped_column(server_default="")
    observed_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[datetime]

    hidden: Mapped[bool] = mapped_column(server_default="false")
    # The number of flags since the last restore.
    flag_count: Mapped[int] = mapped_column(server_default="0")
    needs_review: Mapped[bool] = mapped_column(server_default="false")
    # The time of the latest flag or moderator action; NULL outside the moderator queue.
    queued_at: Mapped[datetime | None]
    moderation_action: Mapped[ModerationAction | None] = mapped_column(Text)
    moderated_at: Mapped[datetime | None]
    moderator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL")
    )


class ReportFlag(Base):
    """Rows outlive a restore, so that the same users cannot hide a report twice."""

    __tablename__ = "report_flags"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
