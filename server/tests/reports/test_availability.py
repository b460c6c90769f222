import pytest
from sqlalchemy import update

from evenside.models.zone import Zone
from evenside.services.availability_scores import recompute_all_availability
from tests.concurrency import run_concurrently
from tests.reports.zones import EVEN_SIDE


def test_one_report_leaves_zone_unknown(post_report, get_availability):
    post_report("open")

    assert get_availability()["state"] == "unknown"


def test_two_open_reports_make_zone_open(post_report, client):
    post_report("open", age_minutes=10)
    post_report("open")

    assert client.get("/availability").json["items"] == [
        {
            "zoneId": "odd",
            "state": "open",
            "score": 1.0,
            "lat": 43.07005,
            "lng": -89.3895,
            "computedAt": "2027-01-11T20:14:00Z",
            "expiresAt": "2027-01-11T21:04:00Z",
            "garageName": None,
            "vacantCount": None,
        }
    ]


@pytest.mark.parametrize(
    ("reports", "expected_state", "expected_score"),
    [
        ([("open", 18)] * 3 + [("full", 18)] * 2, "open", 0.6),
        ([("few", 18)] * 3 + [("full", 18)] * 2, "limited", 0.3),
        ([("few", 0), ("few", 0)], "limited", 0.5),
        ([("few", 0), ("full", 0)], "full", 0.25),
        ([("open", 0), ("full", 45)], "open", 0.8),
        ([("open", 45), ("full", 0)], "full", 0.2),
        ([("open", 0.5), ("full", 20)], "limited", 0.6),
    ],
)
def test_score_is_mean_weighted_by_age(
    post_report, get_availability, reports, expected_state, expected_score
):
    for status, age_minutes in reports:
        post_report(status, age_minutes=age_minutes)

    availability = get_availability()

    assert (availability["state"], availability["score"]) == (expected_state, expected_score)


def test_reports_do_not_affect_opposite_side(post_report, get_availability):
    post_report("open")
    post_report("open", **EVEN_SIDE)

    assert get_availability("odd")["state"] == "unknown"


@pytest.mark.parametrize(("age_seconds", "expected_state"), [(3599, "open"), (3600, "unknown")])
def test_job_excludes_reports_at_60_minutes(
    post_report, context, clock, get_availability, age_seconds, expected_state
):
    post_report()
    post_report()
    clock.advance(seconds=age_seconds)

    recompute_all_availability(context)

    assert get_availability()["state"] == expected_state


def test_availability_expires_when_job_does_not_run(post_report, clock, get_availability):
    post_report()
    post_report()
    clock.advance(minutes=60)

    assert get_availability()["state"] == "unknown"


def test_availability_times_round_down_to_whole_seconds(post_report, clock, client):
    clock.advance(milliseconds=900)
    post_report()
    post_report()

    [item] = client.get("/availability").json["items"]

    assert (item["computedAt"], item["expiresAt"]) == (
        "2027-01-11T20:14:00Z",
        "2027-01-11T21:14:00Z",
    )


def test_job_reweights_aging_reports(post_report, context, clock, get_availability):
    post_report("full", age_minutes=10)
    post_report("open")
    clock.advance(minutes=40)

    recompute_all_availability(context)

    assert get_availability()["score"] == 0.67


def test_job_writes_no_unchanged_row(post_report, context, clock):
    post_report()
    post_report()
    clock.advance(minutes=5)

    assert recompute_all_availability(context) == 0


def test_job_removes_retired_zone(post_report, context, clock, get_availability):
    post_report()
    post_report()
    with context.begin() as session:
        session.execute(update(Zone).values(retired_at=clock()))

    recompute_all_availability(context)

    assert get_availability()["state"] == "unknown"


def test_concurrent_reports_all_count(post_report, create_user, get_availability):
    authors = [create_user() for _ in range(20)]

    run_concurrently(
        lambda index: post_report("open" if index < 7 else "full", author=authors[index])
    )

    assert get_availability()["score"] == 0.35


def test_report_publishes_changed_zone(post_report, read_events):
    post_report()
    post_report()

    [event] = read_events("availability")

    assert [(item["zoneId"], item["state"]) for item in event["items"]] == [("odd", "open")]


def test_job_publishes_removed_zone(post_report, context, clock, read_events):
    post_report()
    post_report()
    read_events("availability")
    clock.advance(minutes=60)

    recompute_all_availability(context)

    assert read_events("availability") == [{"items": [], "removedZoneIds": ["odd"]}]


def test_unchanged_availability_returns_304(client):
    etag = client.get("/availability").headers["ETag"]

    assert client.get("/availability", headers={"If-None-Match": etag}).status_code == 304
