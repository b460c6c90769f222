from uuid import UUID

import pytest
from pydantic.alias_generators import to_camel

from tests.route_examples import build_bodies

# The profile has its own field. A delivery is a queue entry for a public alert.
TABLES_WITHOUT_RECORDS = {"profiles", "push_deliveries"}


@pytest.fixture
def response(populated_user, client):
    response = client.get("/me/export", headers=populated_user.headers)
    assert response.status_code == 200
    return response


def test_export_has_own_row_of_every_user_table(response, user_tables):
    names = {table.name for table in user_tables} - TABLES_WITHOUT_RECORDS

    row_counts = {name: len(rows) for name, rows in response.json["records"].items()}

    assert row_counts == {to_camel(name): 1 for name in names}


def test_export_has_format_version_and_profile(response, user):
    assert (response.json["formatVersion"], response.json["profile"]["email"]) == (1, user.email)


def test_export_uses_value_formats_of_api(response):
    [ticket] = response.json["records"]["tickets"]

    assert (ticket["amount"], ticket["dueOn"], ticket["createdAt"], ticket["notes"]) == (
        35,
        "2027-01-19",
        "2027-01-11T20:14:00Z",
        "Sign was covered",
    )


def test_export_omits_credentials(response):
    records = response.json["records"]

    assert records["accessTokens"][0].keys() == {"expiresAt"}
    assert records["pushTokens"][0].keys() == {"platform", "updatedAt"}


def test_export_omits_data_of_other_user(response, other_user):
    texts = [str(other_user.id), other_user.email, "By the hydrant"]

    assert [text for text in texts if text in response.text] == []


def list_pages(client, user, limit):
    pages, query = [], {"limit": limit}
    while True:
        pages.append(client.get("/me/export", query_string=query, headers=user.headers).json)
        query["cursor"] = pages[-1]["nextCursor"]
        if query["cursor"] is None:
            return pages


def list_ids(page):
    return [row["id"] for rows in page["records"].values() for row in rows if "id" in row]


@pytest.mark.parametrize("limit", [1, 3, 500])
def test_pages_hold_each_record_once(response, client, user, limit):
    pages = list_pages(client, user, limit)

    records = {
        name: [row for page in pages for row in page["records"][name]]
        for name in pages[0]["records"]
    }
    assert records == response.json["records"]


def test_page_holds_at_most_limit_records(populated_user, client):
    pages = list_pages(client, populated_user, 3)

    assert [len(list_ids(page)) for page in pages] == [3, 3, 2]


def create_vehicles(client, user, id_numbers):
    ids = [str(UUID(int=number)) for number in id_numbers]
    for vehicle_id in ids:
        body = build_bodies(None)["/vehicles"] | {"id": vehicle_id}
        client.post("/vehicles", json=body, headers=user.headers)
    return ids


def test_pages_include_lowest_and_highest_id(client, user):
    ids = create_vehicles(client, user, [0, 2**128 - 1])

    assert [list_ids(page) for page in list_pages(client, user, 1)] == [ids[:1], ids[1:]]


def test_deleting_record_at_cursor_skips_no_other_record(client, user):
    ids = create_vehicles(client, user, [1, 2, 3])
    cursor = client.get("/me/export?limit=1", headers=user.headers).json["nextCursor"]

    client.delete(f"/vehicles/{cursor}", headers=user.headers)

    page = client.get(f"/me/export?limit=1&cursor={cursor}", headers=user.headers).json
    assert list_ids(page) == ids[2:]


def test_records_with_same_id_share_one_page(client, user):
    [vehicle_id] = create_vehicles(client, user, [1])
    ticket = build_bodies(vehicle_id)["/tickets"] | {"id": vehicle_id}
    client.post("/tickets", json=ticket, headers=user.headers)

    page = client.get("/me/export?limit=1", headers=user.headers).json

    assert (list_ids(page), page["nextCursor"]) == ([vehicle_id, vehicle_id], None)
