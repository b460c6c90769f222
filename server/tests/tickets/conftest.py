from uuid import uuid4

import pytest

DEFAULT_BODIES = {
    "vehicles": {"nickname": "Outback", "plate": "AKR-4821", "plateState": "WI", "isEv": False},
    "permits": {"type": "Residential", "zoneCode": "3", "expiresOn": "2027-08-31"},
    "tickets": {
        "number": "48210420",
        "issuedOn": "2027-01-05",
        "dueOn": "2027-01-19",
        "location": "600 E Mifflin St",
        "amount": 35,
        "status": "unpaid",
    },
}


@pytest.fixture
def post_record(client, user):
    def post(collection, owner=user, **fields):
        body = {"id": str(uuid4()), **DEFAULT_BODIES[collection], **fields}
        if collection == "permits" and "vehicleId" not in body:
            body["vehicleId"] = post("vehicles", owner).json["id"]
        return client.post(f"/{collection}", json=body, headers=owner.headers)

    return post


@pytest.fixture
def put_record(client, user):
    def put(collection, record, owner=user, **fields):
        url = f"/{collection}/{record['id']}"
        return client.put(url, json={**record, **fields}, headers=owner.headers)

    return put


@pytest.fixture
def list_records(client, user):
    return lambda collection: client.get(f"/{collection}", headers=user.headers).json["items"]
