"""The collaborators that an entry point passes to create_app."""

from dataclasses import dataclass

import requests

from evenside.clients.push_gateway import PushGateway
from evenside.clock import Clock


@dataclass(frozen=True)
class Dependencies:
    clock: Clock
    feed_session: requests.Session
    push_gateway: PushGateway
    # Published in /city, so that the app can label data that is not official.
    is_sample_data: bool
