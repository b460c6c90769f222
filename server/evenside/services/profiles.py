from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from evenside.context import Context
from evenside.models.profile import Profile
from evenside.schemas.profile import ProfileResponse, ProfileUpdate
from evenside.services.access_tokens import issue_access_token
from evenside.services.owned_records import lock_user


def sign_in_with_email(context: Context, verified_email: str) -> str:
    """Return an access token for the account of `verified_email`, creating it on first use."""
    with context.begin() as session:
        session.execute(
            insert(Profile)
            .values(auth_subject=verified_email, created_at=context.get_time())
            .on_conflict_do_nothing(index_elements=[Profile.auth_subject])
        )
        statement = select(Profile.id).where(Profile.auth_subject == verified_email)
        user_id = session.execute(statement).scalar_one()
    return issue_access_token(context, user_id)


def build_profile_response(context: Context, profile: Profile) -> ProfileResponse:
    return ProfileResponse(
        id=profile.id,
        email=profile.auth_subject,
        display_name=profile.display_name,
        role=profile.role,
        theme=profile.theme,
        is_premium=profile.is_premium_at(context.get_time()),
        premium_until=profile.premium_until,
        created_at=profile.created_at,
    )


def update_profile(context: Context, user_id: UUID, changes: ProfileUpdate) -> ProfileResponse:
    with context.begin() as session:
        lock_user(session, user_id)
        profile = session.get_one(Profile, user_id)
        if "display_name" in changes.model_fields_set:
            profile.display_name = changes.display_name or None
        if "theme" in changes.model_fields_set:
            profile.theme = changes.theme
    return build_profile_response(context, profile)
