from apiflask import APIBlueprint
from flask import request

from evenside.api.authentication import get_current_token, token_auth
from evenside.context import get_context
from evenside.schemas.auth import CodeRequest, CodeSentResponse, CodeVerification, TokenResponse
from evenside.services import email_sign_in
from evenside.services.access_tokens import revoke_access_token

blueprint = APIBlueprint("auth", __name__)


@blueprint.post("/auth/code")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output(CodeSentResponse)
def request_code(body: CodeRequest) -> CodeSentResponse:
    email_sign_in.request_code(get_context(), body.email, str(request.remote_addr))
    return CodeSentResponse(resend_seconds=email_sign_in.RESEND_INTERVAL.seconds)


@blueprint.post("/auth/verify")
@blueprint.input(CodeVerification, arg_name="body")
@blueprint.output(TokenResponse)
def verify_code(body: CodeVerification) -> TokenResponse:
    return TokenResponse(token=email_sign_in.verify_code(get_context(), body.email, body.code))


@blueprint.post("/auth/sign-out")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def sign_out() -> None:
    revoke_access_token(get_context(), get_current_token())
