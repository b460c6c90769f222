"""Commands that grant and revoke the moderator role."""

import click
from flask.cli import with_appcontext
from sqlalchemy import select

from evenside.context import get_context
from evenside.models.profile import Profile, Role


@click.command("set-role")
@click.argument("email")
@click.argument("role", type=click.Choice(["moderator", "user"]))
@with_appcontext
def set_role(email: str, role: Role) -> None:
    """Set the role of the account with EMAIL. It takes effect on the next request."""
    auth_subject = email.strip().lower()
    with get_context().begin() as session:
        profile = session.scalar(select(Profile).where(Profile.auth_subject == auth_subject))
        if profile is None:
            raise click.ClickException(
                f"No account has email={auth_subject!r}. The user must sign in once first."
            )
        profile.role = role
    click.echo(f"{auth_subject}: role={role}")


COMMANDS: tuple[click.Command, ...] = (set_role,)
