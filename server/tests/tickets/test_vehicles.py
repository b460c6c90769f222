import pytest


def test_create_vehicle_trims_and_uppercases_plate(post_record):
    vehicle = post_record("vehicles", plate="  abc 123 ", plateState="wi").json

    assert (vehicle["plate"], vehicle["plateState"]) == ("ABC 123", "WI")


def test_nickname_length_counts_emoji_as_one_character(post_record):
    assert post_record("vehicles", nickname="🚗" * 30).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("nickname", "🚗" * 31),
        ("nickname", "  "),
        ("plate", "ABCDEFGHIJK"),
        ("plate", "ß" * 6),
        ("plateState", "Wis"),
    ],
)
def test_create_vehicle_names_invalid_field(post_record, field, value):
    response = post_record("vehicles", **{field: value})

    assert response.status_code == 422
    assert list(response.json["fields"]) == [field]


def test_update_vehicle_replaces_fields(post_record, put_record, list_records):
    put_record("vehicles", post_record("vehicles").json, nickname="Bolt", isEv=True)

    [vehicle] = list_records("vehicles")
    assert (vehicle["nickname"], vehicle["isEv"]) == ("Bolt", True)


def test_delete_vehicle_keeps_its_tickets(client, user, post_record, list_records):
    vehicle = post_record("vehicles").json
    post_record("tickets", vehicleId=vehicle["id"])

    client.delete(f"/vehicles/{vehicle['id']}", headers=user.headers)

    assert [ticket["vehicleId"] for ticket in list_records("tickets")] == [None]


def test_delete_vehicle_removes_its_permits(client, user, post_record, list_records):
    permit = post_record("permits").json

    client.delete(f"/vehicles/{permit['vehicleId']}", headers=user.headers)

    assert list_records("permits") == []


def test_update_permit_replaces_expiry(post_record, put_record, list_records):
    put_record("permits", post_record("permits").json, expiresOn="2028-08-31")

    assert list_records("permits")[0]["expiresOn"] == "2028-08-31"


@pytest.mark.parametrize("collection", ["permits", "tickets"])
def test_create_returns_404_for_vehicle_of_other_user(post_record, create_user, collection):
    vehicle = post_record("vehicles", create_user()).json

    assert post_record(collection, vehicleId=vehicle["id"]).status_code == 404


@pytest.mark.parametrize("collection", ["permits", "tickets"])
def test_update_returns_404_for_vehicle_of_other_user(
    post_record, put_record, create_user, collection
):
    vehicle = post_record("vehicles", create_user()).json
    record = post_record(collection).json

    assert put_record(collection, record, vehicleId=vehicle["id"]).status_code == 404


def test_replayed_ticket_is_acknowledged_after_its_vehicle_is_deleted(client, user, post_record):
    vehicle_id = post_record("vehicles").json["id"]
    ticket_id = post_record("tickets", vehicleId=vehicle_id).json["id"]
    client.delete(f"/vehicles/{vehicle_id}", headers=user.headers)

    response = post_record("tickets", id=ticket_id, vehicleId=vehicle_id)

    assert (response.status_code, response.json["vehicleId"]) == (201, None)
