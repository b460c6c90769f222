from datetime import UTC, datetime

import pytest

from dev.feeds import garages
from dev.feeds.adapter import FeedResponse, FeedSource, build_json_response
from evenside.ingest.garage_feeds import list_feeds
from evenside.ingest.garages.vacancies import parse_modified
from evenside.ingest.runner import run_ingest
from evenside.services.availability_scores import recompute_all_availability

COUNTS = {"1": 217, "2": 149, "5": 12, "6": 0, "18": "526", "19": 84}


@pytest.fixture
def ingest_garages(ingest_response):
    return lambda response: ingest_response("garages", response)


def build_feed(counts=COUNTS, modified="January 11, 2027 – 2:11pm"):
    return build_json_response({"modified": modified, "vacancies": counts})


def test_feed_publishes_count_with_name_and_position(ingest_garages, get_availability):
    ingest_garages(build_feed())

    assert get_availability("garage-1") == {
        "zoneId": "garage-1",
        "state": "open",
        "score": 1.0,
        "lat": 43.073236,
        "lng": -89.388706,
        "computedAt": "2027-01-11T20:11:00Z",
        "expiresAt": "2027-01-11T20:41:00Z",
        "garageName": "Overture Center Garage",
        "vacantCount": 217,
    }


@pytest.mark.parametrize(
    ("vacant_count", "expected_state"), [(31, "open"), (30, "limited"), (7, "limited"), (6, "full")]
)
def test_state_follows_vacant_share(ingest_garages, get_availability, vacant_count, expected_state):
    ingest_garages(build_feed({**COUNTS, "1": vacant_count}))

    assert get_availability("garage-1")["state"] == expected_state


def test_count_is_unknown_at_30_minutes(ingest_garages, get_availability, clock):
    ingest_garages(build_feed())
    clock.advance(minutes=27)

    garage = get_availability("garage-1")

    assert (garage["state"], garage["vacantCount"]) == ("unknown", None)


def test_unknown_id_and_invalid_count_are_skipped(ingest_garages, client):
    ingest_garages(build_feed({**COUNTS, "9": 40, "2": "n/a", "5": -1}))

    zone_ids = {item["zoneId"] for item in client.get("/availability").json["items"]}

    assert zone_ids == {"garage-1", "garage-6", "garage-18", "garage-19"}


@pytest.mark.parametrize(
    "response",
    [
        FeedResponse("Not found", 404),
        FeedResponse('{"modified": "Janu'),
        build_json_response([]),
        build_feed({"1": 3}),
        build_feed({**COUNTS, "1": 3}, modified="yesterday"),
        build_feed({**COUNTS, "1": 3}, modified="January 12, 2027 – 2:11pm"),
    ],
)
def test_failed_feed_keeps_previous_counts(ingest_garages, get_availability, response):
    ingest_garages(build_feed())

    assert ingest_garages(response) is False
    assert get_availability("garage-1")["vacantCount"] == 217


def test_garages_are_zones_when_feed_never_loaded(ingest_garages, client):
    ingest_garages(FeedResponse("Not found", 404))

    features = client.get("/zones").json["features"]

    assert [feature["properties"]["kind"] for feature in features] == ["garage"] * 6


def test_unchanged_feed_publishes_no_event(ingest_garages, read_events):
    ingest_garages(build_feed())
    assert len(read_events("availability")) == 1

    ingest_garages(build_feed())

    assert read_events("availability") == []


def test_reports_do_not_override_garage_count(
    ingest_garages, post_report, context, get_availability
):
    ingest_garages(build_feed())
    for _ in range(2):
        assert post_report("full", lat=43.073236, lng=-89.388706).json["zoneId"] == "garage-1"

    recompute_all_availability(context)

    assert get_availability("garage-1")["state"] == "open"


@pytest.mark.parametrize("utc_hour", [6, 7])
def test_repeated_local_hour_resolves_to_latest_past_instant(context, utc_hour):
    now = datetime(2027, 11, 7, utc_hour, 32, tzinfo=UTC)

    counted_at = parse_modified("November 7, 2027 – 1:30am", context.city.time_zone, now)

    assert counted_at == datetime(2027, 11, 7, utc_hour, 30, tzinfo=UTC)


def test_recorded_log_gives_six_counts(snapshot_directory, context, clock, responders, client):
    responders.update(garages.build_responders(FeedSource(context.city, clock, snapshot_directory)))

    run_ingest(context, list_feeds(context.city))

    assert len(client.get("/availability").json["items"]) == 6
