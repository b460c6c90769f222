from sqlalchemy import func, select

from evenside import database


def test_idle_connection_that_the_server_closed_is_replaced(database_url, engine, monkeypatch):
    monkeypatch.setattr(database, "MAX_UNCHECKED_IDLE_SECONDS", 0)
    idle_engine = database.create_database_engine(database_url)
    with idle_engine.connect() as connection:
        backend_pid = connection.scalar(select(func.pg_backend_pid()))
    with engine.connect() as connection:
        connection.execute(select(func.pg_terminate_backend(backend_pid, 5000)))

    with idle_engine.connect() as connection:
        assert connection.scalar(select(1)) == 1
    idle_engine.dispose()


def test_connection_leaves_autocommit_when_it_returns_to_the_pool(context):
    with context.connect_autocommit() as connection:
        connection.execute(select(1))

    with context.engine.connect() as connection:
        transaction_ids = {connection.scalar(select(func.txid_current())) for _ in range(2)}

    assert len(transaction_ids) == 1
