from uuid import uuid4

import pytest
from sqlalchemy import Text, cast, func, literal_column, select

from evenside.models.report import Report
from tests.concurrency import run_concurrently


@pytest.fixture
def count_rows(engine):
    def count(table, text=""):
        """Count the rows of `table` that contain `text` in any column."""
        row_text = cast(literal_column(table.name), Text)
        statement = select(func.count()).select_from(table).where(row_text.contains(text))
        with engine.connect() as connection:
            return connection.scalar(statement)

    return count


def test_populated_user_covers_every_user_table(populated_user, user_tables, count_rows):
    """A new table fails here until `populated_user` has a row in it."""
    assert [table.name for table in user_tables if count_rows(table) == 0] == []


def test_delete_leaves_only_reports_and_other_user(populated_user, client, user_tables, count_rows):
    client.delete("/me", headers=populated_user.headers)

    row_counts = {table.name: count_rows(table) for table in user_tables if count_rows(table)}
    assert row_counts == {"profiles": 1, "access_tokens": 1, "reports": 2}


def test_delete_leaves_id_and_email_in_no_table(populated_user, client, tables, count_rows):
    def list_matching_tables():
        texts = (str(populated_user.id), populated_user.email)
        return {table.name for table in tables for text in texts if count_rows(table, text)}

    assert {"profiles", "oauth_flows"} < list_matching_tables()

    client.delete("/me", headers=populated_user.headers)

    assert list_matching_tables() == set()


def test_delete_anonymizes_reports(populated_user, client, context):
    client.delete("/me", headers=populated_user.headers)

    with context.begin() as session:
        report = session.scalars(select(Report).where(Report.user_id.is_(None))).one()
    assert (report.note, report.lat, report.lng) == ("", report.pin_lat, report.pin_lng)


def test_delete_removes_photo_files(populated_user, client, settings):
    assert list(settings.photo_directory.rglob("*.jpg")) != []

    client.delete("/me", headers=populated_user.headers)

    assert list(settings.photo_directory.rglob("*.jpg")) == []


def test_delete_revokes_token(client, user):
    assert client.delete("/me", headers=user.headers).status_code == 204
    assert client.get("/me", headers=user.headers).status_code == 401


def test_storage_failure_keeps_account(client, user, settings):
    settings.photo_directory.write_text("A file where the directory belongs")

    assert client.delete("/me", headers=user.headers).status_code == 503
    assert client.get("/me", headers=user.headers).status_code == 200


def test_moderators_of_each_others_reports_can_delete_at_once(app, client, create_user):
    moderators = [create_user(role="moderator") for _ in range(8)]
    for index, author in enumerate(moderators):
        report = {"id": str(uuid4()), "lat": 43.1, "lng": -89.3, "status": "open"}
        client.post("/reports", json=report, headers=author.headers)
        client.post(f"/reports/{report['id']}/hide", headers=moderators[index ^ 1].headers)

    def delete_moderator(index):
        return app.test_client().delete("/me", headers=moderators[index].headers).status_code

    assert run_concurrently(delete_moderator, len(moderators)) == [204] * 8
