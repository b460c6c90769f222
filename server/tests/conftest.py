"""Fixtures for tests on a real PostgreSQL database, built by the migrations."""

from dataclasses import dataclass
from uuid import UUID, uuid4

import psycopg
import pytest
from hypothesis import settings as hypothesis_settings

from dev.app import build_dependencies
from dev.clock import FrozenClock
from dev.database import add_database_suffix, create_database
from dev.settings import DevelopmentSettings
from dev.table_snapshot import restore_snapshot, save_snapshot
from evenside.clients import http
from evenside.context import get_context
from evenside.database import create_database_engine, migrate_database
from evenside.ingest.registry import list_feeds
from evenside.ingest.runner import run_ingest
from evenside.models.profile import Profile
from evenside.realtime.events import CHANNEL, Event
from evenside.services.access_tokens import issue_access_token
from tests.factories import create_test_app

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@dataclass(frozen=True)
class User:
    id: UUID
    email: str
    headers: dict[str, str]


@pytest.fixture(scope="session")
def database_url():
    url = add_database_suffix(DevelopmentSettings().database_url, "test")
    create_database(url, drop_existing=True)
    engine = create_database_engine(url)
    migrate_database(engine)
    engine.dispose()
    return url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url, pool_size=25)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def base_settings(database_url):
    return DevelopmentSettings(
        database_url=database_url, feed_source="sample", feed_snapshot_dir=None
    )


@pytest.fixture
def snapshot_directory():
    """The recorded feeds. A test that uses them is skipped unless FEED_SNAPSHOT_DIR is set."""
    return DevelopmentSettings().snapshot_directory or pytest.skip("FEED_SNAPSHOT_DIR is not set")


@pytest.fixture
def settings(base_settings, tmp_path):
    return base_settings.model_copy(update={"photo_directory": tmp_path / "photos"})


@pytest.fixture
def clock():
    return FrozenClock()


@pytest.fixture
def dependencies(settings, clock):
    return build_dependencies(settings, clock)


@pytest.fixture
def responders(dependencies):
    """The sample feeds by URL prefix. Assign an entry to change what a feed returns."""
    return dependencies.feed_session.get_adapter("https://").responders


@pytest.fixture
def app(settings, dependencies, engine):
    """The application on empty tables."""
    restore_snapshot(engine, None)
    return create_test_app(settings, dependencies, engine)


@pytest.fixture
def context(app):
    return get_context(app)


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture(scope="session")
def sample_snapshot_schema(base_settings, engine):
    restore_snapshot(engine, None)
    dependencies = build_dependencies(base_settings, FrozenClock())
    context = get_context(create_test_app(base_settings, dependencies, engine))
    assert run_ingest(context, list_feeds(context.city)) == []
    save_snapshot(engine, "sample")
    return "sample"


@pytest.fixture
def sample_district(sample_snapshot_schema, context):
    """Every sample feed, ingested. It replaces all rows, so request it before other data."""
    restore_snapshot(context.engine, sample_snapshot_schema)


@pytest.fixture
def create_user(context):
    def create(**profile_fields):
        profile_fields.setdefault("auth_subject", f"{uuid4().hex}@example.test")
        profile = Profile(created_at=context.get_time(), **profile_fields)
        with context.begin() as session:
            session.add(profile)
        token = issue_access_token(context, profile.id)
        return User(profile.id, profile.auth_subject, {"Authorization": f"Bearer {token}"})

    return create


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def moderator(create_user):
    return create_user(role="moderator", auth_subject="mod@example.test")


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=arguments)


@pytest.fixture
def ingest_response(context, responders):
    """Answer the feed named `feed_name` with `response`, and return whether it loaded."""

    def ingest(feed_name, response):
        [feed] = [feed for feed in list_feeds(context.city) if feed.name == feed_name]
        responders[feed.url] = lambda request: response
        return run_ingest(context, [feed]) == []

    return ingest


@pytest.fixture
def read_events(database_url):
    """Return the payloads of the events named `name` that were committed since the last call."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {CHANNEL}")

        def read(name):
            # Notifications arrive in commit order, so the sentinel follows all earlier ones.
            connection.execute(f"NOTIFY {CHANNEL}, 'sentinel'")
            events = []
            for notification in connection.notifies(timeout=5):
                if notification.payload == "sentinel":
                    break
                events.append(Event.model_validate_json(notification.payload))
            return [event.payload for event in events if event.name == name]

        yield read


@pytest.fixture(autouse=True)
def disable_retry_delays(monkeypatch):
    monkeypatch.setattr(http, "RETRY_DELAYS_SECONDS", (0, 0))
