from datetime import timedelta
from uuid import uuid4

import pytest

from tests.reports.zones import ODD_SIDE, insert_zones


@pytest.fixture
def zones(context):
    insert_zones(context)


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
