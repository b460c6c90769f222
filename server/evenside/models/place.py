from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped

from evenside.models.base import OwnedRecord


class Place(OwnedRecord):
    """A user's home or work. Its zones and areas are resolved on read, so they follow the feeds."""

    __tablename__ = "places"
    __table_args__ = (
        UniqueConstraint("user_id", "kind"),
        CheckConstraint("kind IN ('home', 'work')", name="kind"),
    )

    kind: Mapped[str]
    label: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
