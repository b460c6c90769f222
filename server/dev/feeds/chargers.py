"""The stand-in for the Alternative Fuels Data Center's nearest-stations endpoint."""

import gzip
import json
import math
from pathlib import Path
from typing import Any

from dev.feeds.adapter import FeedRequest, FeedResponse, FeedSource, Responder, build_json_response
from evenside.cities.city import Coordinate
from evenside.geometry import LocalProjection
from evenside.ingest.chargers.config import get_charger_config

RECORDED_STATIONS_PATH = "afdc/stations_wi_elec_2026-06.json.gz"
METERS_PER_MILE = 1609.344

# The connector codes of one charging unit, with their power in kW.
Unit = dict[str, float | None]
LEVEL_2: Unit = {"J1772": 6.6}
FAST: Unit = {"J1772COMBO": 150, "CHADEMO": 50}


def build_station(
    station_id: int,
    name: str,
    address: str,
    position: tuple[float, float],
    units: list[Unit],
    **fields: object,
) -> dict[str, Any]:
    fast_count = sum(any((power_kw or 0) >= 50 for power_kw in unit.values()) for unit in units)
    return {
        "id": station_id,
        "station_name": name,
        "street_address": address,
        "latitude": position[0],
        "longitude": position[1],
        "access_code": "public",
        "status_code": "E",
        "access_days_time": "24 hours daily",
        "ev_network": "ChargePoint Network",
        "ev_connector_types": sorted({code for unit in units for code in unit}),
        "ev_level2_evse_num": len(units) - fast_count or None,
        "ev_dc_fast_num": fast_count or None,
        "ev_charging_units": [
            {"connectors": {code: {"port_count": 1, "power_kw": kw} for code, kw in unit.items()}}
            for unit in units
        ],
        **fields,
    }


SAMPLE_STATIONS = [
    build_station(
        1,
        "Capitol Square North Garage",
        "218 E Mifflin St",
        (43.0772, -89.3831),
        [LEVEL_2] * 4,
        ev_pricing="$0.16 per kWh, plus garage parking",
    ),
    build_station(
        2, "Overture Center Garage", "318 W Mifflin St", (43.0732, -89.3887), [LEVEL_2] * 2
    ),
    build_station(
        3,
        "East Wash Fast Charging",
        "802 E Washington Ave",
        (43.0813, -89.3752),
        [FAST] * 4 + [LEVEL_2] * 2,
        ev_network="Electrify America",
        ev_pricing="$0.48 per kWh",
        station_phone="608-555-0142",
    ),
    build_station(
        4,
        "Wilson Street Hotel",
        "9 E Wilson St",
        (43.0725, -89.3808),
        [{"TESLA": None}, {"TESLA": None}, {"J1772": None}],
        ev_network="Tesla Destination",
        access_days_time="24 hours daily; for guest use only",
        ev_pricing="Free",
        restricted_access=True,
    ),
    build_station(
        5,
        "Bedford Street Supercharger",
        "610 W Main St",
        (43.0675, -89.3918),
        [{"TESLA": 250}] * 8,
        ev_network="Tesla",
    ),
    build_station(
        6,
        "Williamson Street Market",
        "1021 Williamson St",
        (43.0812, -89.3672),
        [LEVEL_2] * 2,
        access_days_time="7:30am-9:30pm daily",
        status_code="T",
    ),
]


def build_responders(source: FeedSource) -> dict[str, Responder]:
    directory = source.snapshot_directory

    def respond(request: FeedRequest) -> FeedResponse:
        stations = SAMPLE_STATIONS if directory is None else read_recorded_stations(directory)
        nearby_stations = [station for station in stations if is_within_radius(station, request)]
        return build_stations_response(nearby_stations)

    return {get_charger_config(source.city).url: respond}


def build_stations_response(stations: list[dict[str, Any]]) -> FeedResponse:
    return build_json_response({"total_results": len(stations), "fuel_stations": stations})


def read_recorded_stations(directory: Path) -> list[dict[str, Any]]:
    document = json.loads(gzip.decompress((directory / RECORDED_STATIONS_PATH).read_bytes()))
    return list(document["fuel_stations"])


def is_within_radius(station: dict[str, Any], request: FeedRequest) -> bool:
    lat, lng, radius_miles = (
        float(request.parameters[name]) for name in ("latitude", "longitude", "radius")
    )
    projection = LocalProjection(Coordinate(lat=lat, lng=lng))
    [offset] = projection.project_positions([(station["longitude"], station["latitude"])])
    return math.hypot(*offset) <= radius_miles * METERS_PER_MILE
