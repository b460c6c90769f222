"""Replaces a table's rows with COPY."""

from collections.abc import Iterable, Sequence

from psycopg import Connection, sql
from sqlalchemy import delete
from sqlalchemy.orm import Session

from evenside.models.base import Base


def replace_rows(
    session: Session,
    model: type[Base],
    column_names: Sequence[str],
    rows: Iterable[Sequence[object]],
) -> None:
    # Unlike TRUNCATE, DELETE lets readers see the old rows until the commit.
    session.execute(delete(model))
    connection = session.connection().connection.driver_connection
    if not isinstance(connection, Connection):
        raise TypeError(f"COPY requires a psycopg connection, not {type(connection).__name__}")
    table = sql.Identifier(model.__tablename__)
    columns = sql.SQL(", ").join(map(sql.Identifier, column_names))
    with connection.cursor() as cursor:
        with cursor.copy(sql.SQL("COPY {} ({}) FROM STDIN").format(table, columns)) as copy:
            for row in rows:
                copy.write_row(row)
        cursor.execute(sql.SQL("ANALYZE {}").format(table))
