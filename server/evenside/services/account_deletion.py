from sqlalchemy import delete

from evenside.context import Context
from evenside.models.profile import Profile
from evenside.models.sign_in import OAuthFlow
from evenside.services.owned_records import lock_user
from evenside.services.photo_storage import remove_user_photos
from evenside.services.reports import anonymize_user_reports


def delete_account(context: Context, profile: Profile) -> None:
    """Remove the profile, the rows that cascade from it (access tokens included) and its photos."""
    with context.begin() as session:
        lock_user(session, profile.id)
        anonymize_user_reports(session, profile.id)
        session.execute(delete(OAuthFlow).where(OAuthFlow.email == profile.auth_subject))
        session.execute(delete(Profile).where(Profile.id == profile.id))
        # Last and before the commit: a storage failure keeps the account, so the user can retry.
        remove_user_photos(context, profile.id)
