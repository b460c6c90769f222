"""The check of a store's purchase receipt."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class VerifiedPurchase:
    # The store's id of one billing period. A renewal has a new one.
    transaction_id: str
    expires_at: datetime


class ReceiptVerifier(Protocol):
    def verify(self, receipt: str) -> VerifiedPurchase | None:
        """Return None for a receipt that the store rejects. An outage raises UnavailableError."""


class RejectingReceiptVerifier:
    """The verifier of a deployment without a store."""

    def verify(self, receipt: str) -> VerifiedPurchase | None:
        return None
