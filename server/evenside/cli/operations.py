"""Commands that run the database, the ingest and the jobs."""

import click
from flask.cli import with_appcontext

from evenside.context import get_context
from evenside.database import migrate_database
from evenside.ingest.registry import list_feeds
from evenside.ingest.runner import run_ingest
from evenside.jobs.scheduler import list_jobs, run_scheduler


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


COMMANDS: tuple[click.Command, ...] = (migrate_schema, ingest_feeds, run_jobs)
