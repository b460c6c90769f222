"""Commands that grant and revoke the moderator role."""

import click
from flask.cli import with_appcontext

from evenside.cli.profiles import lock_profile
from evenside.context import get_context
from evenside.models.profile import Role


@click.command("set-role")
@click.argument("email")
@click.argument("role", type=click.Choice(["moderator", "user"]))
@with_appcontext
def set_role(email: str, role: Role) -> None:
    """Set the role of the account with EMAIL. It takes effect on the next request."""
    with get_context().begin() as session:
        profile = lock_profile(session, email)
        profile.role = role
    click.echo(f"{profile.auth_subject}: role={role}")
