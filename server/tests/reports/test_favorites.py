from uuid import uuid4

import pytest
from sqlalchemy import update

from evenside.models.zone import Zone

FAVORITE_ID = "00000000-0000-4000-8000-000000000001"
FAVORITE_PATH = f"/favorites/{FAVORITE_ID}"


@pytest.fixture
def post_favorite(client, zones, user):
    def post(**fields):
        body = {"id": FAVORITE_ID, "zoneId": "odd", "label": "Gym", **fields}
        return client.post("/favorites", json=body, headers=user.headers)

    return post


def list_favorites(client, user):
    return client.get("/favorites", headers=user.headers).json["items"]


def test_create_favorite_returns_zone_name_and_position(post_favorite):
    assert post_favorite().json == {
        "id": FAVORITE_ID,
        "zoneId": "odd",
        "label": "Gym",
        "zoneName": "101–199 Test St",
        "lat": pytest.approx(43.07005),
        "lng": pytest.approx(-89.3895),
        "isRetired": False,
        "createdAt": "2027-01-11T20:14:00Z",
    }


def test_replayed_favorite_creates_one_row(post_favorite, client, user):
    post_favorite()

    assert post_favorite().status_code == 201
    assert len(list_favorites(client, user)) == 1


def test_second_favorite_for_zone_returns_409(post_favorite):
    post_favorite()

    assert post_favorite(id=str(uuid4())).status_code == 409


def test_favorite_for_missing_zone_returns_404(post_favorite):
    assert post_favorite(zoneId="missing").status_code == 404


def test_label_over_30_characters_returns_422(post_favorite):
    assert list(post_favorite(label="x" * 31).json["fields"]) == ["label"]


def test_update_favorite_replaces_label(post_favorite, client, user):
    post_favorite()

    client.put(FAVORITE_PATH, json={"label": "Pool"}, headers=user.headers)

    assert list_favorites(client, user)[0]["label"] == "Pool"


def test_delete_favorite_removes_it(post_favorite, client, user):
    post_favorite()

    assert client.delete(FAVORITE_PATH, headers=user.headers).status_code == 204
    assert list_favorites(client, user) == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_other_users_favorite_returns_404(post_favorite, client, create_user, method):
    post_favorite()

    response = client.open(FAVORITE_PATH, method=method, json={}, headers=create_user().headers)

    assert response.status_code == 404


def test_favorite_of_retired_zone_keeps_its_name(post_favorite, client, context, clock, user):
    post_favorite()
    with context.begin() as session:
        session.execute(update(Zone).values(retired_at=clock()))

    [favorite] = list_favorites(client, user)

    assert (favorite["zoneName"], favorite["isRetired"]) == ("101–199 Test St", True)
