"""Values that random fuzzing rarely reaches, placed in each field of an otherwise valid request."""

from uuid import uuid4

import pytest

from tests.route_examples import build_bodies, create_rows

MALFORMED_VALUES = [
    "a\x00b",
    "\ud800",
    "x" * 5000,
    float("nan"),
    float("inf"),
    "NaN",
    10**40,
    -1e308,
    "0001-01-01",
    "9999-12-31",
    "9999-12-31T23:59:59-23:00",
    "0001-01-01T00:00:00+23:00",
    [[]],
    None,
]
MALFORMED_PARAMETERS = ["%00", "%ED%A0%80", "NaN", "9" * 5000, "14/99999999999/1", "%25", "'", ""]
QUERY_URLS = [
    "/addresses?q={}",
    "/addresses?q={}+mifflin+st",
    "/zones?tile={}",
    "/zones/{}",
    "/zones/{}/reports",
    "/schedules?area={}",
    "/schedules.ics?area={}",
    "/tickets?cursor={}",
    "/tickets?limit={}",
    "/push-tokens/{}/notifications",
    "/auth/oauth/callback?state={}",
]


@pytest.mark.parametrize("path", build_bodies(None))
def test_malformed_field_never_returns_5xx(sample_district, client, user, path):
    body = create_rows(client, user)[0][path]

    responses = {
        (name, ascii(value)[:30]): client.post(
            path, json={**body, "id": str(uuid4()), name: value}, headers=user.headers
        )
        for name in body
        for value in MALFORMED_VALUES
    }

    assert [case for case, response in responses.items() if response.status_code >= 500] == []


@pytest.mark.parametrize("url", QUERY_URLS)
def test_malformed_parameter_never_returns_5xx(sample_district, client, user, url):
    statuses = {
        value[:30]: client.get(url.format(value), headers=user.headers).status_code
        for value in MALFORMED_PARAMETERS
    }

    assert [value for value, status in statuses.items() if status >= 500] == []


@pytest.mark.parametrize(
    "body", ["{", "[" * 30_000 + "]" * 30_000, "9" * 5000, b"\xff\xfe\xfd"], ids=len
)
def test_unreadable_body_returns_400(client, body):
    response = client.post("/auth/code", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_body_over_64_kib_returns_413(client):
    response = client.post("/auth/code", json={"email": "x" * 70_000})

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")
