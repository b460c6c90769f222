from datetime import timedelta
from uuid import uuid4

import psycopg
import pytest

from evenside.realtime.events import CHANNEL, Event
from tests.reports.zones import ODD_SIDE, insert_zones


@pytest.fixture
def zones(context):
    insert_zones(context)


@pytest.fixture
def moderator(create_user):
    return create_user(role="moderator", auth_subject="mod@example.test")


@pytest.fixture
def post_report(app, zones, create_user, clock):
    """Post a report on the odd side, by a new user unless `author` is given."""

    def post(status="open", *, author=None, age_minutes=0, **fields):
        body = {
            "id": str(uuid4()),
            "status": status,
            "observedAt": (clock() - timedelta(minutes=age_minutes)).isoformat(),
            **ODD_SIDE,
            **fields,
        }
        headers = (author or create_user()).headers
        return app.test_client().post("/reports", json=body, headers=headers)

    return post


@pytest.fixture
def add_flags(client, create_user):
    def add(report_id, flag_count):
        flaggers = [create_user() for _ in range(flag_count)]
        for flagger in flaggers:
            response = client.post(f"/reports/{report_id}/flag", headers=flagger.headers)
            assert response.status_code == 204
        return flaggers

    return add


@pytest.fixture
def get_availability(client):
    def get(zone_id="odd"):
        items = client.get("/availability").json["items"]
        unknown = {"state": "unknown", "score": None}
        return next((item for item in items if item["zoneId"] == zone_id), unknown)

    return get


@pytest.fixture
def read_events(database_url):
    """Return the payloads of the events named `name` that were committed since the last call."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {CHANNEL}")

        def read(name):
            # Notifications arrive in commit order, so the sentinel follows all earlier ones.
            connection.execute(f"NOTIFY {CHANNEL}, 'sentinel'")
            events = []
            for notification in connection.notifies(timeout=5):
                if notification.payload == "sentinel":
                    break
                events.append(Event.model_validate_json(notification.payload))
            return [event.payload for event in events if event.name == name]

        yield read
