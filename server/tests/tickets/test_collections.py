"""Behavior that vehicles, permits and tickets share."""

import pytest

pytestmark = pytest.mark.parametrize("collection", ["vehicles", "permits", "tickets"])


def test_list_requires_authentication(client, collection):
    assert client.get(f"/{collection}").status_code == 401


def test_replayed_create_stores_one_row(post_record, list_records, collection):
    record = post_record(collection).json

    response = post_record(collection, **record)

    assert response.status_code == 201
    assert list_records(collection) == [record]


def test_list_excludes_rows_of_other_users(post_record, list_records, create_user, collection):
    post_record(collection, create_user())

    assert list_records(collection) == []


def test_create_returns_404_for_id_of_other_user(post_record, create_user, collection):
    record = post_record(collection, create_user()).json

    assert post_record(collection, id=record["id"]).status_code == 404


def test_update_returns_404_for_other_user(post_record, put_record, create_user, collection):
    record = post_record(collection).json

    assert put_record(collection, record, create_user()).status_code == 404


def test_delete_returns_404_for_other_user(client, post_record, create_user, collection):
    record = post_record(collection).json

    response = client.delete(f"/{collection}/{record['id']}", headers=create_user().headers)

    assert response.status_code == 404


def test_delete_removes_row(client, user, post_record, list_records, collection):
    record = post_record(collection).json

    response = client.delete(f"/{collection}/{record['id']}", headers=user.headers)

    assert response.status_code == 204
    assert list_records(collection) == []
