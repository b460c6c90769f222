"""OpenID Connect clients for Google and Apple, on Authlib."""

import time
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Any

import jwt
from authlib.integrations.flask_client import OAuth

from evenside.email_address import normalize_email
from evenside.models.sign_in import ProviderName
from evenside.settings import Settings

ISSUERS: Mapping[ProviderName, str] = {
    "google": "https://accounts.google.com",
    "apple": "https://appleid.apple.com",
}
TIMEOUT_SECONDS = 5
APPLE_CLIENT_SECRET_LIFETIME_SECONDS = 300


@dataclass(frozen=True)
class AuthorizationRequest:
    url: str
    state: str
    nonce: str
    pkce_verifier: str


class IdentityProvider:
    def __init__(
        self, issuer: str, client_id: str, get_client_secret: Callable[[], str], response_mode: str
    ) -> None:
        self._get_client_secret = get_client_secret
        self._client: Any = OAuth().oauth2_client_cls(
            framework=None,
            client_id=client_id,
            server_metadata_url=f"{issuer}/.well-known/openid-configuration",
            authorize_params={"response_mode": response_mode},
            client_kwargs={
                "scope": "openid email",
                "code_challenge_method": "S256",
                "token_endpoint_auth_method": "client_secret_post",
                "default_timeout": TIMEOUT_SECONDS,
            },
        )

    def create_authorization_request(self, redirect_uri: str) -> AuthorizationRequest:
        result = self._client.create_authorization_url(redirect_uri)
        return AuthorizationRequest(
            result["url"], result["state"], result["nonce"], result["code_verifier"]
        )

    def fetch_verified_email(
        self, redirect_uri: str, code: str, pkce_verifier: str, nonce: str
    ) -> str | None:
        """Redeem `code` and validate the ID token. Return None if its email is not verified."""
        self._client.client_secret = self._get_client_secret()
        token = self._client.fetch_access_token(
            redirect_uri, code=code, code_verifier=pkce_verifier
        )
        claims = self._client.parse_id_token(token, nonce) or {}
        # Apple sends this claim as a boolean or as a string.
        if claims.get("email_verified") not in (True, "true") or not claims.get("email"):
            return None
        return normalize_email(claims["email"])


def build_identity_providers(
    settings: Settings, issuers: Mapping[ProviderName, str] = ISSUERS
) -> dict[ProviderName, IdentityProvider]:
    """Return the configured providers, and raise ValueError for a partly configured one."""
    providers: dict[ProviderName, IdentityProvider] = {}
    if settings.apple_client_id:
        # Signed once here, so that a missing or malformed key fails at start.
        sign_apple_client_secret(settings, issuers["apple"])
        providers["apple"] = IdentityProvider(
            issuers["apple"],
            settings.apple_client_id,
            lambda: sign_apple_client_secret(settings, issuers["apple"]),
            # Apple requires form_post when the email scope is requested.
            response_mode="form_post",
        )
    if settings.google_client_id:
        if settings.google_client_secret is None:
            raise ValueError("GOOGLE_CLIENT_ID requires GOOGLE_CLIENT_SECRET")
        providers["google"] = IdentityProvider(
            issuers["google"],
            settings.google_client_id,
            settings.google_client_secret.get_secret_value,
            response_mode="query",
        )
    return providers


def sign_apple_client_secret(settings: Settings, issuer: str) -> str:
    """Apple's client secret is a short-lived JWT, signed with the developer's key."""
    if not (settings.apple_team_id and settings.apple_key_id and settings.apple_private_key):
        raise ValueError(
            "APPLE_CLIENT_ID requires APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY"
        )
    # Apple compares these claims with its own clock, so the injected clock does not apply.
    issued_at = int(time.time())
    claims = {
        "iss": settings.apple_team_id,
        "sub": settings.apple_client_id,
        "aud": issuer,
        "iat": issued_at,
        "exp": issued_at + APPLE_CLIENT_SECRET_LIFETIME_SECONDS,
    }
    pem = settings.apple_private_key.get_secret_value().replace("\\n", "\n")
    private_key = jwt.Key.load(pem, "ES256")
    return jwt.encode(claims, private_key, "ES256", headers={"kid": settings.apple_key_id})
