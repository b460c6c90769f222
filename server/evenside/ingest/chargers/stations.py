"""Parses stations in the Alternative Fuels Data Center's format."""

from collections import defaultdict

from pydantic import BaseModel

from evenside.models.charger import Charger, ConnectorType
from evenside.schemas.base import Latitude, Longitude
from evenside.schemas.chargers import ChargerConnector

CONNECTOR_TYPES: dict[str, ConnectorType] = {
    "J1772": "j1772",
    "J1772COMBO": "ccs",
    "TESLA": "nacs",
    "CHADEMO": "chademo",
    "NEMA515": "outlet",
    "NEMA520": "outlet",
    "NEMA1450": "outlet",
}
NETWORK_NAMES = {"Non-Networked": "No network", "ChargePoint Network": "ChargePoint"}


class UnitConnector(BaseModel):
    port_count: int | None = None
    power_kw: float | None = None


class ChargingUnit(BaseModel):
    connectors: dict[str, UnitConnector] = {}


class Station(BaseModel):
    id: int
    station_name: str
    latitude: Latitude
    longitude: Longitude
    access_code: str
    status_code: str
    restricted_access: bool | None = None
    street_address: str | None = None
    station_phone: str | None = None
    access_days_time: str | None = None
    ev_network: str | None = None
    ev_pricing: str | None = None
    ev_connector_types: list[str] | None = None
    ev_level1_evse_num: int | None = None
    ev_level2_evse_num: int | None = None
    ev_dc_fast_num: int | None = None
    ev_charging_units: list[ChargingUnit] | None = None

    def is_public(self) -> bool:
        """Status E is available, T temporarily unavailable and P planned."""
        return self.access_code == "public" and self.status_code in ("E", "T")


def build_charger(station: Station) -> Charger:
    port_counts = (station.ev_level1_evse_num, station.ev_level2_evse_num, station.ev_dc_fast_num)
    return Charger(
        id=str(station.id),
        name=station.station_name.strip(),
        address=station.street_address or None,
        lat=station.latitude,
        lng=station.longitude,
        network=NETWORK_NAMES.get(station.ev_network or "", station.ev_network or None),
        hours=station.access_days_time or None,
        pricing=station.ev_pricing or None,
        phone=station.station_phone or None,
        port_count=sum(count or 0 for count in port_counts) or None,
        fast_port_count=station.ev_dc_fast_num or 0,
        is_restricted=bool(station.restricted_access),
        is_out_of_service=station.status_code == "T",
        connectors=[connector.model_dump() for connector in list_connectors(station)],
    )


def list_connectors(station: Station) -> list[ChargerConnector]:
    """Return one entry per connector type and power, the most powerful first."""
    port_counts: defaultdict[tuple[ConnectorType, float | None], int] = defaultdict(int)
    for unit in station.ev_charging_units or []:
        # Each unit lists every code, with no ports for the connectors that it lacks.
        for code, connector in unit.connectors.items():
            if connector.port_count:
                key = (CONNECTOR_TYPES.get(code, "other"), connector.power_kw or None)
                port_counts[key] += connector.port_count
    connectors = [
        ChargerConnector(type=connector_type, port_count=port_count, power_kw=power_kw)
        for (connector_type, power_kw), port_count in port_counts.items()
    ]
    for code in station.ev_connector_types or []:
        connector_type = CONNECTOR_TYPES.get(code, "other")
        if all(connector.type != connector_type for connector in connectors):
            connectors.append(ChargerConnector(type=connector_type, port_count=None, power_kw=None))
    return sorted(connectors, key=lambda connector: (-(connector.power_kw or 0), connector.type))
