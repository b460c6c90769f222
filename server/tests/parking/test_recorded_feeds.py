"""The ingest of recorded Madison files. These tests run only when FEED_SNAPSHOT_DIR is set."""

import pytest
from shapely import Point
from shapely.geometry import shape

from dev.app import build_dependencies
from dev.clock import FrozenClock
from dev.feeds.arcgis import read_features
from dev.feeds.dane_county_crs import convert_to_position
from dev.settings import DevelopmentSettings
from dev.table_snapshot import restore_snapshot
from evenside.context import get_context
from evenside.ingest import parking_feeds
from evenside.ingest.runner import run_ingest
from evenside.rules.signs.restrictions import parse_sign
from tests.factories import create_test_app
from tests.madison import FOOTBALL_SEASON

SNAPSHOT_DIRECTORY = DevelopmentSettings().snapshot_directory

pytestmark = pytest.mark.skipif(not SNAPSHOT_DIRECTORY, reason="FEED_SNAPSHOT_DIR is not set")


@pytest.fixture(scope="module")
def recorded_client(base_settings, engine):
    settings = base_settings.model_copy(update={"feed_snapshot_dir": SNAPSHOT_DIRECTORY})
    app = create_test_app(settings, build_dependencies(settings, FrozenClock()), engine)
    context = get_context(app)
    restore_snapshot(engine, None)
    failed_feeds = run_ingest(context, parking_feeds.list_feeds(context.city))
    assert [feed.name for feed in failed_feeds] == ["meters"]
    return app.test_client()


@pytest.fixture(scope="module")
def zones(recorded_client):
    return recorded_client.get("/zones").json["features"]


@pytest.fixture(scope="module")
def list_rules(recorded_client):
    rules = recorded_client.get("/rules").json["items"]
    return lambda zone, kind: [
        rule for rule in rules if rule["id"] in zone["ruleIds"] and rule["kind"] == kind
    ]


def get_zone(zones, street_name, hundred, side):
    (zone,) = (
        properties
        for properties in (zone["properties"] for zone in zones)
        if properties["name"].endswith(street_name)
        and properties["side"] == side
        and properties["name"].split()[0].split("–")[0] in map(str, range(hundred, hundred + 100))
    )
    return zone


def find_nearest_zone(zones, lng, lat):
    point = Point(lng, lat)
    return min(zones, key=lambda zone: shape(zone["geometry"]).distance(point))["properties"]


def test_recorded_files_yield_over_15000_block_faces(zones):
    assert len(zones) > 15_000


def test_odd_side_of_600_e_mifflin_is_swept_on_thursday_mornings(zones, list_rules):
    (rule,) = list_rules(get_zone(zones, "E Mifflin St", 600, "odd"), "sweeping")

    assert (rule["scheduleText"], rule["windows"][0]) == (
        "Thursdays, 8 AM–noon",
        {"startsAt": "2027-01-14T14:00:00Z", "endsAt": "2027-01-14T18:00:00Z"},
    )


def test_odd_side_of_2500_coolidge_is_closed_on_even_dates(zones, list_rules):
    (rule,) = list_rules(get_zone(zones, "Coolidge St", 2500, "odd"), "alt_side")

    assert rule["windows"][1:3] == [
        {"startsAt": "2027-01-12T07:00:00Z", "endsAt": "2027-01-12T13:00:00Z"},
        {"startsAt": "2027-01-14T07:00:00Z", "endsAt": "2027-01-14T13:00:00Z"},
    ]


def test_capitol_square_is_exempt(zones, list_rules):
    zone = find_nearest_zone(zones, -89.3842, 43.0747)

    assert (zone["isAltSideExempt"], list_rules(zone, "alt_side")[0]["windows"]) == (True, [])


def test_capitol_square_may_have_a_meter(zones):
    zone = find_nearest_zone(zones, -89.3842, 43.0747)

    assert (zone["mayHaveMeter"], zone["ratePerHour"]) == (True, None)


def test_garage_at_218_e_mifflin_is_on_the_even_side(zones):
    assert find_nearest_zone(zones, -89.383065, 43.077208)["name"] == "202–218 E Mifflin St"


def test_accessible_space_on_100_e_wilson_is_a_note(zones):
    zone = find_nearest_zone(zones, *convert_to_position(822426.79, 482552.17))

    assert zone["name"].endswith("E Wilson St")
    assert "Accessible parking on part of this block" in zone["notes"]


def test_no_zone_is_a_highway_or_a_ramp(zones):
    words = {word for zone in zones for word in zone["properties"]["name"].split()}

    assert words & {"Ramp", "Alley", "USH", "STH", "I"} == set()


@pytest.mark.parametrize(
    "file_name",
    [
        "street_parking_restrictions.geojson.gz",
        "street_parking_restrictions_without_type.geojson.gz",
    ],
)
def test_parser_reads_99_percent_of_the_rows_that_have_a_code(file_name):
    features = read_features(SNAPSHOT_DIRECTORY / "madison" / file_name)
    signs = [
        parse_sign(code, feature["properties"].get("Restr_txt_full") or "", None, FOOTBALL_SEASON)
        for feature in features
        if (code := feature["properties"]["Restriction"])
    ]

    parsed_count = sum(all(rule.kind != "unparsed" for rule in sign.rules) for sign in signs)
    assert parsed_count / len(signs) >= 0.99
