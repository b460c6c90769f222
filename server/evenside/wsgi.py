"""The production entry point, for gunicorn and the Flask CLI."""

import requests

from evenside.app import create_app
from evenside.clients.push_gateway import LiveConnectionGateway
from evenside.clock import get_system_time
from evenside.dependencies import Dependencies
from evenside.settings import Settings
from evenside.structured_logging import configure_logging

configure_logging()
app = create_app(
    Settings(),
    Dependencies(
        clock=get_system_time,
        feed_session=requests.Session(),
        push_gateway=LiveConnectionGateway(),
        is_sample_data=False,
    ),
)
