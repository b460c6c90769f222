"""Commands that load, monitor and check the feeds."""

from collections.abc import Callable
from datetime import timedelta
from functools import partial

import click
import requests
from flask.cli import with_appcontext

from evenside.clients.arcgis import ArcGisLayer, describe_layer
from evenside.clients.http import FeedError
from evenside.clients.kml import fetch_polygons
from evenside.context import get_context
from evenside.ingest import parking_feeds, resident_feeds
from evenside.ingest.parking.config import get_parking_config
from evenside.ingest.registry import list_feeds
from evenside.ingest.runner import run_ingest
from evenside.services.feed_statuses import load_feed_statuses

OVERDUE_MARGIN = timedelta(minutes=15)


@click.command("ingest")
@click.argument("selected_names", nargs=-1)
@with_appcontext
def ingest_feeds(selected_names: tuple[str, ...]) -> None:
    """Load the named feeds, or all of them."""
    context = get_context()
    feeds = {feed.name: feed for feed in list_feeds(context.city)}
    if unknown_names := set(selected_names) - feeds.keys():
        raise click.BadParameter(f"{sorted(unknown_names)} not in {list(feeds)}")
    selected_feeds = [
        feed for name, feed in feeds.items() if not selected_names or name in selected_names
    ]
    if failed_feeds := run_ingest(context, selected_feeds, click.echo):
        raise click.ClickException(f"Failed feeds: {', '.join(feed.name for feed in failed_feeds)}")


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


@click.command("check-feeds")
@with_appcontext
def check_feeds() -> None:
    """Check the city file's layer URLs and field names against the layers. Writes nothing."""
    city, session = get_context().city, get_context().dependencies.feed_session
    kml = get_parking_config(city).snow_emergency_zone
    checks: dict[str, Callable[[], str]] = {
        layer.title: partial(check_layer, session, layer)
        for layer in (*parking_feeds.list_layers(city), *resident_feeds.list_layers(city))
    }
    checks[kml.title] = lambda: f"polygon count {len(fetch_polygons(session, kml.url))}"
    failed_titles = []
    for title, check in checks.items():
        try:
            click.echo(f"ok      {title}: {check()}")
        except FeedError as error:
            click.echo(f"FAILED  {title}: {error}")
            failed_titles.append(title)
    if failed_titles:
        raise click.ClickException(f"Correct the city file for: {', '.join(failed_titles)}")


def check_layer(session: requests.Session, layer: ArcGisLayer) -> str:
    description = describe_layer(session, layer)
    missing_names = ", ".join(description.missing_optional_fields)
    warning = f"; missing optional fields: {missing_names}" if missing_names else ""
    return f"{description.row_count:,} rows{warning}"
