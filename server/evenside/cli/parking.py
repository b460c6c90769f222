"""Commands for the parking feeds and snow emergencies."""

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
from evenside.services.snow_emergencies import declare_snow_emergency, end_snow_emergencies
from evenside.services.snow_emergency_alerts import (
    end_snow_emergency_alerts,
    publish_snow_emergency_alert,
)

MAX_EMERGENCY_HOURS = 14 * 24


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


@click.group("snow-emergency")
def snow_emergency_group() -> None:
    """Declare or end a snow emergency."""


@snow_emergency_group.command("declare")
@click.option(
    "--hours",
    type=click.IntRange(1, MAX_EMERGENCY_HOURS),
    help="The duration. The default is that of the city file.",
)
@with_appcontext
def declare_emergency(hours: int | None) -> None:
    """Apply alternate-side parking to the whole city, starting now, and alert all users."""
    context = get_context()
    now = context.get_time()
    ends_at = now + timedelta(hours=hours or context.city.alternate_side.snow_emergency_hours)
    with context.begin() as session:
        declare_snow_emergency(session, f"operator:{now.isoformat()}", now, ends_at)
        publish_snow_emergency_alert(context, session, now, ends_at)
    local_end = ends_at.astimezone(context.city.time_zone)
    click.echo(f"Snow emergency declared until {local_end:%Y-%m-%d %H:%M %Z}")


@snow_emergency_group.command("end")
@with_appcontext
def end_emergency() -> None:
    """End every snow emergency now, including one that a city notice declared."""
    context = get_context()
    with context.begin() as session:
        ended_count = end_snow_emergencies(session, context.get_time())
        end_snow_emergency_alerts(context, session)
    click.echo("Snow emergency ended" if ended_count else "No snow emergency is in effect")


COMMANDS: tuple[click.Command, ...] = (check_feeds, snow_emergency_group)
