from uuid import UUID

import pytest

from evenside.models.report import Report
from evenside.services.reports import anonymize_user_reports
from tests.reports.zones import EVEN_SIDE, NO_ZONE

REPORT_ID = "00000000-0000-4000-8000-000000000001"


def test_create_report_returns_nearest_zone_and_its_pin(post_report):
    response = post_report("few", id=REPORT_ID, note=" By the library ")

    assert response.status_code == 201
    assert response.json == {
        "id": REPORT_ID,
        "zoneId": "odd",
        "lat": 43.07005,
        "lng": -89.3895,
        "status": "few",
        "note": "By the library",
        "observedAt": "2027-01-11T20:14:00Z",
    }


@pytest.mark.parametrize(
    ("fields", "expected_zone_id"),
    [
        (EVEN_SIDE, "even"),
        ({"zoneId": "even"}, "even"),
        ({"zoneId": "distant"}, "odd"),
        ({"zoneId": "missing"}, "odd"),
        ({"lat": 43.06974}, "odd"),
        ({"lat": 43.06972}, None),
    ],
)
def test_create_report_assigns_zone_within_30_meters(post_report, fields, expected_zone_id):
    assert post_report(**fields).json["zoneId"] == expected_zone_id


def test_reports_without_zone_snap_to_grid(post_report, client):
    post_report(lat=43.10011, lng=-89.30011)
    post_report(lat=43.10022, lng=-89.30022)

    items = client.get("/reports").json["items"]

    assert len({(item["lat"], item["lng"]) for item in items}) == 1
    assert items[0]["lat"] == pytest.approx(43.1001, abs=0.00045)
    assert items[0]["lng"] == pytest.approx(-89.3001, abs=0.00062)


def test_replayed_report_creates_one_row(post_report, user, client):
    post_report(author=user, id=REPORT_ID)

    assert post_report(author=user, id=REPORT_ID).status_code == 201
    assert len(client.get("/reports").json["items"]) == 1


def test_other_users_report_id_returns_404(post_report):
    post_report(id=REPORT_ID)

    assert post_report(id=REPORT_ID).status_code == 404


def test_queued_report_keeps_observation_time(post_report):
    assert post_report(age_minutes=59).json["observedAt"] == "2027-01-11T19:15:00Z"


def test_future_observation_time_is_clamped(post_report):
    assert post_report(age_minutes=-30).json["observedAt"] == "2027-01-11T20:14:00Z"


def test_report_aged_60_minutes_is_rejected(post_report):
    response = post_report(age_minutes=60)

    assert (response.status_code, response.json["code"]) == (422, "report_expired")


def test_note_accepts_140_emoji(post_report):
    assert post_report(note="🚗" * 140).status_code == 201


@pytest.mark.parametrize(
    ("name", "value"), [("note", "x" * 141), ("status", "limited"), ("lat", 91), ("lng", None)]
)
def test_invalid_field_returns_422(post_report, name, value):
    response = post_report(**{name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [name])


def test_recent_reports_are_newest_first_within_60_minutes(post_report, client, clock):
    post_report(note="expired", age_minutes=55)
    post_report(note="older", age_minutes=20)
    post_report(note="newer", **NO_ZONE)
    clock.advance(minutes=5)

    assert [item["note"] for item in client.get("/reports").json["items"]] == ["newer", "older"]


def test_zone_reports_mark_own_and_flagged(post_report, client, user):
    post_report(author=user)
    flagged_id = post_report(age_minutes=1).json["id"]
    post_report(**EVEN_SIDE)
    client.post(f"/reports/{flagged_id}/flag", headers=user.headers)

    items = client.get("/zones/odd/reports", headers=user.headers).json["items"]

    assert [(item["isOwn"], item["isFlagged"]) for item in items] == [(True, False), (False, True)]


def test_guest_does_not_own_anonymized_report(post_report, client, context, user):
    post_report(author=user)
    with context.begin() as session:
        anonymize_user_reports(session, user.id)

    assert client.get("/zones/odd/reports").json["items"][0]["isOwn"] is False


def test_anonymize_removes_author_note_and_exact_position(post_report, context, user):
    post_report(author=user, id=REPORT_ID, note="Outside my house")

    with context.begin() as session:
        anonymize_user_reports(session, user.id)
        report = session.get(Report, UUID(REPORT_ID))

    assert (report.user_id, report.note, report.lat, report.lng) == (None, "", 43.07005, -89.3895)


def test_create_report_publishes_public_report(post_report, read_events):
    response = post_report(id=REPORT_ID)

    assert read_events("reports") == [{"id": REPORT_ID, "zoneId": "odd", "report": response.json}]
