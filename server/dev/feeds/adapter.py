"""A requests transport that answers from Python functions instead of the network."""

import io
import json
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Any
from urllib.parse import parse_qsl, urlsplit

import requests
from requests.adapters import BaseAdapter

from evenside.cities.city import City
from evenside.clock import Clock


@dataclass(frozen=True)
class FeedSource:
    city: City
    clock: Clock
    # None selects the generated sample district.
    snapshot_directory: Path | None = None


@dataclass(frozen=True)
class FeedRequest:
    url: str
    # The query string and a form-encoded body, merged.
    parameters: dict[str, str]
    headers: Mapping[str, Any]


@dataclass(frozen=True)
class FeedResponse:
    body: str
    status_code: int = 200
    content_type: str = "application/json"


Responder = Callable[[FeedRequest], FeedResponse]


def build_json_response(value: object, status_code: int = 200) -> FeedResponse:
    return FeedResponse(json.dumps(value), status_code)


class FeedAdapter(BaseAdapter):
    """Answers each request from the responder with the longest matching URL prefix, or with 404."""

    def __init__(self, responders: dict[str, Responder]) -> None:
        super().__init__()
        self.responders = responders

    def send(
        self, request: requests.PreparedRequest, *args: Any, **kwargs: Any
    ) -> requests.Response:
        url = str(request.url)
        form = request.body if isinstance(request.body, str) else ""
        parameters = dict(parse_qsl(urlsplit(url).query) + parse_qsl(form))
        prefix = max((key for key in self.responders if url.startswith(key)), key=len, default=None)
        if prefix is None:
            feed_response = FeedResponse("No stand-in for this URL", 404, "text/plain")
        else:
            feed_response = self.responders[prefix](FeedRequest(url, parameters, request.headers))

        response = requests.Response()
        response.url = url
        response.request = request
        response.status_code = feed_response.status_code
        response.headers["Content-Type"] = feed_response.content_type
        response.encoding = "utf-8"
        response.raw = io.BytesIO(feed_response.body.encode())
        return response

    def close(self) -> None:
        """There are no connections to close."""


def create_feed_session(adapter: FeedAdapter) -> requests.Session:
    session = requests.Session()
    session.mount("https://", adapter)
    session.mount("http://", adapter)
    return session
