"""Public JSON responses with gzip and ETags."""

import gzip
from collections.abc import Callable
from datetime import timedelta

from flask import Response, request

from evenside.context import get_context
from evenside.realtime.events import EventName


def serve_cached_json(
    event_name: EventName,
    key: str,
    build: Callable[[], str],
    max_age: timedelta = timedelta(minutes=5),
) -> Response:
    """Serve build()'s JSON, rebuilding it after `max_age` or when `event_name` is published."""
    context = get_context()
    body = context.response_cache.get_or_build(event_name, key, build, context.get_time(), max_age)
    # The ETag is weak because the gzip and identity encodings share it.
    headers = {"ETag": f'W/"{body.etag}"', "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if request.if_none_match.contains_weak(body.etag):
        return Response(status=304, headers=headers)
    if not request.accept_encodings["gzip"]:
        return Response(gzip.decompress(body.gzip_bytes), 200, headers, mimetype="application/json")
    headers["Content-Encoding"] = "gzip"
    return Response(body.gzip_bytes, 200, headers, mimetype="application/json")
