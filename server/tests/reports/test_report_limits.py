from collections import Counter

import pytest

from tests.concurrency import run_concurrently
from tests.reports.zones import EVEN_SIDE, NO_ZONE, ODD_SIDE


@pytest.fixture
def post_reports_every_10_minutes(post_report, user, clock):
    def post(report_count):
        for _ in range(report_count):
            assert post_report(author=user).status_code == 201
            clock.advance(minutes=10)

    return post


@pytest.mark.parametrize(("elapsed_seconds", "expected_header"), [(180, "420"), (185, "415")])
def test_create_report_returns_429_within_10_minutes(
    post_report, user, clock, elapsed_seconds, expected_header
):
    post_report(author=user)
    clock.advance(seconds=elapsed_seconds)

    response = post_report(author=user)

    assert (response.status_code, response.headers["Retry-After"]) == (429, expected_header)
    assert response.json == {
        "code": "rate_limited",
        "message": "You just reported here — try again in 7 min.",
        "retryMinutes": 7,
    }


def test_zone_limit_ends_at_10_minutes(post_report, user, clock):
    post_report(author=user)
    clock.advance(minutes=10)

    assert post_report(author=user).status_code == 201


def test_zone_limit_allows_another_zone(post_report, user):
    post_report(author=user)

    assert post_report(author=user, **EVEN_SIDE).status_code == 201


def test_backdating_does_not_evade_zone_limit(post_report, user):
    post_report(author=user, age_minutes=30)

    assert post_report(author=user).status_code == 429


def test_reports_without_zone_share_one_limit(post_report, user):
    post_report(author=user, **NO_ZONE)

    assert post_report(author=user, lat=43.0, lng=-89.5).status_code == 429


def test_31st_report_in_24_hours_returns_429(post_reports_every_10_minutes, post_report, user):
    post_reports_every_10_minutes(30)

    response = post_report(author=user)

    assert response.json == {
        "code": "rate_limited",
        "message": "You’ve sent 30 reports in the last 24 hours — try again in 19 hr.",
        "retryMinutes": 1140,
    }


def test_daily_limit_is_rolling(post_reports_every_10_minutes, post_report, user, clock):
    post_reports_every_10_minutes(30)
    clock.advance(hours=19)

    assert post_report(author=user).status_code == 201
    assert post_report(author=user, **EVEN_SIDE).json["retryMinutes"] == 10


def test_zone_limit_holds_under_concurrent_requests(post_report, user):
    responses = run_concurrently(lambda index: post_report(author=user))

    assert Counter(response.status_code for response in responses) == {201: 1, 429: 19}


def test_daily_limit_holds_under_concurrent_requests(
    post_reports_every_10_minutes, post_report, user
):
    post_reports_every_10_minutes(29)
    positions = [ODD_SIDE, EVEN_SIDE, NO_ZONE]

    responses = run_concurrently(lambda index: post_report(author=user, **positions[index % 3]))

    assert Counter(response.status_code for response in responses) == {201: 1, 429: 19}
