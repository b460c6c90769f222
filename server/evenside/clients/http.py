"""Feed requests with a timeout, retries and a size limit."""

import json
import time
from collections.abc import Callable, Mapping
from typing import Any, TypeVar
from urllib.parse import urlsplit

import requests

ResultT = TypeVar("ResultT")

CONNECT_TIMEOUT_SECONDS = 5
READ_TIMEOUT_SECONDS = 30
# Checked between chunks. The read timeout applies per packet, so a slow response never hits it.
DOWNLOAD_TIMEOUT_SECONDS = 120
RETRY_DELAYS_SECONDS = (0.25, 1.0)
MAX_RESPONSE_BYTES = 64 * 1024 * 1024
CHUNK_BYTES = 64 * 1024


class FeedError(Exception):
    """The feed is unreachable, malformed or incomplete, so its last good data stays."""


class TransientFeedError(FeedError):
    """A failure that a retry may resolve."""


def fetch_text(
    session: requests.Session,
    url: str,
    parameters: Mapping[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> str:
    return run_with_retries(lambda: request_text(session, url, parameters, headers))


def fetch_json(
    session: requests.Session,
    url: str,
    parameters: Mapping[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> Any:
    return parse_json(fetch_text(session, url, parameters, headers), url)


def parse_json(text: str, url: str) -> Any:
    try:
        return json.loads(text)
    except ValueError as error:
        raise FeedError(f"{remove_query(url)} returned invalid JSON: {error}") from error


def run_with_retries(attempt: Callable[[], ResultT]) -> ResultT:
    for delay_seconds in RETRY_DELAYS_SECONDS:
        try:
            return attempt()
        except TransientFeedError:
            time.sleep(delay_seconds)
    return attempt()


def request_text(
    session: requests.Session,
    url: str,
    parameters: Mapping[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> str:
    """Send one GET request and return its body, decoded as UTF-8."""
    timeout = (CONNECT_TIMEOUT_SECONDS, READ_TIMEOUT_SECONDS)
    try:
        with session.get(
            url, params=parameters, headers=headers, timeout=timeout, stream=True
        ) as response:
            if response.status_code != 200:
                is_transient = response.status_code >= 500 or response.status_code == 429
                error_type = TransientFeedError if is_transient else FeedError
                raise error_type(f"{remove_query(url)} returned HTTP {response.status_code}")
            return read_body(response, url).decode("utf-8-sig", errors="replace")
    except requests.RequestException as error:
        # The exception's message includes the query string, which can hold an API key.
        raise TransientFeedError(f"{remove_query(url)} failed: {type(error).__name__}") from None


def read_body(response: requests.Response, url: str) -> bytearray:
    deadline = time.monotonic() + DOWNLOAD_TIMEOUT_SECONDS
    body = bytearray()
    for chunk in response.iter_content(CHUNK_BYTES):
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise FeedError(f"{remove_query(url)} returned over {MAX_RESPONSE_BYTES} bytes")
        if time.monotonic() > deadline:
            raise FeedError(f"{remove_query(url)} took over {DOWNLOAD_TIMEOUT_SECONDS} seconds")
    return body


def remove_query(url: str) -> str:
    return urlsplit(url)._replace(query="").geturl()
