"""Sign-in without a code, for the preview's controls and for browser tests."""

from flask import Blueprint, request

from evenside.context import get_context
from evenside.services.profiles import sign_in_with_email

blueprint = Blueprint("dev_logins", __name__)


@blueprint.post("/dev/token")
def create_token() -> dict[str, str]:
    return {"token": sign_in_with_email(get_context(), request.get_json()["email"])}
