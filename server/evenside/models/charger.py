from typing import Literal

from pydantic import JsonValue
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from evenside.models.base import Base

ConnectorType = Literal["j1772", "ccs", "nacs", "chademo", "outlet", "other"]


class Charger(Base):
    """A public EV charging station."""

    __tablename__ = "chargers"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    address: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    network: Mapped[str | None]
    hours: Mapped[str | None]
    pricing: Mapped[str | None]
    phone: Mapped[str | None]
    port_count: Mapped[int | None]
    fast_port_count: Mapped[int]
    is_restricted: Mapped[bool]
    is_out_of_service: Mapped[bool]
    # A list of schemas.chargers.ChargerConnector.
    connectors: Mapped[JsonValue] = mapped_column(JSONB, nullable=False)
