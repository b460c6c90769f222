import pytest

from tests.concurrency import run_concurrently

CATEGORIES = "alt_side sweeping garbage recycling meter tickets permits alerts"


def save_preference(client, user, category="garbage", time="06:30"):
    body = {"enabled": False, "time": time}
    return client.put(f"/notification-preferences/{category}", json=body, headers=user.headers)


def list_preferences(client, user):
    return client.get("/notification-preferences", headers=user.headers).json["items"]


def test_every_category_defaults_to_enabled_at_1900(client, user):
    assert list_preferences(client, user) == [
        {"category": category, "enabled": True, "time": "19:00"} for category in CATEGORIES.split()
    ]


def test_second_put_replaces_first(client, user):
    save_preference(client, user, time="06:30")

    save_preference(client, user, time="20:15")

    expected_preference = {"category": "garbage", "enabled": False, "time": "20:15"}
    assert list_preferences(client, user)[2] == expected_preference


def test_put_leaves_other_users_unchanged(client, user, create_user):
    save_preference(client, create_user())

    assert all(preference["enabled"] for preference in list_preferences(client, user))


def test_concurrent_first_puts_all_succeed(app, user):
    responses = run_concurrently(lambda index: save_preference(app.test_client(), user), 8)

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize("time", ["24:00", "7:00", "19:60", "7 PM"])
def test_invalid_time_returns_422(client, user, time):
    assert save_preference(client, user, time=time).status_code == 422


def test_unknown_category_returns_404(client, user):
    assert save_preference(client, user, category="ferries").status_code == 404


def test_guest_gets_401(client):
    assert client.get("/notification-preferences").status_code == 401
