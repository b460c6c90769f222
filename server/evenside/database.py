"""Engine creation, migrations, advisory locks and shared SQL expressions."""

import math
import time
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import TypeVar

import psycopg
from alembic import command
from alembic.config import Config
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Engine,
    Text,
    any_,
    bindparam,
    create_engine,
    event,
    func,
    literal,
    make_url,
    select,
)
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.orm import InstrumentedAttribute, Session
from sqlalchemy.pool import ConnectionPoolEntry

ValueT = TypeVar("ValueT")

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"
MAX_UNCHECKED_IDLE_SECONDS = 0.5
# Compiling a plan or starting parallel workers takes longer than a request's queries do.
SESSION_OPTIONS = "-c timezone=UTC -c jit=off -c max_parallel_workers_per_gather=0"

LOCK_KEY = func.hashtextextended(bindparam("name", type_=Text), 0)
LOCK_QUERY = select(func.pg_advisory_xact_lock(LOCK_KEY))
SHARED_LOCK_QUERY = select(func.pg_advisory_xact_lock_shared(LOCK_KEY))
TRY_LOCK_QUERY = select(func.pg_try_advisory_xact_lock(LOCK_KEY))


def create_database_engine(database_url: str, pool_size: int = 5) -> Engine:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        pool_timeout=5,
        pool_use_lifo=True,
        # Parameters hold emails and coordinates, which must stay out of logged exceptions.
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": SESSION_OPTIONS},
    )
    ping_idle_connections(engine)
    return engine


def ping_idle_connections(engine: Engine) -> None:
    """Like `pool_pre_ping`, without its round trip for a connection that has just been used."""

    @event.listens_for(engine, "checkin")
    def record_use(_connection: object, entry: ConnectionPoolEntry) -> None:
        entry.info["used_at"] = time.monotonic()

    @event.listens_for(engine, "checkout")
    def ping_connection(connection: DBAPIConnection, entry: ConnectionPoolEntry, _: object) -> None:
        if time.monotonic() - entry.info.get("used_at", math.inf) > MAX_UNCHECKED_IDLE_SECONDS:
            try:
                engine.dialect.do_ping(connection)
            except psycopg.OperationalError as error:
                raise InvalidatePoolError from error


def migrate_database(engine: Engine) -> None:
    with engine.begin() as connection:
        config = Config(toml_file=PYPROJECT_PATH, attributes={"connection": connection})
        command.upgrade(config, "head")


def is_any_of(
    column: InstrumentedAttribute[ValueT], values: Sequence[ValueT]
) -> ColumnElement[bool]:
    """Like `column.in_(values)`, with one array parameter instead of one parameter per value."""
    return column == any_(literal(values, ARRAY(column.type)))


def acquire_advisory_lock(session: Session, name: str, *, is_shared: bool = False) -> None:
    """Wait for the lock, which lasts until the transaction ends."""
    session.execute(SHARED_LOCK_QUERY if is_shared else LOCK_QUERY, {"name": name})


@contextmanager
def try_advisory_lock(engine: Engine, name: str) -> Iterator[bool]:
    """Yield whether the lock was acquired. It is released on exit or when the process dies."""
    with engine.begin() as connection:
        yield connection.execute(TRY_LOCK_QUERY, {"name": name}).scalar_one()
