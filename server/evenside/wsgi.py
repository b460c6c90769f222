"""The production entry point, for gunicorn and the Flask CLI."""

import requests

from evenside.app import create_app
from evenside.clients.identity_providers import build_identity_providers
from evenside.clients.push_gateway import LiveConnectionGateway
from evenside.clients.receipt_verifier import RejectingReceiptVerifier
from evenside.clock import get_system_time
from evenside.dependencies import Dependencies
from evenside.garbage_collection import configure_garbage_collection
from evenside.settings import load_settings
from evenside.structured_logging import configure_logging

configure_logging()
configure_garbage_collection()
settings = load_settings()
app = create_app(
    settings,
    Dependencies(
        clock=get_system_time,
        feed_session=requests.Session(),
        identity_providers=build_identity_providers(settings),
        push_gateway=LiveConnectionGateway(),
        receipt_verifier=RejectingReceiptVerifier(),
        is_sample_data=False,
    ),
)
