from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import ColumnElement, Text, and_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from evenside.models.base import Base

AlertSource = Literal["weather", "city"]
# In ascending order.
Severity = Literal["minor", "moderate", "severe", "extreme"]


class Alert(Base):
    """One hazard or notice. A message that updates it replaces its content and keeps its id."""

    __tablename__ = "alerts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    feed_name: Mapped[str]
    # The publisher's identifiers of every message in the update chain.
    message_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    source: Mapped[AlertSource] = mapped_column(Text)
    severity: Mapped[Severity] = mapped_column(Text)
    is_life_threatening: Mapped[bool]
    is_snow_emergency: Mapped[bool]
    title: Mapped[str]
    summary: Mapped[str]
    body: Mapped[str]
    instruction: Mapped[str | None]
    publisher: Mapped[str]
    url: Mapped[str | None]
    # NULL is the whole city.
    area: Mapped[WKBElement | None] = mapped_column(
        Geometry("MULTIPOLYGON", srid=4326, spatial_index=False)
    )
    issued_at: Mapped[datetime]
    effective: Mapped[datetime]
    expires: Mapped[datetime]
    # Set when the publisher withdraws the alert before `expires`.
    ended_at: Mapped[datetime | None]

    @classmethod
    def is_active_at(cls, instant: datetime) -> ColumnElement[bool]:
        return and_(cls.ended_at.is_(None), cls.expires > instant)
