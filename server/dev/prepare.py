"""Brings a development database to a usable state: created, migrated, ingested and seeded."""

from collections.abc import Callable

from sqlalchemy import select

from dev.database import create_database
from dev.seed.logins import DRIVER_EMAIL, create_logins
from dev.seed.meter_sessions import seed_meter_sessions
from dev.seed.places import seed_places
from dev.seed.reports import seed_reports
from dev.seed.tickets import seed_tickets
from evenside.context import Context
from evenside.database import migrate_database
from evenside.ingest.registry import list_feeds
from evenside.ingest.runner import run_ingest
from evenside.models.profile import Profile


def prepare_database(context: Context, write_line: Callable[[str], None]) -> None:
    create_database(context.settings.database_url)
    migrate_database(context.engine)
    run_ingest(context, list_feeds(context.city), write_line)
    with context.begin() as session:
        is_seeded = session.scalar(select(Profile.id).where(Profile.auth_subject == DRIVER_EMAIL))
    if not is_seeded:
        logins = create_logins(context)
        seed_places(context, logins)
        seed_tickets(context, logins)
        seed_reports(context, logins)
        seed_meter_sessions(context, logins)
