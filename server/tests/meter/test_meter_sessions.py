from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, update
from sqlalchemy.exc import IntegrityError

from evenside.models.meter_session import MeterSession
from evenside.models.zone import Zone
from tests.concurrency import run_concurrently
from tests.route_examples import ZONE_ID, build_bodies


def build_instant(time):
    return f"2027-01-11T{time}:00-06:00"


def build_body(start="14:14", expiry="15:14", **fields):
    times = {"startedAt": build_instant(start), "expiresAt": build_instant(expiry)}
    return {"id": str(uuid4()), **times, **fields}


@pytest.fixture
def post_session(app, user):
    return lambda body: app.test_client().post("/meter-sessions", json=body, headers=user.headers)


@pytest.fixture
def put_session(client, user):
    return lambda body, **changes: client.put(
        f"/meter-sessions/{body['id']}", json=body | changes, headers=user.headers
    )


@pytest.fixture
def list_sessions(client, user):
    def list_by_start():
        items = client.get("/meter-sessions", headers=user.headers).json["items"]
        return sorted(items, key=lambda item: item["startedAt"])

    return list_by_start


@pytest.fixture
def create_vehicle(client, user):
    return lambda: client.post(
        "/vehicles", json=build_bodies(None)["/vehicles"], headers=user.headers
    ).json["id"]


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_state"),
    [(14, "active"), (15, "reminded"), (19, "reminded"), (20, "expired")],
)
def test_state_follows_clock(post_session, list_sessions, clock, elapsed_minutes, expected_state):
    post_session(build_body(expiry="14:34", reminderLeadMin=5))

    clock.advance(minutes=elapsed_minutes)

    assert list_sessions()[0]["state"] == expected_state


@pytest.mark.parametrize("expiry", ["14:19", "14:24"])
def test_create_rejects_lead_not_less_than_paid_minutes(post_session, list_sessions, expiry):
    response = post_session(build_body(expiry=expiry, reminderLeadMin=10))

    assert (response.status_code, list(response.json["fields"])) == (422, ["reminderLeadMin"])
    assert list_sessions() == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("expiresAt", build_instant("14:14")),
        ("expiresAt", "2027-01-26T00:00:00Z"),
        ("endedAt", build_instant("14:13")),
    ],
)
def test_create_rejects_inconsistent_times(post_session, field, value):
    response = post_session(build_body(**{field: value}))

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_create_returns_404_for_unknown_zone(post_session):
    assert post_session(build_body(zoneId="missing")).status_code == 404


@pytest.mark.parametrize("has_vehicle", [True, False])
def test_concurrent_starts_create_one_session(post_session, create_vehicle, has_vehicle):
    vehicle_id = create_vehicle() if has_vehicle else None

    statuses = run_concurrently(
        lambda _: post_session(build_body(vehicleId=vehicle_id)).status_code
    )

    assert sorted(statuses) == [201] + [409] * 19


def test_database_rejects_second_running_session(post_session, context):
    post_session(build_body("12:00", "13:00"))
    post_session(build_body())

    with pytest.raises(IntegrityError), context.begin() as session:
        session.execute(update(MeterSession).values(state="reminded"))


def test_each_vehicle_has_its_own_slot(post_session, create_vehicle):
    vehicle_ids = [create_vehicle(), create_vehicle(), None]

    responses = [post_session(build_body(vehicleId=vehicle_id)) for vehicle_id in vehicle_ids]

    assert [response.status_code for response in responses] == [201, 201, 201]


def test_start_marks_overdue_session_expired(post_session, clock, context):
    post_session(build_body())
    clock.advance(minutes=60)

    post_session(build_body("15:14", "16:14"))

    with context.begin() as session:
        states = session.scalars(select(MeterSession.state).order_by(MeterSession.started_at))
        assert states.all() == ["expired", "active"]


def test_start_succeeds_when_phone_clock_is_ahead(post_session):
    post_session(build_body("14:00", "14:15"))

    assert post_session(build_body("14:16", "15:16")).status_code == 201


def test_replayed_create_keeps_later_extension(post_session, put_session, list_sessions):
    body = build_body()
    post_session(body)
    put_session(body, expiresAt=build_instant("15:44"))

    post_session(body)

    assert [item["expiresAt"] for item in list_sessions()] == ["2027-01-11T21:44:00Z"]


def test_replayed_extension_applies_once(post_session, put_session):
    body = build_body()
    post_session(body)

    put_session(body, expiresAt="2027-01-11T21:44:00Z")
    response = put_session(body, expiresAt="2027-01-11T21:44:00Z")

    assert response.json["expiresAt"] == "2027-01-11T21:44:00Z"


def test_extension_returns_reminded_session_to_active(post_session, put_session, clock):
    body = build_body(reminderLeadMin=10)
    post_session(body)
    clock.advance(minutes=55)

    assert put_session(body, expiresAt=build_instant("15:44")).json["state"] == "active"


def test_extension_of_expired_session_returns_409_when_slot_is_taken(post_session, put_session):
    body = build_body("12:00", "13:00")
    post_session(body)
    post_session(build_body())

    assert put_session(body, expiresAt=build_instant("15:00")).status_code == 409


def test_late_extension_does_not_restart_ended_session(post_session, put_session):
    body = build_body()
    post_session(body)
    put_session(body, endedAt=build_instant("14:14"))

    assert put_session(body, expiresAt=build_instant("16:00")).json["state"] == "ended"


def test_offline_sessions_replay_in_order(post_session, put_session, list_sessions):
    first, second, third = (
        build_body("09:00", "15:00"),
        build_body("10:00", "11:00"),
        build_body("14:00", "16:00"),
    )

    post_session(first)
    put_session(first, endedAt=build_instant("09:50"))
    post_session(second)
    post_session(third)

    assert [item["state"] for item in list_sessions()] == ["ended", "expired", "active"]


def test_ended_session_is_stored_while_another_runs(post_session):
    post_session(build_body())

    response = post_session(build_body("09:00", "15:00", endedAt=build_instant("09:50")))

    assert (response.status_code, response.json["state"]) == (201, "ended")


def test_deleting_vehicle_keeps_its_running_session(
    client, user, post_session, create_vehicle, list_sessions
):
    vehicle_id = create_vehicle()
    post_session(build_body(vehicleId=vehicle_id))
    post_session(build_body())

    client.delete(f"/vehicles/{vehicle_id}", headers=user.headers)

    assert [(row["vehicleId"], row["state"]) for row in list_sessions()] == [(None, "active")] * 2


def test_session_keeps_zone_name_and_rate(sample_district, post_session, list_sessions, context):
    post_session(build_body(zoneId=ZONE_ID))

    with context.begin() as session:
        session.execute(update(Zone).values(name="Renamed", rate_per_hour=9))

    [item] = list_sessions()
    assert (item["zoneName"], item["ratePerHour"]) == ("301–353 W Mifflin St", 2.0)


def test_list_excludes_sessions_older_than_30_days(post_session, list_sessions):
    started_at = datetime.fromisoformat(build_instant("12:00"))
    for age_days in (29, 31):
        start = started_at - timedelta(days=age_days)
        expiry = start + timedelta(hours=1)
        post_session(build_body(startedAt=start.isoformat(), expiresAt=expiry.isoformat()))

    assert [item["startedAt"] for item in list_sessions()] == ["2026-12-13T18:00:00Z"]


def test_list_includes_old_session_on_ticket_date(client, user, post_session, list_sessions):
    ticket = build_bodies(None)["/tickets"] | {"issuedOn": "2026-10-05"}
    client.post("/tickets", json=ticket, headers=user.headers)

    post_session(build_body(startedAt="2026-10-06T01:00:00Z", expiresAt="2026-10-06T02:00:00Z"))

    assert len(list_sessions()) == 1
