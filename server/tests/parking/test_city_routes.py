import gzip
import json
from datetime import UTC, datetime

import pytest
from shapely import total_bounds
from shapely.geometry import shape

from evenside.geometry import get_overhang_meters
from evenside.ingest import parking_feeds
from evenside.ingest.runner import run_ingest

pytestmark = pytest.mark.usefixtures("sample_district")

CENTER_TILE_URL = "/zones?tile=14/4124/6015"


def list_features(client, url="/zones"):
    return client.get(url).json["features"]


def get_rule(client, zone_id, kind):
    rule_ids = client.get(f"/zones/{zone_id}").json["properties"]["ruleIds"]
    rules = client.get("/rules").json["items"]
    return next(rule for rule in rules if rule["id"] in rule_ids and rule["kind"] == kind)


def test_sample_district_has_over_300_faces_and_every_rule_kind(client):
    assert len(list_features(client)) > 300
    assert {rule["kind"] for rule in client.get("/rules").json["items"]} == {
        *("meter", "time_limit", "permit_only", "no_parking", "sweeping", "alt_side", "unparsed")
    }


def test_tile_overhang_covers_the_zone_that_reaches_farthest(client):
    overhangs = client.get("/city").json["tileOverhangs"]

    for tile, overhang_meters in overhangs.items():
        zones = [shape(zone["geometry"]) for zone in list_features(client, f"/zones?tile={tile}")]
        assert overhang_meters == get_overhang_meters(tile, tuple(total_bounds(zones)))
    assert max(overhangs.values()) > 0


@pytest.mark.parametrize(
    ("bounds", "expected_meters"),
    [
        ((-89.38, 43.07, -89.37, 43.08), 0),
        ((-89.38, 43.067888, -89.37, 43.08), 112),
        ((-89.38, 43.07, -89.361793, 43.08), 82),
    ],
)
def test_overhang_is_the_distance_past_the_edge_of_the_tile(bounds, expected_meters):
    assert get_overhang_meters("14/4124/6015", bounds) == expected_meters


def test_tiles_partition_the_city(client):
    tiles = client.get("/city").json["tiles"]

    tile_ids = [
        zone["id"] for tile in tiles for zone in list_features(client, f"/zones?tile={tile}")
    ]

    assert sorted(tile_ids) == sorted(zone["id"] for zone in list_features(client))


def test_rules_are_exactly_those_that_zones_name(client):
    named_ids = {
        rule_id for zone in list_features(client) for rule_id in zone["properties"]["ruleIds"]
    }

    assert {rule["id"] for rule in client.get("/rules").json["items"]} == named_ids


def test_center_tile_holds_the_capitol_square(client):
    assert "n-pinckney-st-0-L" in [zone["id"] for zone in list_features(client, CENTER_TILE_URL)]


def test_tile_without_zones_is_empty(client):
    assert list_features(client, "/zones?tile=14/0/0") == []


@pytest.mark.parametrize("tile", ["13/1/1", "14/1", "14/-1/1", "north"])
def test_malformed_tile_returns_422(client, tile):
    assert client.get(f"/zones?tile={tile}").status_code == 422


def test_tile_is_served_with_gzip(client):
    response = client.get(CENTER_TILE_URL, headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.data)) == client.get(CENTER_TILE_URL).json


@pytest.mark.parametrize("url", [CENTER_TILE_URL, "/rules", "/city"])
def test_etag_survives_a_new_process_and_an_unchanged_ingest(client, context, url):
    etag = client.get(url).headers["ETag"]
    run_ingest(context, parking_feeds.list_feeds(context.city))
    context.cache.clear()

    assert client.get(url, headers={"If-None-Match": etag}).status_code == 304


def test_publishing_curbs_leaves_garages_active(client, context):
    run_ingest(context, parking_feeds.list_feeds(context.city))

    assert sum(zone["properties"]["kind"] == "garage" for zone in list_features(client)) == 6


def test_zone_detail_has_availability_and_reports(client):
    zone = client.get("/zones/w-mifflin-st-300-L").json

    assert (zone["properties"]["name"], zone["availability"]["state"], zone["reports"]) == (
        "301–353 W Mifflin St",
        "unknown",
        [],
    )


def test_unknown_zone_returns_404(client):
    assert client.get("/zones/missing").status_code == 404


def test_meter_rule_carries_its_rate_limit_and_current_window(client):
    rule = get_rule(client, "w-mifflin-st-300-L", "meter")

    assert (rule["ratePerHour"], rule["timeLimitMin"], rule["windows"][0]) == (
        2,
        120,
        {"startsAt": "2027-01-11T14:00:00Z", "endsAt": "2027-01-12T00:00:00Z"},
    )


def test_permanent_ban_is_one_window_through_valid_until(client):
    assert client.get("/rules").json["validUntil"] == "2027-01-26T06:00:00Z"
    assert get_rule(client, "n-henry-st-100-L", "no_parking")["windows"] == [
        {"startsAt": "2027-01-10T06:00:00Z", "endsAt": "2027-01-26T06:00:00Z"}
    ]


def test_cached_rules_advance_at_the_city_midnight(client, clock):
    clock.time = datetime(2027, 1, 12, 5, 59, tzinfo=UTC)
    client.get("/rules")
    clock.advance(minutes=1)

    assert client.get("/rules").json["validUntil"] == "2027-01-27T06:00:00Z"


def test_nights_follow_the_city_date_not_the_utc_date(client, clock):
    clock.time = datetime(2027, 1, 12, 1, 0, tzinfo=UTC)

    nights = client.get("/city").json["alternateSide"]["nights"]

    assert [(night["date"], night["side"]) for night in nights[:2]] == [
        ("2027-01-11", "odd"),
        ("2027-01-12", "even"),
    ]


def test_city_names_each_source_with_its_last_fetch(client):
    assert client.get("/city").json["sources"][0] == {
        "name": "centerlines",
        "title": "Street centerlines",
        "publisher": "City of Madison",
        "url": "https://maps.cityofmadison.com/arcgis/rest/services/Public/OPEN_DATA_ENGR/MapServer/1",
        "lastSuccessAt": "2027-01-11T20:14:00Z",
    }


def test_source_with_raw_data_links_to_a_readable_page(client):
    urls = {source["name"]: source["url"] for source in client.get("/city").json["sources"]}

    assert urls["chargers"] == "https://afdc.energy.gov/stations"
