from datetime import datetime

from evenside.models.charger import ConnectorType
from evenside.schemas.base import ResponseModel


class ChargerConnector(ResponseModel):
    type: ConnectorType
    port_count: int | None
    power_kw: float | None


class ChargerResponse(ResponseModel):
    id: str
    name: str
    address: str | None
    lat: float
    lng: float
    network: str | None
    hours: str | None
    pricing: str | None
    phone: str | None
    port_count: int | None
    fast_port_count: int
    is_restricted: bool
    is_out_of_service: bool
    connectors: list[ChargerConnector]


class ChargerList(ResponseModel):
    items: list[ChargerResponse]
    checked_at: datetime | None
