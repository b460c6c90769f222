"""One log record per request, under an id that the response also carries."""

import logging
import random
import time

from flask import Flask, Response, g, request

from evenside.structured_logging import write_info_record

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-Id"


def register_request_log(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(finish_request)


def generate_request_id() -> str:
    return random.randbytes(8).hex()


def start_request() -> None:
    g.request_id = generate_request_id()
    g.request_start_seconds = time.perf_counter()


def finish_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = request_id = g.request_id
    # The route pattern replaces the URL, whose path and query can hold addresses and tiles.
    route = request.url_rule.rule if request.url_rule else None
    log_request(request_id, request.method, route, response.status_code, g.request_start_seconds)
    return response


def log_request(
    request_id: str, method: str, route: str | None, status_code: int, start_seconds: float
) -> None:
    # `logger.info` would take a sixth of the time of a cached response.
    write_info_record(
        logger,
        "request",
        {
            "request_id": request_id,
            "method": method,
            "route": route,
            "status": status_code,
            "duration_ms": round((time.perf_counter() - start_seconds) * 1000, 1),
        },
    )
