"""Engine creation, migrations and advisory locks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, create_engine, func, make_url, select

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


def create_database_engine(database_url: str, pool_size: int = 5) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        pool_timeout=5,
        pool_pre_ping=True,
        # Parameters hold emails and coordinates, which must stay out of logged exceptions.
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC -c jit=off"},
    )


def migrate_database(engine: Engine) -> None:
    with engine.begin() as connection:
        config = Config(toml_file=PYPROJECT_PATH, attributes={"connection": connection})
        command.upgrade(config, "head")


@contextmanager
def try_advisory_lock(engine: Engine, name: str) -> Iterator[bool]:
    """Yield whether the lock was acquired. It is released on exit or when the process dies."""
    with engine.begin() as connection:
        lock = func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0))
        yield connection.execute(select(lock)).scalar_one()
