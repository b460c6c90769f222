from uuid import uuid4

import pytest
from sqlalchemy import MetaData, select

from evenside.models.alert import Alert
from evenside.models.push import PushDelivery
from evenside.models.sign_in import OAuthFlow
from tests.route_examples import build_bodies, create_rows


@pytest.fixture
def tables(engine):
    """The tables of the migrated database, whether or not they have a model."""
    metadata = MetaData()
    metadata.reflect(engine)
    return metadata.sorted_tables


@pytest.fixture
def user_tables(tables):
    """The tables from which a chain of foreign keys leads to profiles."""
    names = {"profiles"}
    for table in tables:
        if any(key.column.table.name in names for key in table.foreign_keys):
            names.add(table.name)
    return [table for table in tables if table.name in names]


@pytest.fixture
def other_user(sample_district, create_user):
    return create_user()


@pytest.fixture
def populated_user(other_user, client, context, user):
    """A user with a row in every user table. `other_user` has one report."""

    def send(method, path, body=None, sender=user):
        response = client.open(path, method=method, json=body, headers=sender.headers)
        assert response.status_code < 300, (path, response.json)

    create_rows(client, user)
    report = build_bodies(None)["/reports"] | {"note": "By the hydrant"}
    send("POST", "/reports", report, other_user)
    send("POST", f"/reports/{report['id']}/flag")
    send("POST", "/premium/receipts", {"receipt": f"fake/{uuid4()}/2027-02-10T20:14:00Z"})
    send("PUT", "/notification-preferences/sweeping", {"enabled": True, "time": "18:30"})

    now = context.get_time()
    with context.begin() as session:
        delivery = PushDelivery(
            id=uuid4(),
            token="installation",
            alert_id=session.scalar(select(Alert.id)),
            state="pending",
            due_at=now,
            next_attempt_at=now,
            refusal_count=0,
        )
        flow = OAuthFlow(
            provider="google",
            client_hash="",
            nonce="",
            pkce_verifier="",
            app_verifier_hash="",
            email=user.email,
            created_at=now,
        )
        session.add_all([delivery, flow])
    return user
