from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from geoalchemy2.alembic_helpers import include_object

from evenside.models.registry import load_metadata


def test_migrations_match_models(engine):
    with engine.connect() as connection:
        migration_context = MigrationContext.configure(
            connection, opts={"include_object": include_object}
        )

        assert compare_metadata(migration_context, load_metadata()) == []
