import json
from dataclasses import replace
from unittest.mock import ANY

import psycopg
import pytest

from evenside.clients.push_gateway import LiveConnectionGateway
from evenside.realtime.events import CHANNEL
from evenside.services.push_deliveries import dispatch_due_deliveries
from evenside.services.push_tokens import delete_idle_tokens


def register_token(client, user, token="phone"):
    body = {"token": token, "platform": "android"}
    return client.post("/push-tokens", json=body, headers=user.headers)


def collect_notifications(client, user, token="phone"):
    return client.get(f"/push-tokens/{token}/notifications", headers=user.headers)


def list_notifications(client, user):
    return collect_notifications(client, user).json["items"]


def acknowledge_deliveries(client, user, delivery_ids, token="phone"):
    body = {"deliveryIds": delivery_ids}
    return client.post(f"/push-tokens/{token}/acknowledgements", json=body, headers=user.headers)


@pytest.fixture
def recipient(create_recipient, poll_weather, build_feature):
    """A premium user whose token "phone" has one due delivery."""
    user = create_recipient("phone", is_premium=True)
    poll_weather(build_feature())
    return user


def test_closed_app_collects_sent_notification(client, context, recipient, get_alerts):
    dispatch_due_deliveries(context)

    assert list_notifications(client, recipient) == [
        {
            "deliveryIds": [ANY],
            "title": "Wind Advisory",
            "body": "West winds 20 to 30 mph with gusts up to 45 mph.",
            "alertId": get_alerts()[0]["id"],
        }
    ]


def test_free_user_cannot_collect_before_batch(
    client, create_recipient, poll_weather, build_feature
):
    user = create_recipient("phone")
    poll_weather(build_feature())

    assert list_notifications(client, user) == []


def test_severe_alert_is_not_merged_into_batch(client, recipient, poll_weather, build_feature):
    blizzard = build_feature("C", event="Blizzard Warning", severity="Severe")
    poll_weather(build_feature("A"), build_feature("B"), blizzard)

    titles = [item["title"] for item in list_notifications(client, recipient)]
    assert titles == ["Blizzard Warning", "2 new alerts"]


def test_acknowledged_delivery_is_neither_collected_nor_sent(client, context, recipient, gateway):
    acknowledge_deliveries(
        client, recipient, list_notifications(client, recipient)[0]["deliveryIds"]
    )
    dispatch_due_deliveries(context)

    assert (list_notifications(client, recipient), list(gateway.attempts)) == ([], [])


def test_acknowledgement_ignores_other_token_deliveries(client, recipient, user):
    register_token(client, user, "other")
    delivery_ids = list_notifications(client, recipient)[0]["deliveryIds"]

    acknowledge_deliveries(client, user, delivery_ids, "other")

    assert len(list_notifications(client, recipient)) == 1


def test_other_user_token_returns_404(client, recipient, user):
    responses = [
        collect_notifications(client, user),
        acknowledge_deliveries(client, user, []),
        client.delete("/push-tokens/phone", headers=user.headers),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


def test_repeated_registration_keeps_deliveries(client, recipient):
    register_token(client, recipient)

    assert len(list_notifications(client, recipient)) == 1


def test_token_moves_to_new_account_without_deliveries(client, recipient, user):
    register_token(client, user)

    assert collect_notifications(client, recipient).status_code == 404
    assert list_notifications(client, user) == []


def test_unregistered_token_gets_no_push(client, context, recipient, gateway):
    assert client.delete("/push-tokens/phone", headers=recipient.headers).status_code == 204

    dispatch_due_deliveries(context)

    assert list(gateway.attempts) == []


def test_eleventh_token_replaces_oldest(client, user, clock):
    for index in range(11):
        register_token(client, user, f"phone-{index}")
        clock.advance(minutes=1)

    responses = [collect_notifications(client, user, f"phone-{index}") for index in (0, 1)]
    assert [response.status_code for response in responses] == [404, 200]


def test_token_idle_for_180_days_is_removed(client, context, user, clock):
    clock.advance(days=-181)
    register_token(client, user, "idle")
    clock.advance(days=181)
    register_token(client, user, "active")

    delete_idle_tokens(context)

    responses = [collect_notifications(client, user, name) for name in ("idle", "active")]
    assert [response.status_code for response in responses] == [404, 200]


@pytest.mark.parametrize("token", ["", "a/b", "a" * 256])
def test_malformed_token_returns_422(client, user, token):
    assert register_token(client, user, token).status_code == 422


def test_production_gateway_signals_recipient_room(context, recipient, database_url):
    dependencies = replace(context.dependencies, push_gateway=LiveConnectionGateway())
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {CHANNEL}")

        dispatch_due_deliveries(replace(context, dependencies=dependencies))

        [event] = connection.notifies(timeout=10, stop_after=1)
    assert json.loads(event.payload) == {
        "name": "notification",
        "payload": None,
        "user_id": str(recipient.id),
    }
