"""Sign-in through an identity provider: start, the provider's callback, and the app's exchange."""

import logging
import secrets
from datetime import timedelta
from urllib.parse import urlencode

from authlib.common.errors import AuthlibBaseError
from requests import RequestException
from sqlalchemy import delete, update

from evenside.context import Context
from evenside.errors import InvalidInputError, NotFoundError, UnavailableError
from evenside.models.sign_in import OAuthFlow, ProviderName
from evenside.schemas.auth import OAuthCallback, OAuthStartResponse
from evenside.services.profiles import sign_in_with_email
from evenside.services.sign_in_limits import (
    RateLimit,
    compute_keyed_hash,
    enforce_rate_limits,
    hash_client_address,
)

logger = logging.getLogger(__name__)

APP_RETURN_URL = "evenside://oauth"
FLOW_LIFETIME = timedelta(minutes=15)
CLIENT_LIMITS = (RateLimit(30, FLOW_LIFETIME),)
CANCELLATION_ERRORS = ("access_denied", "user_cancelled_authorize")
PROVIDER_FAILURES = (AuthlibBaseError, RequestException, ValueError)


def get_redirect_uri(context: Context) -> str:
    return f"{context.settings.public_url}/auth/oauth/callback"


def start_flow(context: Context, name: ProviderName, client_address: str) -> OAuthStartResponse:
    provider = context.dependencies.identity_providers.get(name)
    if provider is None:
        raise NotFoundError(f"Sign-in with {name.title()} isn’t available. Use your email.")
    try:
        request = provider.create_authorization_request(get_redirect_uri(context))
    except PROVIDER_FAILURES as error:
        logger.error("OpenID discovery of %s failed with %s", name, type(error).__name__)
        raise UnavailableError(f"We can’t reach {name.title()}. Use your email instead.") from error

    verifier = secrets.token_urlsafe(32)
    flow = OAuthFlow(
        provider=name,
        client_hash=hash_client_address(context, client_address),
        state_hash=compute_keyed_hash(context, "state", request.state),
        nonce=request.nonce,
        pkce_verifier=request.pkce_verifier,
        app_verifier_hash=compute_keyed_hash(context, "verifier", verifier),
        created_at=context.get_time(),
    )
    with context.begin() as session:
        enforce_rate_limits(
            session, OAuthFlow.client_hash, flow.client_hash, CLIENT_LIMITS, flow.created_at
        )
        session.add(flow)
    return OAuthStartResponse(authorization_url=request.url, verifier=verifier)


def complete_callback(context: Context, callback: OAuthCallback) -> str:
    """Return the app's link, with either a one-time `code` or an `error`."""
    flow = consume_state(context, callback.state)
    if flow is None:
        return build_return_url(error="expired")
    if callback.error:
        is_cancelled = callback.error in CANCELLATION_ERRORS
        return build_return_url(error="cancelled" if is_cancelled else "failed")
    try:
        email = context.dependencies.identity_providers[flow.provider].fetch_verified_email(
            get_redirect_uri(context), callback.code, flow.pkce_verifier, flow.nonce
        )
    except PROVIDER_FAILURES as error:
        logger.error("Token exchange with %s failed with %s", flow.provider, type(error).__name__)
        return build_return_url(error="failed")
    if email is None:
        return build_return_url(error="unverified_email")

    code = secrets.token_urlsafe(32)
    with context.begin() as session:
        session.execute(
            update(OAuthFlow)
            .where(OAuthFlow.id == flow.id)
            .values(email=email, exchange_code_hash=compute_keyed_hash(context, "exchange", code))
        )
    return build_return_url(code=code)


def build_return_url(**parameters: str) -> str:
    return f"{APP_RETURN_URL}?{urlencode(parameters)}"


def consume_state(context: Context, state: str) -> OAuthFlow | None:
    with context.begin() as session:
        return session.scalar(
            update(OAuthFlow)
            .where(
                OAuthFlow.state_hash == compute_keyed_hash(context, "state", state),
                OAuthFlow.created_at > context.get_time() - FLOW_LIFETIME,
            )
            .values(state_hash=None)
            .returning(OAuthFlow)
        )


def exchange_code(context: Context, code: str, verifier: str) -> str:
    """Return an access token, once, to the app that started the flow."""
    with context.begin() as session:
        email = session.scalar(
            delete(OAuthFlow)
            .where(
                OAuthFlow.exchange_code_hash == compute_keyed_hash(context, "exchange", code),
                OAuthFlow.app_verifier_hash == compute_keyed_hash(context, "verifier", verifier),
                OAuthFlow.created_at > context.get_time() - FLOW_LIFETIME,
            )
            .returning(OAuthFlow.email)
        )
    if email is None:
        raise InvalidInputError("That sign-in has expired. Please try again.", code="code_expired")
    return sign_in_with_email(context, email)
