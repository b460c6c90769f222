from apiflask import APIBlueprint
from flask import redirect, request
from werkzeug import Response

from evenside.context import get_context
from evenside.schemas.auth import (
    OAuthCallback,
    OAuthExchangeRequest,
    OAuthStartRequest,
    OAuthStartResponse,
    ProviderList,
    TokenResponse,
)
from evenside.services import social_sign_in

blueprint = APIBlueprint("oauth", __name__)


@blueprint.get("/auth/providers")
@blueprint.output(ProviderList)
def list_providers() -> ProviderList:
    return ProviderList(items=list(get_context().dependencies.identity_providers))


@blueprint.post("/auth/oauth/start")
@blueprint.input(OAuthStartRequest, arg_name="body")
@blueprint.output(OAuthStartResponse)
def start_flow(body: OAuthStartRequest) -> OAuthStartResponse:
    return social_sign_in.start_flow(get_context(), body.provider, str(request.remote_addr))


@blueprint.route("/auth/oauth/callback", methods=["GET", "POST"])
@blueprint.doc(hide=True)
def complete_callback() -> Response:
    """Called by the browser: with a query from Google, and with a form from Apple."""
    callback = OAuthCallback.model_validate(request.values.to_dict())
    return redirect(social_sign_in.complete_callback(get_context(), callback), code=303)


@blueprint.post("/auth/oauth/token")
@blueprint.input(OAuthExchangeRequest, arg_name="body")
@blueprint.output(TokenResponse)
def exchange_code(body: OAuthExchangeRequest) -> TokenResponse:
    token = social_sign_in.exchange_code(get_context(), body.code, body.verifier)
    return TokenResponse(token=token)
