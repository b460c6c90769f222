"""Commands that declare and end a snow emergency."""

from datetime import timedelta

import click
from flask.cli import with_appcontext

from evenside.context import get_context
from evenside.services.snow_emergencies import declare_snow_emergency, end_snow_emergencies
from evenside.services.snow_emergency_alerts import (
    end_snow_emergency_alerts,
    publish_snow_emergency_alert,
)

MAX_EMERGENCY_HOURS = 14 * 24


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
