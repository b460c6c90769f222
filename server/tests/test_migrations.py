from uuid import UUID

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.config import Config
from alembic.migration import MigrationContext
from geoalchemy2.alembic_helpers import include_object

from dev.database import add_database_suffix, create_database, drop_database
from evenside.context import get_context
from evenside.database import PYPROJECT_PATH, create_database_engine, migrate_database
from evenside.models.registry import load_metadata
from evenside.services.access_tokens import issue_access_token
from tests.factories import create_test_app

FIRST_RELEASE_REVISION = "0009"
USER_ID = UUID(int=1)
FIRST_RELEASE_ROWS = f"""
INSERT INTO profiles (id, auth_subject, role, theme, created_at)
VALUES ('{USER_ID}', 'pat@example.test', 'user', 'system', '2027-01-04');
INSERT INTO meter_sessions (id, user_id, created_at, kind, slot_id, rate_per_hour, started_at,
                            expires_at, state)
VALUES (gen_random_uuid(), '{USER_ID}', '2027-01-04', 'meter', '{USER_ID}', 2, '2027-01-04 15:00',
        '2027-01-04 16:30', 'expired');
INSERT INTO streets (key, label, direction, name, suffix, name_variants, lat, lng)
VALUES ('ELM ST', 'Elm St', '', 'ELM', 'ST', '{{EL,ELM,EM,LM}}', 43.1, -89.4);
INSERT INTO addresses (street_key, house_number, lat, lng, is_interpolated)
VALUES ('ELM ST', 101, 43.1, -89.4, false)
"""


@pytest.fixture(scope="module")
def upgraded_engine(database_url):
    url = add_database_suffix(database_url, "upgrade")
    create_database(url, drop_existing=True)
    engine = create_database_engine(url)
    with engine.begin() as connection:
        config = Config(toml_file=PYPROJECT_PATH, attributes={"connection": connection})
        command.upgrade(config, FIRST_RELEASE_REVISION)
        connection.exec_driver_sql(FIRST_RELEASE_ROWS)
    migrate_database(engine)
    yield engine
    engine.dispose()
    drop_database(url)


@pytest.fixture
def upgraded_app(settings, dependencies, upgraded_engine):
    return create_test_app(settings, dependencies, upgraded_engine)


def test_migrations_match_models(engine):
    with engine.connect() as connection:
        migration_context = MigrationContext.configure(
            connection, opts={"include_object": include_object}
        )

        assert compare_metadata(migration_context, load_metadata()) == []


def test_upgrade_keeps_the_cost_of_a_meter_session(upgraded_app):
    headers = {"Authorization": f"Bearer {issue_access_token(get_context(upgraded_app), USER_ID)}"}

    items = upgraded_app.test_client().get("/history", headers=headers).json["items"]

    assert [item["cost"] for item in items] == [3]


def test_upgrade_keeps_addresses_searchable(upgraded_app):
    items = upgraded_app.test_client().get("/addresses?q=101+Alm+St").json["items"]

    assert [item["label"] for item in items] == ["101 Elm St"]
