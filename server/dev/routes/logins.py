"""Sign-in without a code, for the preview's controls and for browser tests."""

from flask import Blueprint, request
from sqlalchemy import select

from evenside.context import get_context
from evenside.models.profile import Profile
from evenside.services.access_tokens import issue_access_token

blueprint = Blueprint("dev_logins", __name__)


@blueprint.post("/dev/token")
def create_token() -> dict[str, str]:
    context = get_context()
    email = request.get_json()["email"]
    with context.begin() as session:
        profile = session.scalar(select(Profile).where(Profile.auth_subject == email))
        if profile is None:
            profile = Profile(auth_subject=email, created_at=context.get_time())
            session.add(profile)
    return {"token": issue_access_token(context, profile.id)}
