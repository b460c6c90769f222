"""The state that services, jobs and the ingest share within one process."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import date, datetime

from flask import Flask, current_app
from sqlalchemy import Connection, Engine
from sqlalchemy.orm import Session

from evenside.cities.city import City
from evenside.dependencies import Dependencies
from evenside.event_cache import EventCache
from evenside.realtime.events import get_published_event_names
from evenside.settings import Settings

EXTENSION_NAME = "evenside"


@dataclass(frozen=True)
class Context:
    settings: Settings
    dependencies: Dependencies
    city: City
    engine: Engine
    cache: EventCache = field(default_factory=EventCache)

    def get_time(self) -> datetime:
        return self.dependencies.clock()

    def get_city_date(self) -> date:
        return self.get_time().astimezone(self.city.time_zone).date()

    @contextmanager
    def begin(self) -> Iterator[Session]:
        """Open a transaction that commits on exit and rolls back on an exception."""
        with Session(self.engine, expire_on_commit=False) as session:
            with session.begin():
                yield session
            # NOTIFY is asynchronous, and this process must read its own writes at once.
            for event_name in get_published_event_names(session):
                self.cache.invalidate(event_name)

    def connect_autocommit(self) -> Connection:
        """Open a connection for a single read, which then needs no BEGIN and COMMIT round trips."""
        return self.engine.connect().execution_options(isolation_level="AUTOCOMMIT")


def get_context(app: Flask = current_app) -> Context:
    context: Context = app.extensions[EXTENSION_NAME]
    return context
