"""Commands that migrate the database and run the jobs."""

import click
from flask.cli import with_appcontext

from evenside.context import get_context
from evenside.database import migrate_database
from evenside.jobs.scheduler import list_jobs, run_scheduler


@click.command("migrate")
@with_appcontext
def migrate_schema() -> None:
    """Upgrade the database to the current schema."""
    migrate_database(get_context().engine)


@click.command("jobs")
@with_appcontext
def run_jobs() -> None:
    """Run the scheduled jobs until stopped."""
    context = get_context()
    run_scheduler(context, list_jobs(context.city))
