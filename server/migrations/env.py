"""The Alembic environment. The `alembic` command reads the database address from DATABASE_URL."""

import os

from alembic import context
from geoalchemy2 import alembic_helpers
from sqlalchemy import Connection

from evenside.database import create_database_engine
from evenside.models.registry import load_metadata


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection,
        target_metadata=load_metadata(),
        include_object=alembic_helpers.include_object,
        render_item=alembic_helpers.render_item,
    )
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(os.environ["DATABASE_URL"]).begin() as connection:
        run_migrations(connection)
