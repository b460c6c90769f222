"""Commands that run the database, the ingest and the jobs."""

from datetime import timedelta

import click
from flask.cli import with_appcontext

from evenside.context import get_context
from evenside.database import migrate_database
from evenside.ingest.registry import list_feeds
from evenside.ingest.runner import run_ingest
from evenside.jobs.scheduler import list_jobs, run_scheduler
from evenside.services.feed_statuses import load_feed_statuses

OVERDUE_MARGIN = timedelta(minutes=15)


@click.command("migrate")
@with_appcontext
def migrate_schema() -> None:
    """Upgrade the database to the current schema."""
    migrate_database(get_context().engine)


@click.command("ingest")
@click.argument("feed_names", nargs=-1)
@with_appcontext
def ingest_feeds(feed_names: tuple[str, ...]) -> None:
    """Load the named feeds, or all of them."""
    context = get_context()
    feeds = {feed.name: feed for feed in list_feeds(context.city)}
    if unknown_names := set(feed_names) - feeds.keys():
        raise click.BadParameter(f"{sorted(unknown_names)} not in {list(feeds)}")
    selected_feeds = [feed for name, feed in feeds.items() if not feed_names or name in feed_names]
    if failed_feeds := run_ingest(context, selected_feeds, click.echo):
        raise click.ClickException(f"Failed feeds: {', '.join(feed.name for feed in failed_feeds)}")


@click.command("jobs")
@with_appcontext
def run_jobs() -> None:
    """Run the scheduled jobs until stopped."""
    context = get_context()
    run_scheduler(context, list_jobs(context.city))


@click.command("feed-status")
@with_appcontext
def print_feed_status() -> None:
    """Print each feed's freshness, and exit with status 1 if one is overdue."""
    context = get_context()
    statuses = load_feed_statuses(context)
    overdue_names = []
    for feed in list_feeds(context.city):
        status = statuses.get(feed.name)
        loaded_at = status.last_success_at if status else None
        line = f"{loaded_at:%Y-%m-%d %H:%M} UTC" if loaded_at else "never loaded"
        error = f"  last error: {status.last_error}" if status and status.last_error else ""
        click.echo(f"{feed.name:<20} {line}{error}")
        if loaded_at is None or context.get_time() - loaded_at > feed.interval + OVERDUE_MARGIN:
            overdue_names.append(feed.name)
    if overdue_names:
        raise click.ClickException(f"Overdue feeds: {', '.join(overdue_names)}")


COMMANDS: tuple[click.Command, ...] = (migrate_schema, ingest_feeds, run_jobs, print_feed_status)
