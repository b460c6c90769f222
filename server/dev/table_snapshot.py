"""Copies of all table rows, which return a test database to a known state quickly."""

from sqlalchemy import Engine, Table, text

from evenside.models.registry import load_metadata


def save_snapshot(engine: Engine, schema: str) -> None:
    with engine.begin() as connection:
        connection.execute(text(f"CREATE SCHEMA {schema}"))
        for table in load_metadata().sorted_tables:
            connection.execute(text(f"CREATE TABLE {schema}.{table.name} AS TABLE {table.name}"))


def restore_snapshot(engine: Engine, schema: str | None) -> None:
    """Replace every table's rows with the snapshot's. A `schema` of None leaves them empty."""
    tables = load_metadata().sorted_tables
    statements = [f"DELETE FROM {table.name}" for table in reversed(tables)]
    if schema is not None:
        statements += [build_copy_statement(table, schema) for table in tables]
    with engine.begin() as connection:
        # The replica role skips foreign key triggers, which dominate the cost of these statements.
        connection.execute(text("SET LOCAL session_replication_role = replica"))
        connection.execute(text("; ".join(statements)))


def build_copy_statement(table: Table, schema: str) -> str:
    columns = ", ".join(f'"{column.name}"' for column in table.columns if column.computed is None)
    return f"INSERT INTO {table.name} ({columns}) SELECT {columns} FROM {schema}.{table.name}"
