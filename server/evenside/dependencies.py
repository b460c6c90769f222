"""The collaborators that an entry point passes to create_app."""

from dataclasses import dataclass

import requests

from evenside.clock import Clock


@dataclass(frozen=True)
class Dependencies:
    clock: Clock
    feed_session: requests.Session
    # Published in /city, so that the app can label data that is not official.
    is_sample_data: bool
