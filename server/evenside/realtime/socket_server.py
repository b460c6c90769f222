"""The Socket.IO endpoint. Guests receive public events; a token adds the user's own."""

from flask import Flask
from flask_socketio import SocketIO, join_room

from evenside.context import get_context
from evenside.services.access_tokens import find_profile_by_token


def attach_socket_server(app: Flask) -> None:
    socket_server = SocketIO(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode="gevent",
        # Without HTTP long polling, the load balancer needs no sticky sessions.
        transports=["websocket"],
        # Phones send arbitrary Origin headers, and no cookie authenticates this connection.
        cors_allowed_origins=[],
        max_http_buffer_size=4096,
    )
    socket_server.on_event("connect", handle_connect)


def handle_connect(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    profile = find_profile_by_token(get_context(), token) if isinstance(token, str) else None
    if profile is not None:
        join_room(str(profile.id))
