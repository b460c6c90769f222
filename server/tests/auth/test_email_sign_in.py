import socket
from collections import Counter

import pytest
from sqlalchemy import func, select, text

from evenside.models.profile import AccessToken
from evenside.models.sign_in import SignInCode
from evenside.services.expired_credentials import delete_expired_credentials
from tests.concurrency import run_concurrently

EMAIL = "pat@example.test"


def request_code(client, email=EMAIL, client_address="127.0.0.1"):
    environ = {"REMOTE_ADDR": client_address}
    return client.post("/auth/code", json={"email": email}, environ_base=environ)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_profile(client, verify_response):
    headers = {"Authorization": f"Bearer {verify_response.json['token']}"}
    return client.get("/me", headers=headers).json


def change_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
def code(client, inbox):
    request_code(client)
    return inbox.get_code(EMAIL)


def test_mailed_code_signs_in_and_creates_the_account(client, code):
    assert get_profile(client, verify_code(client, code))["email"] == "pat@example.test"


def test_mail_has_the_code_in_its_subject_and_html(inbox, code):
    message = inbox.list_messages(EMAIL)[0]

    assert message["subject"] == f"{code} is your Evenside sign-in code"
    assert f">{code}<" in message["html"]


def test_email_with_spaces_and_capitals_is_the_same_account(client, inbox, create_user):
    user = create_user(auth_subject=EMAIL)
    request_code(client, " Pat@Example.test ")

    response = verify_code(client, inbox.get_code(EMAIL), "PAT@example.test")

    assert get_profile(client, response)["id"] == str(user.id)


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0"])
def test_code_pasted_with_a_separator_is_accepted(client, code, separator):
    assert verify_code(client, code[:3] + separator + code[3:]).status_code == 200


@pytest.mark.parametrize(
    "email", ["", "pat", "pat@example", "a@example.test,b@example.test", "a@example.test\nBcc: b"]
)
def test_invalid_email_returns_422_with_a_field_message(client, email):
    response = request_code(client, email)

    assert response.status_code == 422
    assert response.json["fields"] == {"email": "Enter an email address like name@example.com."}


def test_response_does_not_reveal_whether_the_account_exists(client, inbox, user):
    existing, unknown = request_code(client, user.email), request_code(client)

    assert (existing.status_code, existing.json) == (200, {"resendSeconds": 30})
    assert (unknown.status_code, unknown.json) == (200, {"resendSeconds": 30})


def test_code_is_single_use(client, code):
    verify_code(client, code)

    assert verify_code(client, code).json["code"] == "code_expired"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 422)])
def test_code_expires_after_10_minutes(client, clock, code, age_seconds, expected_status):
    clock.advance(seconds=age_seconds)

    assert verify_code(client, code).status_code == expected_status


def test_code_does_not_work_for_another_email(client, code):
    assert verify_code(client, code, "sam@example.test").status_code == 422


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_5_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(client, change_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_resend_replaces_the_previous_code(client, clock, inbox, monkeypatch):
    codes = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(codes))
    request_code(client)
    clock.advance(seconds=30)
    request_code(client)

    assert verify_code(client, "111111").json["code"] == "code_incorrect"
    assert verify_code(client, "222222").status_code == 200


def test_database_holds_neither_code_nor_email(context, code):
    with context.begin() as session:
        values = session.execute(text("SELECT * FROM sign_in_codes")).one()

    assert {code, EMAIL, "127.0.0.1"}.isdisjoint(values)


def test_20_simultaneous_wrong_guesses_use_5_attempts(app, code):
    responses = run_concurrently(lambda _: verify_code(app.test_client(), change_code(code)))

    error_codes = Counter(response.json["code"] for response in responses)
    assert error_codes == {"code_incorrect": 5, "code_locked": 15}


def test_20_simultaneous_correct_guesses_issue_one_token(app, code):
    responses = run_concurrently(lambda _: verify_code(app.test_client(), code))

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 19}


def test_20_simultaneous_requests_send_one_mail(app, inbox):
    run_concurrently(lambda index: request_code(app.test_client(), EMAIL, f"127.0.0.{index + 1}"))

    assert len(inbox.list_messages(EMAIL)) == 1


def test_resend_within_30_seconds_returns_429(client, clock, code):
    clock.advance(seconds=10)

    response = request_code(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "20")


def test_sixth_code_for_an_address_within_an_hour_returns_429(client, clock, inbox):
    for _ in range(5):
        request_code(client)
        clock.advance(minutes=1)

    assert request_code(client).json["message"] == "Too many sign-in requests. Try again in 55 min."


def test_eleventh_code_for_an_address_within_a_day_returns_429(client, clock, inbox):
    for _ in range(10):
        request_code(client)
        clock.advance(hours=1)

    assert request_code(client).json["retryMinutes"] == 840


def test_client_limit_covers_an_ipv6_network_and_no_other(client, inbox):
    for index in range(30):
        request_code(client, f"user{index}@example.test", f"2001:db8:0:1::{index}")

    assert request_code(client, EMAIL, "2001:db8:0:1::ff").status_code == 429
    assert request_code(client, EMAIL, "2001:db8:0:2::ff").status_code == 200


def test_smtp_outage_returns_503_and_does_not_count_toward_the_limit(client, start_inbox):
    response = request_code(client)
    start_inbox()

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")
    assert request_code(client).status_code == 200


def test_silent_smtp_server_times_out_with_503(client, smtp_port, monkeypatch):
    monkeypatch.setattr("evenside.clients.mail.SMTP_TIMEOUT_SECONDS", 0.1)

    with socket.create_server(("127.0.0.1", smtp_port)):
        assert request_code(client).status_code == 503


def test_code_is_not_sent_in_plain_text_when_tls_is_required(client, settings, inbox):
    settings.smtp_use_tls = True

    assert request_code(client).status_code == 503
    assert inbox.list_messages(EMAIL) == []


def test_refused_recipient_returns_422(client, inbox):
    response = request_code(client, "unknown@example.test")

    assert response.json["fields"] == {
        "email": "We can’t send email to that address. Check it for typos."
    }


@pytest.mark.parametrize(
    ("age_hours", "expected_counts"), [(23, [1, 1]), (24, [0, 1]), (180 * 24, [0, 0])]
)
def test_prune_removes_old_codes_and_expired_tokens(
    context, clock, user, code, age_hours, expected_counts
):
    clock.advance(hours=age_hours)

    delete_expired_credentials(context)

    with context.begin() as session:
        counts = [
            session.scalar(select(func.count(model.id))) for model in (SignInCode, AccessToken)
        ]
    assert counts == expected_counts
