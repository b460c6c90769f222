from datetime import timedelta

import pytest
from sqlalchemy import text

from evenside.ingest.feed import Feed, FeedSummary
from evenside.ingest.runner import run_ingest
from evenside.services.feed_statuses import load_feed_statuses


@pytest.fixture(autouse=True)
def add_default_street(city):
    city.add_street()
    city.add_sign("2HR 8A-6P")


def add_streets(city, street_ids):
    for index, street_id in enumerate(street_ids, start=1):
        city.add_street(street_id, [(0, 100 * index), (200, 100 * index)])


def list_row_versions(context):
    tables = ("zones", "parking_rules", "feed_snapshots")
    with context.begin() as session:
        return [session.scalars(text(f"SELECT xmin::text FROM {table}")).all() for table in tables]


def test_failed_feed_keeps_its_rules_while_others_update(city):
    city.ingest()
    city.failing_feeds = {"restrictions"}
    city.add_sweeping("No Parking 8AM-12PM Thursdays")

    assert city.ingest() == ["restrictions"]
    assert city.list_descriptions("A-L") == ["2-hour limit", "Street sweeping"]


def test_feed_that_lost_over_half_its_rows_keeps_the_old_zones(city):
    add_streets(city, "BC")
    city.ingest()
    city.remove_last_street()
    city.remove_last_street()

    assert city.ingest() == ["centerlines"]
    assert len(city.list_zone_ids()) == 6


def test_bad_rows_are_skipped_and_counted(city):
    city.add_street("B", [(0, 100), (0, 100)])
    city.add_street("A", [(0, 200), (200, 200)])
    city.ingest()

    assert (city.output[0], city.list_zone_ids()) == (
        "centerlines: 3 read, 2 skipped",
        ["A-L", "A-R"],
    )


def test_rate_is_unknown_inside_the_meter_extent_until_meters_load(city):
    city.add_street("B", [(0, 5000), (200, 5000)])
    city.failing_feeds = {"meters"}
    city.ingest()

    zones = [city.get_properties(zone_id) for zone_id in ("A-L", "B-L")]
    assert [(zone["ratePerHour"], zone["mayHaveMeter"]) for zone in zones] == [
        (None, True),
        (0, False),
    ]


@pytest.mark.parametrize("feed_name", ["restrictions", "sweeping"])
def test_zones_have_an_unparsed_rule_until_a_sign_feed_loads(city, feed_name):
    city.failing_feeds = {feed_name}
    city.ingest()

    assert [rule["kind"] for rule in city.list_rules("A-R")] == ["unparsed"]


def test_alternate_side_applies_everywhere_until_the_polygon_loads(city):
    city.exempt_area = (-50, -50, 300, 50)
    city.failing_feeds = {"snow-emergency-zone"}
    city.ingest()

    assert city.get_properties("A-L")["sideRule"] == "odd_even"


def test_data_age_counts_from_the_oldest_successful_fetch(city, client, clock):
    city.ingest()
    clock.advance(days=8)
    city.failing_feeds = {"sweeping"}
    city.ingest()

    assert client.get("/city").json["dataUpdatedAt"] == "2027-01-11T20:14:00Z"


def test_zone_that_leaves_the_feed_is_retired_with_its_name(city, client):
    add_streets(city, "B")
    city.ingest()
    city.remove_last_street()
    city.ingest()

    zone = client.get("/zones/B-L").json
    assert city.list_zone_ids() == ["A-L", "A-R"]
    assert (zone["isRetired"], zone["properties"]["name"]) == (True, "102–150 W Alder St")


def test_retired_zone_that_returns_is_active(city):
    add_streets(city, "B")
    city.ingest()
    city.remove_last_street()
    city.ingest()
    add_streets(city, "B")
    city.ingest()

    assert city.list_zone_ids() == ["A-L", "A-R", "B-L", "B-R"]


def test_unchanged_ingest_rewrites_no_row(city, context, clock):
    city.ingest()
    row_versions = list_row_versions(context)
    clock.advance(days=1)
    city.ingest()

    assert list_row_versions(context) == row_versions


def test_changed_sign_changes_the_data_version(city, client):
    city.ingest()
    data_version = client.get("/city").json["dataVersion"]
    city.add_sign("NP 4P-6P")
    city.ingest()

    assert client.get("/city").json["dataVersion"] != data_version


def test_feed_whose_rebuild_fails_is_not_fresh(context):
    def fail_rebuild(context):
        raise ValueError("invalid geometry")

    feed = Feed("a", "A", "City", "", timedelta(days=1), lambda _: FeedSummary(1), (fail_rebuild,))

    assert run_ingest(context, [feed]) == [feed]
    assert load_feed_statuses(context)["a"].last_success_at is None
