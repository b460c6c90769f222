"""One log record per request, under an id that the response also carries."""

import logging
import secrets
import time

from flask import Flask, Response, g, request

logger = logging.getLogger(__name__)


def register_request_log(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_request)


def start_request() -> None:
    g.request_id = secrets.token_hex(8)
    g.request_start_seconds = time.perf_counter()


def log_request(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    # The route pattern replaces the URL, whose path and query can hold addresses and tiles.
    logger.info(
        "request",
        extra={
            "method": request.method,
            "route": request.url_rule.rule if request.url_rule else None,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.request_start_seconds) * 1000, 1),
        },
    )
    return response
