"""Public JSON responses with gzip and ETags."""

import gzip
import hashlib
import time
from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from http import HTTPStatus
from typing import Any
from urllib.parse import unquote
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, Response, request
from werkzeug.http import parse_accept_header, parse_etags

from evenside.api.request_log import REQUEST_ID_HEADER, generate_request_id, log_request
from evenside.context import get_context
from evenside.realtime.events import EventName

DEFAULT_MAX_AGE = timedelta(minutes=5)


@dataclass(frozen=True)
class CachedBody:
    gzip_bytes: bytes
    etag: str


def compress_body(json_text: str) -> CachedBody:
    content = json_text.encode()
    etag = hashlib.blake2b(content, digest_size=12).hexdigest()
    return CachedBody(gzip.compress(content, compresslevel=6, mtime=0), etag)


def serve_cached_json(
    event_name: EventName,
    build: Callable[[], str],
    max_age: timedelta = DEFAULT_MAX_AGE,
    canonical_query: str = "",
) -> Response:
    """Serve build()'s JSON, rebuilding it after `max_age` or when `event_name` is published.

    The body may depend only on the path and `canonical_query`, and the route must be public,
    because CachedResponseMiddleware serves it again without calling the route.
    """
    context, key = get_context(), f"{request.path}?{canonical_query}"
    body = context.cache.get_or_build(
        event_name, key, lambda: compress_body(build()), context.get_time, max_age
    )
    status, headers, content = negotiate_response(body, request.environ)
    return Response(content, status, headers)


class CachedResponseMiddleware:
    """Answers a cache hit before Flask, whose dispatch costs more than the hit itself."""

    def __init__(self, app: Flask) -> None:
        self._app = app
        self._next_application: WSGIApplication = app.wsgi_app

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        start_seconds = time.perf_counter()
        context, path = get_context(self._app), environ["PATH_INFO"]
        key = f"{path}?{unquote(environ.get('QUERY_STRING', ''))}"
        entry = context.cache.find(key, context.get_time())
        # The response to a request with an Origin header can depend on Flask's hooks.
        if entry is None or environ["REQUEST_METHOD"] != "GET" or "HTTP_ORIGIN" in environ:
            return self._next_application(environ, start_response)
        status, headers, content = negotiate_response(entry.value, environ)
        headers[REQUEST_ID_HEADER] = generate_request_id()
        log_request(headers[REQUEST_ID_HEADER], "GET", path, status.value, start_seconds)
        start_response(f"{status.value} {status.phrase}", list(headers.items()))
        return [content]


def negotiate_response(
    body: CachedBody, environ: Mapping[str, Any]
) -> tuple[HTTPStatus, dict[str, str], bytes]:
    # The ETag is weak because the gzip and identity encodings share it.
    headers = {"ETag": f'W/"{body.etag}"', "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    known_etags = environ.get("HTTP_IF_NONE_MATCH")
    if known_etags and parse_etags(known_etags).contains_weak(body.etag):
        return HTTPStatus.NOT_MODIFIED, headers, b""
    content = body.gzip_bytes
    if accepts_gzip(environ.get("HTTP_ACCEPT_ENCODING")):
        headers["Content-Encoding"] = "gzip"
    else:
        content = gzip.decompress(content)
    headers |= {"Content-Type": "application/json", "Content-Length": str(len(content))}
    return HTTPStatus.OK, headers, content


@lru_cache(maxsize=16)
def accepts_gzip(accept_encoding: str | None) -> bool:
    return parse_accept_header(accept_encoding)["gzip"] > 0
