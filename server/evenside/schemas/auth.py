import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, Field

from evenside.email_address import normalize_email
from evenside.models.sign_in import ProviderName
from evenside.schemas.base import RequestModel, ResponseModel


def parse_email(text: str) -> str:
    try:
        return normalize_email(text)
    except ValueError as error:
        raise ValueError("Enter an email address like name@example.com.") from error


def parse_code(text: str) -> str:
    code = re.sub(r"[\s-]", "", text)
    if not re.fullmatch(r"[0-9]{6}", code):
        raise ValueError("Enter the 6-digit code from the email.")
    return code


Email = Annotated[str, Field(max_length=320), AfterValidator(parse_email)]
Secret = Annotated[str, Field(max_length=128)]


class CodeRequest(RequestModel):
    email: Email


class CodeSentResponse(ResponseModel):
    resend_seconds: int


class CodeVerification(RequestModel):
    email: Email
    code: Annotated[str, Field(max_length=32), AfterValidator(parse_code)]


class TokenResponse(ResponseModel):
    token: str


class ProviderList(ResponseModel):
    items: list[ProviderName]


class OAuthStartRequest(RequestModel):
    provider: ProviderName


class OAuthStartResponse(ResponseModel):
    authorization_url: str
    verifier: str


class OAuthCallback(BaseModel):
    """The provider's parameters, which are snake_case."""

    state: str = ""
    code: str = ""
    error: str = ""


class OAuthExchangeRequest(RequestModel):
    code: Secret
    verifier: Secret
