"""The collaborators that an entry point passes to create_app."""

from collections.abc import Mapping
from dataclasses import dataclass

import requests

from evenside.clients.identity_providers import IdentityProvider
from evenside.clients.push_gateway import PushGateway
from evenside.clients.receipt_verifier import ReceiptVerifier
from evenside.clock import Clock
from evenside.models.sign_in import ProviderName


@dataclass(frozen=True)
class Dependencies:
    clock: Clock
    feed_session: requests.Session
    identity_providers: Mapping[ProviderName, IdentityProvider]
    push_gateway: PushGateway
    receipt_verifier: ReceiptVerifier
    # Published in /city, so that the app can label data that is not official.
    is_sample_data: bool
