"""Commands that grant and revoke premium without a purchase."""

from datetime import timedelta

import click
from flask.cli import with_appcontext

from evenside.cli.profiles import lock_profile
from evenside.context import get_context


@click.command("grant-premium")
@click.argument("email")
@click.option("--days", "day_count", type=click.IntRange(1, 3660), required=True)
@with_appcontext
def grant_premium(email: str, day_count: int) -> None:
    """Add days of premium to the account with EMAIL, after any that it has left."""
    context = get_context()
    now = context.get_time()
    with context.begin() as session:
        profile = lock_profile(session, email)
        profile.premium_until = max(now, profile.premium_until or now) + timedelta(days=day_count)
    click.echo(f"{profile.auth_subject}: premium_until={profile.premium_until.isoformat()}")


@click.command("revoke-premium")
@click.argument("email")
@with_appcontext
def revoke_premium(email: str) -> None:
    """End premium for the account with EMAIL. Its redeemed receipts do not restore it."""
    with get_context().begin() as session:
        profile = lock_profile(session, email)
        profile.premium_until = None
    click.echo(f"{profile.auth_subject}: premium_until=None")
