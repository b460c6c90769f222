import gzip
import threading
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from dev.clock import FrozenClock
from evenside.event_cache import EventCache


def test_cache_hit_has_the_body_and_headers_of_the_first_response(client):
    first, second = (client.get("/rules", headers={"Accept-Encoding": "gzip"}) for _ in range(2))

    assert gzip.decompress(second.data) == gzip.decompress(first.data)
    for name in ("ETag", "Cache-Control", "Content-Encoding", "Content-Type", "Content-Length"):
        assert second.headers[name] == first.headers[name]
    assert second.headers["X-Request-Id"] != first.headers["X-Request-Id"]


def test_cache_hit_with_known_etag_returns_304(client):
    etag = client.get("/rules").headers["ETag"]

    response = client.get("/rules", headers={"If-None-Match": etag})

    assert (response.status_code, response.data) == (304, b"")


def test_cached_path_rejects_other_methods(client):
    client.get("/rules")

    assert client.post("/rules").status_code == 405


def test_cached_rules_expire_at_midnight(client, clock):
    clock.advance(hours=9, minutes=45)
    client.get("/rules")

    clock.advance(minutes=1)

    assert client.get("/rules").json["validUntil"] == "2027-01-27T06:00:00Z"


def test_concurrent_misses_build_the_body_once():
    cache, barrier, builds = EventCache(), threading.Barrier(4), []

    def build():
        builds.append(gzip.compress(bytes(1_000_000)))
        return "{}"

    def request_body(_):
        barrier.wait()
        cache.get_or_build("cityData", "/rules?", build, FrozenClock(), timedelta(minutes=1))

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(request_body, range(4)))

    assert len(builds) == 1
