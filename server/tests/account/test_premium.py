from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.concurrency import run_concurrently


def build_receipt(expires_at="2027-02-10T20:14:00Z"):
    return f"fake/{uuid4()}/{expires_at}"


@pytest.fixture
def post_receipt(app):
    def send(user, receipt):
        body = {"receipt": receipt}
        return app.test_client().post("/premium/receipts", json=body, headers=user.headers)

    return send


@pytest.fixture
def get_premium(client):
    def get(user):
        profile = client.get("/me", headers=user.headers).json
        return profile["isPremium"], profile["premiumUntil"]

    return get


def test_verified_receipt_sets_premium_until_its_expiry(post_receipt, get_premium, user):
    post_receipt(user, build_receipt())

    assert get_premium(user) == (True, "2027-02-10T20:14:00Z")


def test_premium_lapses_at_premium_until(post_receipt, get_premium, user, clock):
    post_receipt(user, build_receipt())

    clock.advance(days=30)

    assert get_premium(user) == (False, "2027-02-10T20:14:00Z")


def test_replayed_receipt_adds_no_time(post_receipt, user):
    receipt = build_receipt()
    post_receipt(user, receipt)

    response = post_receipt(user, receipt)

    assert (response.status_code, response.json["premiumUntil"]) == (200, "2027-02-10T20:14:00Z")


def test_renewal_extends_premium(post_receipt, get_premium, user):
    post_receipt(user, build_receipt())

    post_receipt(user, build_receipt("2027-03-12T20:14:00Z"))

    assert get_premium(user) == (True, "2027-03-12T20:14:00Z")


def test_receipt_does_not_shorten_premium(post_receipt, get_premium, create_user):
    user = create_user(premium_until=datetime(2027, 6, 1, tzinfo=UTC))

    post_receipt(user, build_receipt())

    assert get_premium(user) == (True, "2027-06-01T00:00:00Z")


def test_concurrent_users_redeem_one_receipt_once(post_receipt, get_premium, create_user):
    users = [create_user() for _ in range(8)]
    receipt = build_receipt()

    responses = run_concurrently(lambda index: post_receipt(users[index], receipt), 8)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7
    assert [get_premium(user)[0] for user in users].count(True) == 1


@pytest.mark.parametrize(
    ("receipt", "code"),
    [
        ("premium", "receipt_invalid"),
        (build_receipt().replace("fake", "store"), "receipt_invalid"),
        (build_receipt("9999-12-31T23:59:59Z"), "receipt_invalid"),
        (build_receipt("2027-01-11T20:14:00Z"), "receipt_expired"),
    ],
    ids=["malformed", "other_issuer", "out_of_range", "expired"],
)
def test_refused_receipt_leaves_user_on_free(post_receipt, get_premium, user, receipt, code):
    response = post_receipt(user, receipt)

    assert (response.status_code, response.json["code"]) == (422, code)
    assert get_premium(user) == (False, None)


def test_grant_command_adds_days_to_remaining_premium(run_command, get_premium, user):
    run_command("grant-premium", user.email.upper(), "--days", "10")
    run_command("grant-premium", user.email, "--days", "5")

    assert get_premium(user) == (True, "2027-01-26T20:14:00Z")


def test_grant_command_counts_from_now_after_lapse(run_command, get_premium, create_user):
    user = create_user(premium_until=datetime(2026, 6, 1, tzinfo=UTC))

    run_command("grant-premium", user.email, "--days", "10")

    assert get_premium(user) == (True, "2027-01-21T20:14:00Z")


def test_grant_command_names_unknown_email(run_command):
    result = run_command("grant-premium", "pat@example.test", "--days", "10")

    assert result.exit_code == 1
    assert "email='pat@example.test'" in result.output


def test_replayed_receipt_does_not_undo_revocation(run_command, post_receipt, get_premium, user):
    receipt = build_receipt()
    post_receipt(user, receipt)
    run_command("revoke-premium", user.email)

    post_receipt(user, receipt)

    assert get_premium(user) == (False, None)
