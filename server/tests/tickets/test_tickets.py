from datetime import UTC, datetime

import pytest


def test_create_ticket_returns_every_field(post_record):
    response = post_record("tickets", id="0b0e8a52-6f0c-4d55-9d0e-3f6f4a1c2b7d", amount=1025.1)

    assert response.json == {
        "id": "0b0e8a52-6f0c-4d55-9d0e-3f6f4a1c2b7d",
        "vehicleId": None,
        "number": "48210420",
        "issuedOn": "2027-01-05",
        "location": "600 E Mifflin St",
        "amount": 1025.1,
        "dueOn": "2027-01-19",
        "status": "unpaid",
        "paidOn": None,
        "notes": "",
        "photos": [],
    }


def test_create_ticket_rejects_due_date_before_issue_date(post_record):
    response = post_record("tickets", issuedOn="2027-01-05", dueOn="2027-01-04")

    assert response.status_code == 422
    assert response.json["fields"] == {"dueOn": "The due date can’t be before the issue date."}


def test_create_ticket_accepts_due_date_equal_to_issue_date(post_record):
    assert post_record("tickets", issuedOn="2027-01-05", dueOn="2027-01-05").status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("amount", 0),
        ("amount", -5),
        ("amount", 25.001),
        ("amount", 1_000_000),
        ("issuedOn", "2027-02-30"),
        ("notes", "x" * 501),
        ("status", "lost"),
    ],
)
def test_create_ticket_names_invalid_field(post_record, field, value):
    response = post_record("tickets", **{field: value})

    assert response.status_code == 422
    assert list(response.json["fields"]) == [field]


def test_paid_on_defaults_to_today_in_city(post_record, put_record, clock):
    ticket = post_record("tickets").json
    clock.time = datetime(2027, 1, 12, 1, tzinfo=UTC)

    assert put_record("tickets", ticket, status="paid").json["paidOn"] == "2027-01-11"


def test_update_without_paid_on_keeps_stored_date(post_record, put_record):
    ticket = post_record("tickets", status="paid", paidOn="2027-01-06").json

    assert put_record("tickets", ticket, paidOn=None).json["paidOn"] == "2027-01-06"


def test_reopening_ticket_clears_paid_on(post_record, put_record):
    ticket = post_record("tickets", status="paid", paidOn="2027-01-06").json

    assert put_record("tickets", ticket, status="unpaid").json["paidOn"] is None
