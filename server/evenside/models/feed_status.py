from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from evenside.models.base import Base


class FeedStatus(Base):
    __tablename__ = "feed_statuses"

    name: Mapped[str] = mapped_column(primary_key=True)
    last_attempt_at: Mapped[datetime]
    last_success_at: Mapped[datetime | None]
    last_error: Mapped[str | None]
    row_count: Mapped[int | None]
