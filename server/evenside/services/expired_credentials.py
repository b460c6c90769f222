"""Removal of sign-in codes, OAuth flows and access tokens that no request can use."""

from sqlalchemy import delete

from evenside.context import Context
from evenside.models.profile import AccessToken
from evenside.models.sign_in import OAuthFlow, SignInCode
from evenside.services.email_sign_in import CLIENT_LIMITS, EMAIL_LIMITS
from evenside.services.social_sign_in import FLOW_LIFETIME

# An expired code counts toward the resend limits for this long.
CODE_RETENTION = max(limit.window for limit in (*EMAIL_LIMITS, *CLIENT_LIMITS))


def delete_expired_credentials(context: Context) -> None:
    now = context.get_time()
    with context.begin() as session:
        session.execute(delete(SignInCode).where(SignInCode.created_at <= now - CODE_RETENTION))
        session.execute(delete(OAuthFlow).where(OAuthFlow.created_at <= now - FLOW_LIFETIME))
        session.execute(delete(AccessToken).where(AccessToken.expires_at <= now))
