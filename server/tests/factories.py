"""Builders of the application and of stored rows."""

from dataclasses import replace
from uuid import uuid4

from evenside.app import create_app
from evenside.context import EXTENSION_NAME, get_context


def create_test_app(settings, dependencies, engine):
    """The application shares `engine`, so that tests do not each open a connection pool."""
    app = create_app(settings, dependencies)
    app.extensions[EXTENSION_NAME] = replace(get_context(app), engine=engine)
    return app


def insert_record(context, model, owner, **fields):
    """Insert an OwnedRecord without the API's validation, and return its id."""
    record = model(id=uuid4(), user_id=owner.id, created_at=context.get_time(), **fields)
    with context.begin() as session:
        session.add(record)
    return str(record.id)
