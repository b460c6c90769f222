"""Gunicorn configuration. WEB_CONCURRENCY sets the worker count, and PORT or --bind the address."""

from typing import Any

wsgi_app = "evenside.wsgi:app"
worker_class = "gevent"
# Each connected phone holds one connection.
worker_connections = 4000
graceful_timeout = 10
# Longer than the usual 60 s of a load balancer, which must be the side that closes a connection.
keepalive = 75


def post_worker_init(worker: Any) -> None:
    # Imported here because psycopg must load after gevent has patched the worker.
    from evenside.garbage_collection import (
        WORKER_ALLOCATION_THRESHOLD,
        configure_garbage_collection,
    )
    from evenside.realtime.listener import start_listener

    configure_garbage_collection(WORKER_ALLOCATION_THRESHOLD)
    start_listener(worker.wsgi)
