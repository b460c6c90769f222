"""Every route is private unless it is listed here, so a new route cannot be missed."""

import json

import pytest

from dev.settings import REPOSITORY_ROOT
from tests.route_examples import build_bodies, build_photo_form, create_rows

PUBLIC_ROUTES = {
    "GET /addresses",
    "GET /alerts",
    "GET /auth/providers",
    "GET /availability",
    "GET /chargers",
    "GET /city",
    "GET /health",
    "GET /reports",
    "GET /rules",
    "GET /schedules",
    "GET /schedules.ics",
    "GET /zones",
    "GET /zones/{zone_id}",
    "GET /zones/{zone_id}/reports",
    "POST /auth/code",
    "POST /auth/oauth/start",
    "POST /auth/oauth/token",
    "POST /auth/verify",
}
MODERATOR_ROUTES = {
    "GET /moderation/reports",
    "POST /reports/{report_id}/hide",
    "POST /reports/{report_id}/restore",
}
# The parameter of these routes does not name a row that the caller must own.
UNOWNED_PARAMETER_ROUTES = {
    "POST /reports/{report_id}/flag",
    "PUT /notification-preferences/{category}",
}
OWNED_COLLECTIONS = sorted(build_bodies(None).keys() - {"/reports"})

DOCUMENT = json.loads((REPOSITORY_ROOT / "server" / "openapi.json").read_text())
ROUTES = {f"{method.upper()} {path}" for path, item in DOCUMENT["paths"].items() for method in item}
PRIVATE_ROUTES = ROUTES - PUBLIC_ROUTES
OWNER_ROUTES = {
    route for route in PRIVATE_ROUTES - MODERATOR_ROUTES - UNOWNED_PARAMETER_ROUTES if "{" in route
}


@pytest.fixture
def rows(sample_district, client, user):
    return create_rows(client, user)


@pytest.fixture
def send_route(client, rows):
    bodies, path_values = rows

    def send(route, headers):
        method, path = route.format(**path_values).split()
        if path.endswith("/photos"):
            return client.post(path, data=build_photo_form(), headers=headers)
        body = bodies.get("/" + path.split("/")[1], {"deliveryIds": []})
        return client.open(path, method=method, json=body, headers=headers)

    return send


def test_only_oauth_callback_is_missing_from_document(app):
    endpoints = {rule.endpoint for rule in app.url_map.iter_rules()} - {"static"}

    assert len(endpoints) == len(ROUTES) + 1


def test_private_routes_return_401_to_guest(send_route):
    statuses = {route: send_route(route, {}).status_code for route in PRIVATE_ROUTES}

    assert statuses == dict.fromkeys(PRIVATE_ROUTES, 401)


def test_owner_routes_return_404_to_other_user(send_route, create_user):
    headers = create_user(role="moderator").headers

    statuses = {route: send_route(route, headers).status_code for route in OWNER_ROUTES}

    assert statuses == dict.fromkeys(OWNER_ROUTES, 404)


@pytest.mark.parametrize("route", sorted(OWNER_ROUTES))
def test_owner_route_succeeds_for_owner(send_route, user, route):
    assert send_route(route, user.headers).status_code in (200, 201, 204)


def test_moderator_routes_return_403_to_user(send_route, user):
    statuses = {route: send_route(route, user.headers).status_code for route in MODERATOR_ROUTES}

    assert statuses == dict.fromkeys(MODERATOR_ROUTES, 403)


def test_lists_exclude_rows_of_other_user(rows, client, create_user):
    headers = create_user().headers

    items = {path: client.get(path, headers=headers).json["items"] for path in OWNED_COLLECTIONS}

    assert items == {path: [] for path in OWNED_COLLECTIONS}


def test_create_returns_404_for_id_of_other_user(rows, client, create_user):
    bodies, _ = rows
    headers = create_user().headers

    statuses = {
        path: client.post(path, json=body, headers=headers).status_code
        for path, body in bodies.items()
    }

    assert statuses == dict.fromkeys(bodies, 404)


def test_create_returns_404_for_vehicle_of_other_user(rows, client, create_user):
    _, path_values = rows
    headers = create_user().headers

    statuses = {
        client.post(path, json=body, headers=headers).status_code
        for path, body in build_bodies(path_values["vehicle_id"]).items()
        if "vehicleId" in body
    }

    assert statuses == {404}


def test_private_response_forbids_caching(client, user):
    assert client.get("/me", headers=user.headers).headers["Cache-Control"] == "no-store"
