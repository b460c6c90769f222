"""One valid request for each route that changes data, on rows that `owner` has created."""

import io
from uuid import uuid4

from PIL import Image

ZONE_ID = "w-mifflin-st-300-L"
POSITION = {"lat": 43.07288, "lng": -89.38922}


def build_bodies(vehicle_id):
    """Return a create body by collection path. Each is also a valid update body."""
    bodies = {
        "/vehicles": {"nickname": "Outback", "plate": "AKT-4821", "plateState": "WI", "isEv": True},
        "/permits": {
            "vehicleId": vehicle_id,
            "type": "Residential",
            "zoneCode": "3",
            "expiresOn": "2027-08-31",
        },
        "/tickets": {
            "vehicleId": vehicle_id,
            "number": "48210420",
            "issuedOn": "2027-01-05",
            "dueOn": "2027-01-19",
            "paidOn": "2027-01-06",
            "location": "600 E Mifflin St",
            "amount": 35,
            "status": "paid",
            "notes": "Sign was covered",
        },
        "/meter-sessions": {
            "kind": "meter",
            "vehicleId": vehicle_id,
            "zoneId": ZONE_ID,
            "startedAt": "2027-01-11T19:00:00Z",
            "expiresAt": "2027-01-11T20:00:00Z",
            "endedAt": "2027-01-11T19:50:00Z",
            "reminderLeadMin": 10,
            **POSITION,
        },
        "/favorites": {"zoneId": ZONE_ID, "label": "Library"},
        "/places": {"kind": "home", "label": "301 W Mifflin St", **POSITION},
        "/reports": {
            "zoneId": ZONE_ID,
            "status": "open",
            "note": "Two spots",
            "observedAt": "2027-01-11T20:13:00Z",
            **POSITION,
        },
    }
    return {path: {"id": str(uuid4()), **body} for path, body in bodies.items()}


def build_photo_form():
    image_file = io.BytesIO()
    Image.new("RGB", (8, 8)).save(image_file, "JPEG")
    image_file.seek(0)
    return {"id": str(uuid4()), "file": (image_file, "photo.jpg")}


def create_rows(client, owner):
    """Create one row of every kind, and return the bodies and the values of path parameters."""

    def post(path, **options):
        response = client.post(path, headers=owner.headers, **options)
        assert response.status_code in (201, 204), (path, response.json)
        return response.get_json(silent=True)

    vehicle_id = str(uuid4())
    bodies = build_bodies(vehicle_id)
    bodies["/vehicles"]["id"] = vehicle_id
    path_values = {"token": "installation", "category": "sweeping", "zone_id": ZONE_ID}
    for path, body in bodies.items():
        parameter_name = path.strip("/").replace("-", "_").removesuffix("s") + "_id"
        path_values[parameter_name] = post(path, json=body)["id"]
    photos_path = f"/tickets/{path_values['ticket_id']}/photos"
    path_values["photo_id"] = post(photos_path, data=build_photo_form())["id"]
    post("/push-tokens", json={"token": "installation", "platform": "ios"})
    return bodies, path_values
