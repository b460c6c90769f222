"""Sign-ins in progress. Codes, their recipients and client addresses are keyed hashes."""

from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from evenside.models.base import Base

ProviderName = Literal["google", "apple"]


class SignInCode(Base):
    """One mailed code. The row outlives the code, because the resend limits count rows."""

    __tablename__ = "sign_in_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email_hash: Mapped[str] = mapped_column(index=True)
    client_hash: Mapped[str] = mapped_column(index=True)
    # Null until the mail is sent, and again once the code is used or replaced.
    code_hash: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]


class OAuthFlow(Base):
    __tablename__ = "oauth_flows"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    provider: Mapped[ProviderName] = mapped_column(Text)
    client_hash: Mapped[str] = mapped_column(index=True)
    # Null once the provider has called back.
    state_hash: Mapped[str | None] = mapped_column(unique=True)
    nonce: Mapped[str]
    pkce_verifier: Mapped[str]
    # Known only to the app that started the flow, so an intercepted return link is of no use.
    app_verifier_hash: Mapped[str]
    # Both are set by a successful callback.
    exchange_code_hash: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None]
    created_at: Mapped[datetime]
