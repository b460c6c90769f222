"""A local OpenID provider that checks what Google and Apple document: PKCE and client secrets."""

import secrets
import time
from base64 import urlsafe_b64encode
from functools import cache
from hashlib import sha256
from typing import Any
from urllib.parse import urlencode

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from flask import Blueprint, make_response, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from jwt.algorithms import RSAAlgorithm
from werkzeug import Response

from dev.identity_providers import (
    APPLE_DEVELOPER_KEY,
    APPLE_TEAM_ID,
    CLIENT_ID,
    GOOGLE_CLIENT_SECRET,
)
from evenside.services.social_sign_in import APP_RETURN_URL

blueprint = Blueprint(
    "dev_oidc",
    __name__,
    url_prefix="/dev/oidc/<any(google, apple):provider>",
    template_folder="../templates",
)

KEY_ID = "development"
grants_by_code: dict[str, dict[str, str]] = {}


@cache
def get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def get_issuer(provider: str) -> str:
    return f"{request.host_url}dev/oidc/{provider}"


@blueprint.get("/.well-known/openid-configuration")
def get_configuration(provider: str) -> dict[str, Any]:
    return {
        "issuer": get_issuer(provider),
        "authorization_endpoint": url_for(".show_consent", provider=provider, _external=True),
        "token_endpoint": url_for(".issue_token", provider=provider, _external=True),
        "jwks_uri": url_for(".list_keys", provider=provider, _external=True),
        "id_token_signing_alg_values_supported": ["RS256"],
    }


@blueprint.get("/keys")
def list_keys(provider: str) -> dict[str, Any]:
    key = RSAAlgorithm.to_jwk(get_signing_key().public_key(), as_dict=True)
    return {"keys": [{**key, "kid": KEY_ID}]}


@blueprint.get("/authorize")
def show_consent(provider: str) -> str:
    return render_template("oidc_consent.html", provider=provider.title())


@blueprint.post("/authorize")
def submit_consent(provider: str) -> ResponseReturnValue:
    grant = request.values.to_dict()
    parameters = {"state": grant["state"]}
    if "cancel" in grant:
        parameters["error"] = "user_cancelled_authorize" if provider == "apple" else "access_denied"
    else:
        parameters["code"] = secrets.token_urlsafe()
        grants_by_code[parameters["code"]] = grant
    if grant["response_mode"] == "form_post":
        action = grant["redirect_uri"]
        return render_template("oidc_form_post.html", action=action, parameters=parameters)
    return redirect(f"{grant['redirect_uri']}?{urlencode(parameters)}")


def compute_pkce_challenge(verifier: str) -> str:
    return urlsafe_b64encode(sha256(verifier.encode()).digest()).decode().rstrip("=")


def is_client_secret_valid(provider: str, client_secret: str) -> bool:
    if provider == "google":
        return client_secret == GOOGLE_CLIENT_SECRET
    try:
        jwt.decode(
            client_secret,
            jwt.Key.load(APPLE_DEVELOPER_KEY.public_key(), "ES256"),
            ["ES256"],
            audience=get_issuer(provider),
            issuer=APPLE_TEAM_ID,
            subject=CLIENT_ID,
        )
    except jwt.InvalidTokenError:
        return False
    return True


@blueprint.post("/token")
def issue_token(provider: str) -> ResponseReturnValue:
    if not is_client_secret_valid(provider, request.form["client_secret"]):
        return {"error": "invalid_client"}, 400
    grant = grants_by_code.pop(request.form["code"], None)
    if (
        grant is None
        or grant["redirect_uri"] != request.form["redirect_uri"]
        or grant["code_challenge"] != compute_pkce_challenge(request.form["code_verifier"])
    ):
        return {"error": "invalid_grant"}, 400

    is_verified = "verified" in grant
    issued_at = int(time.time())
    claims = {
        "iss": get_issuer(provider),
        "aud": grant["client_id"],
        "sub": f"{provider}:{grant['email']}",
        "iat": issued_at,
        "exp": issued_at + 600,
        "nonce": grant["nonce"],
        "email": grant["email"],
        "email_verified": str(is_verified).lower() if provider == "apple" else is_verified,
    }
    key = jwt.Key.load(get_signing_key(), "RS256")
    id_token = jwt.encode(claims, key, "RS256", headers={"kid": KEY_ID})
    return {"access_token": secrets.token_urlsafe(), "token_type": "Bearer", "id_token": id_token}


@blueprint.after_app_request
def relay_app_link_to_preview(response: Response) -> Response:
    """A desktop browser cannot follow the app's link, so its popup posts it to the preview."""
    if not response.headers.get("Location", "").startswith(APP_RETURN_URL):
        return response
    return make_response(render_template("oidc_return.html", return_url=response.location))
