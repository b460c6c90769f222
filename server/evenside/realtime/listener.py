"""Relays PostgreSQL notifications to this process's cache and its connected phones."""

import logging
import threading
import time

import psycopg
from flask import Flask
from flask_socketio import SocketIO

from evenside.context import Context, get_context
from evenside.realtime.events import CHANNEL, Event

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 15


def start_listener(app: Flask) -> None:
    arguments = (get_context(app), app.extensions["socketio"])
    threading.Thread(target=run_listener, args=arguments, daemon=True).start()


def run_listener(context: Context, socket_server: SocketIO) -> None:
    while True:
        try:
            relay_events(context, socket_server)
        except Exception:
            logger.exception("LISTEN connection failed; reconnecting")
            time.sleep(RECONNECT_DELAY_SECONDS)


def relay_events(context: Context, socket_server: SocketIO) -> None:
    with psycopg.connect(
        context.settings.database_url, autocommit=True, connect_timeout=5, tcp_user_timeout=15_000
    ) as connection:
        connection.execute(f"LISTEN {CHANNEL}")
        # Events published before LISTEN are lost, so every cache and phone must refetch.
        context.cache.clear()
        socket_server.emit("resync")
        while True:
            for notification in connection.notifies(timeout=PING_INTERVAL_SECONDS):
                event = Event.model_validate_json(notification.payload)
                context.cache.invalidate(event.name)
                room = str(event.user_id) if event.user_id else None
                socket_server.emit(event.name, event.payload, to=room)
            # Detects a connection that was dropped without a TCP reset.
            connection.execute("SELECT 1")
