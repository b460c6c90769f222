from uuid import uuid4

import pytest

from tests.concurrency import run_concurrently


def build_body(**overrides):
    fields = {"kind": "home", "label": "1 Elm St", "lat": 43.07, "lng": -89.38}
    return {"id": str(uuid4()), **fields, **overrides}


@pytest.fixture
def list_labels(client, user):
    return lambda: sorted(
        place["label"] for place in client.get("/places", headers=user.headers).json["items"]
    )


def test_places_require_an_account(client):
    assert client.get("/places").status_code == 401


def test_user_can_have_a_home_and_a_work(client, user, list_labels):
    client.post("/places", json=build_body(), headers=user.headers)
    client.post("/places", json=build_body(kind="work", label="2 Oak St"), headers=user.headers)

    assert list_labels() == ["1 Elm St", "2 Oak St"]


def test_new_home_replaces_the_previous_home(client, user, list_labels):
    client.post("/places", json=build_body(), headers=user.headers)

    response = client.post("/places", json=build_body(label="2 Oak St"), headers=user.headers)

    assert response.status_code == 201
    assert list_labels() == ["2 Oak St"]


def test_replayed_create_keeps_a_later_edit(client, user, list_labels):
    body = build_body()
    client.post("/places", json=body, headers=user.headers)
    client.put(f"/places/{body['id']}", json={**body, "label": "2 Oak St"}, headers=user.headers)

    client.post("/places", json=body, headers=user.headers)

    assert list_labels() == ["2 Oak St"]


def test_offline_edit_of_a_replaced_home_restores_it(client, user, list_labels):
    body = build_body()
    client.post("/places", json=body, headers=user.headers)
    client.post("/places", json=build_body(label="2 Oak St"), headers=user.headers)

    client.put(f"/places/{body['id']}", json={**body, "label": "3 Ash St"}, headers=user.headers)

    assert list_labels() == ["3 Ash St"]


def test_concurrent_creates_leave_one_home(app, user, list_labels):
    def create_home(_index):
        return app.test_client().post("/places", json=build_body(), headers=user.headers)

    responses = run_concurrently(create_home, 6)

    assert {response.status_code for response in responses} == {201}
    assert list_labels() == ["1 Elm St"]


def test_delete_removes_the_place(client, user, list_labels):
    body = build_body()
    client.post("/places", json=body, headers=user.headers)

    response = client.delete(f"/places/{body['id']}", headers=user.headers)

    assert response.status_code == 204
    assert list_labels() == []


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/places"), ("PUT", "/places/{id}"), ("DELETE", "/places/{id}")]
)
def test_write_to_another_users_place_returns_404(client, user, create_user, method, path):
    body = build_body()
    client.post("/places", json=body, headers=user.headers)

    response = client.open(
        path.format(**body), method=method, json=body, headers=create_user().headers
    )

    assert response.status_code == 404
