import pytest
from pydantic.alias_generators import to_camel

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
