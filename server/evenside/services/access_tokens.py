"""Issuing and verifying JWTs."""

from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from evenside.context import Context
from evenside.models.profile import AccessToken, Profile

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=180)
# Built once, because every signed-in request runs it.
PROFILE_QUERY = (
    select(Profile)
    .join(AccessToken)
    .where(AccessToken.id == bindparam("token_id"), AccessToken.expires_at > bindparam("now"))
)


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def issue_access_token(context: Context, user_id: UUID) -> str:
    access_token = AccessToken(user_id=user_id, expires_at=context.get_time() + TOKEN_LIFETIME)
    with context.begin() as session:
        session.add(access_token)
    claims = {"sub": str(user_id), "jti": str(access_token.id), "exp": access_token.expires_at}
    return jwt.encode(claims, load_signing_key(context.settings.secret_key), ALGORITHM)


def decode_token_id(context: Context, token: str) -> UUID | None:
    try:
        # Expiry is checked against the token's row, on the injected clock.
        claims = jwt.decode(
            token,
            load_signing_key(context.settings.secret_key),
            [ALGORITHM],
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["jti"])


def find_profile_by_token(context: Context, token: str) -> Profile | None:
    token_id = decode_token_id(context, token)
    if token_id is None:
        return None
    with context.connect_autocommit() as connection, Session(connection) as session:
        return session.scalar(PROFILE_QUERY, {"token_id": token_id, "now": context.get_time()})


def revoke_access_token(context: Context, token: str) -> None:
    token_id = decode_token_id(context, token)
    with context.begin() as session:
        session.execute(delete(AccessToken).where(AccessToken.id == token_id))
