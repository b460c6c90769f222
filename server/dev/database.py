"""Creation of development and test databases on the server that DATABASE_URL names."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def add_database_suffix(database_url: str, suffix: str) -> str:
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def create_database(database_url: str, *, drop_existing: bool = False) -> None:
    """Create the database if it is missing, or exit with one line that says what to do."""
    name = make_url(database_url).database or ""
    identifier = sql.Identifier(name)
    try:
        with psycopg.connect(
            database_url, dbname="postgres", autocommit=True, connect_timeout=5
        ) as connection:
            postgis_query = "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'"
            if not connection.execute(postgis_query).fetchone():
                raise SystemExit("PostgreSQL has no PostGIS extension: install PostGIS and retry.")
            if drop_existing:
                drop_database(database_url)
            database_query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if not connection.execute(database_query, (name,)).fetchone():
                connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
        with psycopg.connect(database_url) as connection:
            connection.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    except psycopg.errors.InsufficientPrivilege:
        raise SystemExit(
            "The role in DATABASE_URL cannot create databases or the PostGIS extension: "
            "use a superuser role."
        ) from None
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(f"Start PostgreSQL or set DATABASE_URL in .env ({cause}).") from None


def drop_database(database_url: str) -> None:
    identifier = sql.Identifier(make_url(database_url).database or "")
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
