"""Sign-in with a mailed code. Nothing here reads profiles before the code is verified."""

import hmac
import logging
import secrets
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from sqlalchemy import bindparam, case, delete, select, update

from evenside.clients.mail import send_sign_in_code
from evenside.context import Context
from evenside.errors import InvalidInputError, UnavailableError
from evenside.models.sign_in import SignInCode
from evenside.services.profiles import sign_in_with_email
from evenside.services.sign_in_limits import (
    RateLimit,
    compute_keyed_hash,
    enforce_rate_limits,
    hash_client_address,
)

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
RESEND_INTERVAL = timedelta(seconds=30)
EMAIL_LIMITS = (
    RateLimit(1, RESEND_INTERVAL),
    RateLimit(5, timedelta(hours=1)),
    RateLimit(10, timedelta(days=1)),
)
# Higher, because a carrier puts many phones behind one address.
CLIENT_LIMITS = (RateLimit(30, timedelta(hours=1)),)

ACTIVATE_STATEMENT = (
    update(SignInCode)
    .where(SignInCode.email_hash == bindparam("key"))
    .values(code_hash=case((SignInCode.id == bindparam("record_id"), bindparam("hash"))))
    .execution_options(synchronize_session=False)
)

CODE_ERROR_MESSAGES = {
    "code_incorrect": "That code isn’t right. Check the newest email and try again.",
    "code_expired": "That code has expired. Send a new one.",
    "code_locked": "Too many wrong tries. Send a new code.",
}


def request_code(context: Context, email: str, client_address: str) -> None:
    record = reserve_code(context, email, client_address)
    code = f"{secrets.randbelow(1_000_000):06}"
    try:
        send_sign_in_code(context.settings, email, code, CODE_LIFETIME)
    except SMTPRecipientsRefused as error:
        message = "We can’t send email to that address. Check it for typos."
        raise InvalidInputError(message, fields={"email": message}) from error
    except OSError as error:
        # The exception's text can quote the recipient.
        logger.error("SMTP delivery failed with %s", type(error).__name__)
        with context.begin() as session:
            session.execute(delete(SignInCode).where(SignInCode.id == record.id))
        raise UnavailableError(
            "We couldn’t send the email. Try again in a moment.", code="mail_unavailable"
        ) from error
    activate_code(context, record, code)


def reserve_code(context: Context, email: str, client_address: str) -> SignInCode:
    now = context.get_time()
    record = SignInCode(
        email_hash=compute_keyed_hash(context, "email", email),
        client_hash=hash_client_address(context, client_address),
        created_at=now,
    )
    with context.begin() as session:
        enforce_rate_limits(session, SignInCode.client_hash, record.client_hash, CLIENT_LIMITS, now)
        enforce_rate_limits(session, SignInCode.email_hash, record.email_hash, EMAIL_LIMITS, now)
        session.add(record)
    return record


def activate_code(context: Context, record: SignInCode, code: str) -> None:
    """Make `code` the only valid code of its address."""
    code_hash = hash_code(context, record.id, code)
    with context.begin() as session:
        parameters = {"key": record.email_hash, "record_id": record.id, "hash": code_hash}
        session.execute(ACTIVATE_STATEMENT, parameters)


def hash_code(context: Context, record_id: UUID, code: str) -> str:
    return compute_keyed_hash(context, f"code:{record_id}", code)


def verify_code(context: Context, email: str, code: str) -> str:
    """Return an access token, or raise InvalidInputError."""
    error_code = consume_attempt(context, email, code)
    if error_code is not None:
        message = CODE_ERROR_MESSAGES[error_code]
        raise InvalidInputError(message, code=error_code, fields={"code": message})
    return sign_in_with_email(context, email)


def consume_attempt(context: Context, email: str, code: str) -> str | None:
    """Return an error code instead of raising, which would roll back the attempt count."""
    with context.begin() as session:
        record = session.scalar(
            select(SignInCode)
            .where(
                SignInCode.email_hash == compute_keyed_hash(context, "email", email),
                SignInCode.code_hash.is_not(None),
                SignInCode.created_at > context.get_time() - CODE_LIFETIME,
            )
            .with_for_update()
        )
        if record is None:
            return "code_expired"
        if record.attempt_count >= MAX_ATTEMPT_COUNT:
            return "code_locked"
        record.attempt_count += 1
        if not hmac.compare_digest(str(record.code_hash), hash_code(context, record.id, code)):
            return "code_incorrect"
        record.code_hash = None
        return None
