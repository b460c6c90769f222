import json

import pytest

from dev.feeds.adapter import FeedResponse, build_json_response
from dev.feeds.alerts import read_recorded_weather
from evenside.ingest.alert_feeds import load_weather_alerts
from evenside.ingest.alerts.weather import parse_weather_alerts
from evenside.services import alert_publishing

WEATHER_URL = "https://api.weather.gov/alerts/active"
RING = [[-89.4, 43.0], [-89.3, 43.0], [-89.3, 43.1], [-89.4, 43.0]]


def test_request_names_city_zones_and_contact(context, responders):
    requests = []
    responders[WEATHER_URL] = lambda request: (
        requests.append(request) or build_json_response({"features": []})
    )

    load_weather_alerts(context)

    assert requests[0].parameters == {"zone": "WIZ063,WIC025", "status": "actual"}
    assert requests[0].headers["User-Agent"] == "Evenside (developers@evenside.test)"


def test_alerts_are_listed_newest_first(poll_weather, build_feature, get_alerts):
    poll_weather(
        build_feature("A", event="Older", sent="2027-01-11T10:00:00-06:00"),
        build_feature("B", event="Newer", sent="2027-01-11T11:00:00-06:00"),
    )

    assert [alert["title"] for alert in get_alerts()] == ["Newer", "Older"]


@pytest.mark.parametrize(
    ("geometry", "expected_rings"),
    [
        (None, None),
        ({"type": "Polygon", "coordinates": [RING]}, [RING]),
        ({"type": "Polygon", "coordinates": [[[0, 0]]]}, None),
    ],
)
def test_missing_or_unreadable_geometry_means_whole_city(
    poll_weather, build_feature, get_alerts, geometry, expected_rings
):
    poll_weather(build_feature(geometry=geometry))

    assert get_alerts()[0]["areaRings"] == expected_rings


def test_unknown_severity_is_minor(poll_weather, build_feature, get_alerts):
    poll_weather(build_feature(severity="Unknown"))

    assert get_alerts()[0]["severity"] == "minor"


@pytest.mark.parametrize(
    ("ends", "expected_expiry"),
    [("2027-01-12T06:00:00-06:00", "2027-01-12T12:00:00Z"), (None, "2027-01-12T00:00:00Z")],
)
def test_expiry_is_ends_else_expires(
    poll_weather, build_feature, get_alerts, ends, expected_expiry
):
    poll_weather(build_feature(ends=ends, expires="2027-01-11T18:00:00-06:00"))

    assert get_alerts()[0]["expires"] == expected_expiry


@pytest.mark.parametrize("status", ["Test", "Exercise", "System", "Draft"])
def test_message_that_is_not_actual_is_dropped(poll_weather, build_feature, get_alerts, status):
    assert poll_weather(build_feature(status=status))
    assert get_alerts() == []


def test_bulletin_is_reflowed_and_summarized(poll_weather, build_feature, get_alerts):
    description = "SVRMKX\n\nA storm is\nnear.\n\n* WHAT...Large\nhail.\n\n* DETAILS...\n- A\n- B"
    poll_weather(build_feature(description=description))

    alert = get_alerts()[0]
    assert alert["body"] == "A storm is near.\n\nWhat: Large hail.\n\nDetails: - A\n- B"
    assert alert["summary"] == "Large hail."


def test_update_replaces_content_and_keeps_id(poll_weather, build_feature, get_alerts):
    poll_weather(build_feature("A"))
    alert_id = get_alerts()[0]["id"]

    poll_weather(build_feature("B", replaces="A", description="Calmer."))

    assert [(alert["id"], alert["body"]) for alert in get_alerts()] == [(alert_id, "Calmer.")]


def test_update_matches_through_expired_references(poll_weather, build_feature, get_alerts):
    poll_weather(build_feature("A"))
    alert_id = get_alerts()[0]["id"]
    parameters = {"expiredReferences": ["nws,A,2027-01-11T10:00:00Z nws,Z,2027-01-11T09:00:00Z"]}

    poll_weather(build_feature("C", replaces="B", parameters=parameters))

    assert [alert["id"] for alert in get_alerts()] == [alert_id]


def test_alert_and_its_update_in_one_poll_are_one_row(poll_weather, build_feature, get_alerts):
    poll_weather(build_feature("A"), build_feature("B", replaces="A", description="Calmer."))

    assert [alert["body"] for alert in get_alerts()] == ["Calmer."]


def test_two_updates_of_one_alert_are_two_rows(poll_weather, build_feature, get_alerts):
    poll_weather(build_feature("A"))
    updates = [build_feature(name, replaces="A", event=name) for name in ("B", "C")]

    poll_weather(*updates)
    poll_weather(*reversed(updates))

    assert sorted(alert["title"] for alert in get_alerts()) == ["B", "C"]


def test_stale_response_does_not_revert_update(poll_weather, build_feature, get_alerts, clock):
    original = build_feature("A")
    clock.advance(minutes=1)
    poll_weather(build_feature("B", replaces="A", description="Calmer."))

    poll_weather(original)

    assert [alert["body"] for alert in get_alerts()] == ["Calmer."]


def test_cancel_ends_alert(poll_weather, build_feature, get_alerts):
    poll_weather(build_feature("A"))

    poll_weather(build_feature("A"), build_feature("B", replaces="A", messageType="Cancel"))

    assert get_alerts() == []


def test_absence_from_successful_poll_ends_alert(poll_weather, build_feature, get_alerts):
    poll_weather(build_feature())

    assert poll_weather()
    assert get_alerts() == []


def test_alert_leaves_list_at_expiry(poll_weather, build_feature, get_alerts, clock):
    poll_weather(build_feature())

    clock.advance(hours=6)

    assert get_alerts() == []


@pytest.mark.parametrize(
    "response",
    [
        FeedResponse("", 500),
        FeedResponse('{"features": ['),
        FeedResponse('{"title": "Unexpected Problem"}'),
        FeedResponse('{"features": [{"properties": {}}]}'),
    ],
)
def test_failed_poll_keeps_list_and_check_time(
    client, poll_weather, build_feature, clock, response
):
    poll_weather(build_feature())
    clock.advance(minutes=20)

    assert not poll_weather(response=response)
    body = client.get("/alerts").json
    assert len(body["items"]) == 1
    assert body["checkedAt"] == {"weather": "2027-01-11T20:14:00Z", "city": None}


def test_bad_row_is_skipped_and_counted(build_feature):
    messages, summary = parse_weather_alerts({"features": [build_feature(), {"properties": 1}]})

    assert (len(messages), summary.read_count, summary.skipped_count) == (1, 2, 1)


def test_unchanged_poll_publishes_no_event(poll_weather, build_feature, monkeypatch):
    event_names = []
    monkeypatch.setattr(alert_publishing, "publish_event", lambda _, name: event_names.append(name))
    feature = build_feature(geometry={"type": "Polygon", "coordinates": [RING]})

    poll_weather(feature)
    poll_weather(feature)

    assert event_names == ["alerts"]


def test_all_recorded_alerts_parse(snapshot_directory, clock):
    messages, summary = parse_weather_alerts(read_recorded_weather(snapshot_directory, clock()))

    # The recording lists three ids twice.
    assert (len(messages), summary.read_count, summary.skipped_count) == (393, 396, 0)
    assert sum(message.area is not None for message in messages) == 71
    assert all(message.summary for message in messages)


def test_recorded_test_message_is_dropped(snapshot_directory, poll_weather, get_alerts):
    path = snapshot_directory / "nws/alert_feature_status_test_2026.json"

    assert poll_weather(json.loads(path.read_text()))
    assert get_alerts() == []
