"""Bearer authentication. Routes use `@blueprint.auth_required(token_auth)`."""

from apiflask import HTTPTokenAuth
from flask import request

from evenside.context import get_context
from evenside.models.profile import Profile
from evenside.services.access_tokens import find_profile_by_token


def verify_token(token: str) -> Profile | None:
    return find_profile_by_token(get_context(), token)


def get_user_roles(profile: Profile) -> list[str]:
    return [profile.role]


token_auth = HTTPTokenAuth()
token_auth.verify_token(verify_token)
token_auth.get_user_roles(get_user_roles)


def get_current_profile() -> Profile:
    profile = token_auth.current_user
    if not isinstance(profile, Profile):
        raise RuntimeError("get_current_profile requires a route with auth_required(token_auth)")
    return profile


def get_current_token() -> str:
    return (request.authorization and request.authorization.token) or ""
