"""The account lookup of operator commands."""

import click
from sqlalchemy import select
from sqlalchemy.orm import Session

from evenside.models.profile import Profile


def lock_profile(session: Session, email: str) -> Profile:
    auth_subject = email.strip().lower()
    statement = select(Profile).where(Profile.auth_subject == auth_subject)
    profile = session.scalar(statement.with_for_update(key_share=True))
    if profile is None:
        raise click.ClickException(
            f"No account has email={auth_subject!r}. The user must sign in once first."
        )
    return profile
