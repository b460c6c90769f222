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
    from evenside.realtime.listener import start_listener

    start_listener(worker.wsgi)
