"""Conversion of every failure to the one error shape."""

import logging
import math

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from evenside.errors import ApiError, InvalidInputError, RateLimitError, UnavailableError
from evenside.schemas.base import ErrorResponse

logger = logging.getLogger(__name__)

HTTP_ERRORS = {
    400: ("bad_request", "The request could not be read."),
    401: ("unauthorized", "Sign in to continue."),
    403: ("forbidden", "Your account can’t do that."),
    404: ("not_found", "We couldn’t find that."),
    405: ("method_not_allowed", "That action isn’t supported."),
    413: ("payload_too_large", "That is too large to send."),
}
SERVER_ERROR = ("server_error", "Something went wrong on our side. Try again.")


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(handle_http_error)
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(OperationalError, handle_database_error)
    app.register_error_handler(PoolTimeoutError, handle_database_error)
    app.register_error_handler(RecursionError, handle_recursion_error)


def build_error_response(status_code: int, body: ErrorResponse) -> Response:
    response = jsonify(body.model_dump(exclude_none=True))
    response.status_code = status_code
    return response


def handle_api_error(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    if not isinstance(error, RateLimitError):
        return build_error_response(error.status_code, body)
    body.retry_minutes = math.ceil(error.retry_seconds / 60)
    response = build_error_response(error.status_code, body)
    response.headers["Retry-After"] = str(error.retry_seconds)
    return response


def handle_http_error(error: HTTPError) -> Response:
    if error.status_code == InvalidInputError.status_code:
        fields = {
            field_name: messages[0].removeprefix("Value error, ")
            for messages_by_field in error.detail.values()
            for field_name, messages in messages_by_field.items()
        }
        return handle_api_error(InvalidInputError(next(iter(fields.values())), fields=fields))
    default = SERVER_ERROR if error.status_code >= 500 else HTTP_ERRORS[400]
    code, message = HTTP_ERRORS.get(error.status_code, default)
    response = build_error_response(error.status_code, ErrorResponse(code=code, message=message))
    response.headers.update(error.headers)
    return response


def handle_database_error(error: Exception) -> Response:
    logger.error("Database unavailable", exc_info=error)
    return handle_api_error(UnavailableError("Evenside is busy right now. Try again in a moment."))


def handle_recursion_error(error: RecursionError) -> Response:
    """The JSON decoder raises RecursionError on a deeply nested request body."""
    return handle_api_error(ApiError("The request is nested too deeply."))
