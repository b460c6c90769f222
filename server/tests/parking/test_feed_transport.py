"""Feed faults over a real loopback socket."""

import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest
import requests

from evenside.clients import http
from evenside.clients.http import FeedError, fetch_json


class FaultHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        if self.path == "/hang":
            self.server.stop_event.wait()
            return
        body = b"<html>Maintenance</html>" if self.path == "/html" else b"[1, 2]"
        missing_byte_count = 100 if self.path == "/truncated" else 0
        self.send_response(200)
        self.send_header("Content-Length", str(len(body) + missing_byte_count))
        self.end_headers()
        self.wfile.write(body)


@pytest.fixture(scope="module")
def fetch_path():
    with (
        ThreadingHTTPServer(("127.0.0.1", 0), FaultHandler) as server,
        requests.Session() as session,
    ):
        server.stop_event = threading.Event()
        threading.Thread(target=server.serve_forever).start()
        # A proxy from the environment must not receive these requests.
        session.trust_env = False
        yield lambda path: fetch_json(session, f"http://127.0.0.1:{server.server_port}{path}")
        server.stop_event.set()
        server.shutdown()


def test_complete_response_is_parsed(fetch_path):
    assert fetch_path("/complete") == [1, 2]


def test_server_that_hangs_times_out(fetch_path, monkeypatch):
    monkeypatch.setattr(http, "READ_TIMEOUT_SECONDS", 0.1)

    with pytest.raises(FeedError, match="ReadTimeout"):
        fetch_path("/hang")


def test_body_shorter_than_its_content_length_fails_even_if_it_parses(fetch_path):
    with pytest.raises(FeedError, match="ChunkedEncodingError"):
        fetch_path("/truncated")


def test_html_page_with_http_200_fails(fetch_path):
    with pytest.raises(FeedError, match="invalid JSON"):
        fetch_path("/html")
