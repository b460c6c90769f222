import logging
from dataclasses import replace

import pytest
from pydantic import SecretStr

from dev.feeds.adapter import FeedResponse, FeedSource, build_json_response
from dev.feeds.chargers import (
    build_responders,
    build_station,
    build_stations_response,
    read_recorded_stations,
)
from evenside.ingest.charger_feeds import list_feeds, load_chargers
from evenside.ingest.chargers.stations import Station
from evenside.ingest.rows import parse_rows
from evenside.ingest.runner import run_ingest
from evenside.models.feed_status import FeedStatus

CHARGER_URL = "https://developer.nlr.gov/api/alt-fuel-stations/v1/nearest.json"


def build_test_station(station_id=1, units=({"J1772": 6.6},), **fields):
    return build_station(station_id, "Lot", "1 Elm St", (43.07, -89.38), list(units), **fields)


@pytest.fixture
def poll_chargers(ingest_response):
    return lambda *stations, response=None: ingest_response(
        "chargers", response or build_stations_response(list(stations))
    )


@pytest.fixture
def get_chargers(client):
    return lambda: client.get("/chargers").json["items"]


@pytest.mark.parametrize(
    ("code", "expected_type"),
    [("J1772", "j1772"), ("J1772COMBO", "ccs"), ("TESLA", "nacs"), ("NEWPLUG", "other")],
)
def test_connector_code_maps_to_one_type(poll_chargers, get_chargers, code, expected_type):
    poll_chargers(build_test_station(units=[{code: 50}]))

    assert [connector["type"] for connector in get_chargers()[0]["connectors"]] == [expected_type]


@pytest.mark.parametrize("power_kw", [None, 0])
def test_missing_power_is_null(poll_chargers, get_chargers, power_kw):
    poll_chargers(build_test_station(units=[{"J1772": power_kw}]))

    assert get_chargers()[0]["connectors"] == [{"type": "j1772", "portCount": 1, "powerKw": None}]


def test_ports_are_counted_per_type_and_power(poll_chargers, get_chargers):
    poll_chargers(
        build_test_station(units=[{"J1772COMBO": 150, "CHADEMO": 50}] * 2 + [{"J1772COMBO": 350}])
    )

    charger = get_chargers()[0]
    assert charger["portCount"] == 3
    assert charger["connectors"] == [
        {"type": "ccs", "portCount": 1, "powerKw": 350},
        {"type": "ccs", "portCount": 2, "powerKw": 150},
        {"type": "chademo", "portCount": 2, "powerKw": 50},
    ]


def test_connector_without_ports_is_left_out(poll_chargers, get_chargers):
    units = [{"connectors": {"J1772": {"port_count": 1}, "TESLA": {"port_count": 0}}}]

    poll_chargers(build_test_station(ev_charging_units=units))

    assert [connector["type"] for connector in get_chargers()[0]["connectors"]] == ["j1772"]


def test_station_without_units_keeps_connector_types(poll_chargers, get_chargers):
    poll_chargers(build_test_station(ev_charging_units=None))

    expected_connectors = [{"type": "j1772", "portCount": None, "powerKw": None}]
    assert get_chargers()[0]["connectors"] == expected_connectors


def test_private_and_planned_stations_are_left_out(poll_chargers, get_chargers):
    poll_chargers(
        build_test_station(1),
        build_test_station(2, access_code="private"),
        build_test_station(3, status_code="P"),
    )

    assert [charger["id"] for charger in get_chargers()] == ["1"]


def test_bad_row_is_skipped_and_counted(context, responders):
    stations = [build_test_station(1), build_test_station(2, latitude=None)]
    responders[CHARGER_URL] = lambda request: build_stations_response(stations)

    summary = load_chargers(context)

    assert (summary.read_count, summary.skipped_count) == (2, 1)


@pytest.mark.parametrize(
    "response",
    [
        FeedResponse("", 403),
        FeedResponse('{"fuel_stations": ['),
        build_stations_response([build_test_station()]),
        build_json_response(
            {"total_results": 3, "fuel_stations": [build_test_station(1), build_test_station(2)]}
        ),
    ],
    ids=["refused", "malformed", "lost over half", "truncated"],
)
def test_failed_poll_keeps_previous_stations(poll_chargers, get_chargers, response):
    poll_chargers(build_test_station(1), build_test_station(2), build_test_station(3))

    assert not poll_chargers(response=response)
    assert len(get_chargers()) == 3


def test_poll_invalidates_cached_list(poll_chargers, get_chargers):
    poll_chargers(build_test_station(1))
    get_chargers()

    poll_chargers(build_test_station(2))

    assert [charger["id"] for charger in get_chargers()] == ["2"]


@pytest.mark.parametrize("api_key", ["private-key", "private-key\n"])
def test_api_key_is_absent_from_errors_and_logs(context, responders, caplog, api_key):
    settings = context.settings.model_copy(update={"afdc_api_key": SecretStr(api_key)})
    responders[CHARGER_URL] = lambda request: FeedResponse(f"{api_key} is invalid", 403)
    caplog.set_level(logging.DEBUG)

    run_ingest(replace(context, settings=settings), list_feeds(context.city))

    with context.begin() as session:
        last_error = session.get(FeedStatus, "chargers").last_error
    assert last_error.startswith(CHARGER_URL)
    assert "private-key" not in last_error + caplog.text


def test_all_recorded_stations_parse(snapshot_directory):
    stations = parse_rows(read_recorded_stations(snapshot_directory), Station.model_validate)

    assert (len(stations), sum(station.is_public() for station in stations)) == (200, 182)


def test_recorded_stations_load(snapshot_directory, context, clock, responders, get_chargers):
    responders.update(build_responders(FeedSource(context.city, clock, snapshot_directory)))

    load_chargers(context)

    charger = next(charger for charger in get_chargers() if charger["id"] == "169489")
    assert charger["connectors"] == [{"type": "j1772", "portCount": 2, "powerKw": None}]
