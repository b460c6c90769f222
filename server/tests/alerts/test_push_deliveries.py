import pytest
from sqlalchemy import func, select

from evenside.ingest.alerts.weather import publish_weather_alerts
from evenside.models.place import Place
from evenside.models.push import PushDelivery, PushToken
from evenside.services.alerts import delete_old_alerts
from evenside.services.push_deliveries import dispatch_due_deliveries
from tests.concurrency import run_concurrently
from tests.factories import insert_record

EAST_SIDE = [[-89.36, 43.09], [-89.3, 43.09], [-89.3, 43.13], [-89.36, 43.13], [-89.36, 43.09]]
DOWNTOWN = [[-89.4, 43.06], [-89.37, 43.06], [-89.37, 43.08], [-89.4, 43.08], [-89.4, 43.06]]
ALERTS_OFF = {"enabled": False, "time": "19:00"}


@pytest.fixture
def run_push_job(context, gateway):
    """Run the push job and return the (token, title) of each message that it sent."""

    def dispatch_messages():
        gateway.attempts.clear()
        dispatch_due_deliveries(context)
        return sorted((message.token, message.notification.title) for message in gateway.attempts)

    return dispatch_messages


def add_place(context, user, kind, lat, lng):
    insert_record(context, Place, user, kind=kind, label=kind, lat=lat, lng=lng)


def count_rows(context, model):
    with context.begin() as session:
        return session.scalar(select(func.count()).select_from(model))


def test_only_premium_is_pushed_at_once(
    create_recipient, poll_weather, build_feature, run_push_job
):
    create_recipient("premium", is_premium=True)
    create_recipient("free")

    poll_weather(build_feature())

    assert run_push_job() == [("premium", "Wind Advisory")]


def test_every_phone_is_pushed_once_across_transactions(
    create_recipient, poll_weather, build_feature, run_push_job, monkeypatch
):
    monkeypatch.setattr("evenside.services.push_deliveries.TOKENS_PER_TRANSACTION", 2)
    tokens = ["e", "B", "d", "a", "C"]
    for token in tokens:
        create_recipient(token, is_premium=True)

    poll_weather(build_feature())

    assert run_push_job() == [(token, "Wind Advisory") for token in sorted(tokens)]


def test_free_user_gets_one_batch_per_quarter_hour(
    create_recipient, poll_weather, build_feature, run_push_job, clock
):
    create_recipient("free")
    clock.advance(minutes=1)
    first_feature = build_feature("A")
    poll_weather(first_feature)
    clock.advance(minutes=14, seconds=59)
    poll_weather(first_feature, build_feature("B"))
    assert run_push_job() == []

    clock.advance(seconds=1)

    assert run_push_job() == [("free", "2 new alerts")]


@pytest.mark.parametrize(
    ("severity", "urgency", "expected_count"),
    [
        ("Extreme", "Future", 1),
        ("Severe", "Immediate", 1),
        ("Severe", "Expected", 0),
        ("Moderate", "Immediate", 0),
    ],
)
def test_life_threatening_alert_reaches_free_user_at_once(
    create_recipient, poll_weather, build_feature, run_push_job, severity, urgency, expected_count
):
    create_recipient()

    poll_weather(build_feature(severity=severity, urgency=urgency))

    assert len(run_push_job()) == expected_count


def test_ended_alert_leaves_its_batch(
    create_recipient, poll_weather, build_feature, run_push_job, clock
):
    create_recipient("free")
    poll_weather(build_feature("A"), build_feature("B", event="Fog"))
    poll_weather(build_feature("B", event="Fog"))

    clock.advance(minutes=15)

    assert run_push_job() == [("free", "Fog")]


@pytest.mark.parametrize(
    ("severity", "expected_count"), [("Minor", 0), ("Moderate", 0), ("Severe", 1)]
)
def test_update_is_pushed_only_when_severity_rises(
    create_recipient, poll_weather, build_feature, run_push_job, severity, expected_count
):
    create_recipient(is_premium=True)
    poll_weather(build_feature("A", severity="Moderate"))
    assert len(run_push_job()) == 1

    poll_weather(build_feature("B", replaces="A", severity=severity))

    assert len(run_push_job()) == expected_count


def test_alert_missing_from_one_poll_is_not_pushed_again(
    create_recipient, poll_weather, build_feature, run_push_job, get_alerts
):
    create_recipient(is_premium=True)
    poll_weather(build_feature())
    run_push_job()

    poll_weather()
    poll_weather(build_feature())

    assert (len(get_alerts()), run_push_job()) == (1, [])


@pytest.mark.parametrize(
    ("ring", "expected_tokens"), [(EAST_SIDE, ["home", "work"]), (DOWNTOWN, ["no-place"])]
)
def test_polygon_alert_reaches_users_in_area(
    context, create_recipient, poll_weather, build_feature, run_push_job, ring, expected_tokens
):
    add_place(context, create_recipient("home"), "home", 43.11, -89.35)
    add_place(context, create_recipient("work"), "work", 43.11, -89.35)
    add_place(context, create_recipient("west"), "home", 43.06, -89.5)
    create_recipient("no-place")
    geometry = {"type": "Polygon", "coordinates": [ring]}

    poll_weather(build_feature(severity="Extreme", geometry=geometry))

    assert [token for token, _ in run_push_job()] == expected_tokens


def test_user_with_alerts_off_gets_no_delivery(
    client, context, create_recipient, poll_weather, build_feature
):
    user = create_recipient()
    client.put("/notification-preferences/alerts", json=ALERTS_OFF, headers=user.headers)

    poll_weather(build_feature())

    assert count_rows(context, PushDelivery) == 0


def test_turning_alerts_off_stops_queued_delivery(
    client, create_recipient, poll_weather, build_feature, run_push_job, clock
):
    user = create_recipient()
    poll_weather(build_feature())

    client.put("/notification-preferences/alerts", json=ALERTS_OFF, headers=user.headers)
    clock.advance(minutes=15)

    assert run_push_job() == []


def test_refused_push_is_retried_three_times(
    create_recipient, poll_weather, build_feature, run_push_job, gateway, clock
):
    create_recipient("phone", is_premium=True)
    gateway.results_by_token["phone"] = "refused"
    poll_weather(build_feature())

    attempt_counts = []
    for _ in range(6):
        attempt_counts.append(len(run_push_job()))
        clock.advance(seconds=30)

    assert attempt_counts == [1, 1, 1, 1, 0, 0]


def test_invalid_token_is_removed(
    context, create_recipient, poll_weather, build_feature, run_push_job, gateway
):
    create_recipient("phone", is_premium=True)
    gateway.results_by_token["phone"] = "invalid_token"
    poll_weather(build_feature())

    run_push_job()

    assert count_rows(context, PushToken) == 0


def test_crash_during_send_loses_no_delivery(
    create_recipient, poll_weather, build_feature, run_push_job, gateway, monkeypatch
):
    def raise_error(session, messages):
        raise ConnectionError

    create_recipient("phone", is_premium=True)
    poll_weather(build_feature())
    with monkeypatch.context() as patch, pytest.raises(ConnectionError):
        patch.setattr(gateway, "send", raise_error)
        run_push_job()

    assert (run_push_job(), run_push_job()) == ([("phone", "Wind Advisory")], [])


def test_concurrent_ingest_and_dispatch_send_each_delivery_once(
    context, create_recipient, build_feature, gateway
):
    for _ in range(20):
        create_recipient(is_premium=True)

    def ingest_and_dispatch(index):
        publish_weather_alerts(context, "weather", {"features": [build_feature()]})
        dispatch_due_deliveries(context)

    run_concurrently(ingest_and_dispatch, request_count=8)

    tokens = [message.token for message in gateway.attempts]
    assert (len(tokens), len(set(tokens))) == (20, 20)


@pytest.mark.parametrize(("day_count", "expected_count"), [(7, 1), (8, 0)])
def test_deliveries_are_pruned_7_days_after_alert_ends(
    context, create_recipient, poll_weather, build_feature, clock, day_count, expected_count
):
    create_recipient()
    poll_weather(build_feature())
    clock.advance(days=day_count)

    delete_old_alerts(context)

    assert count_rows(context, PushDelivery) == expected_count
