"""Accepts the receipts of dev/fakes/billing.ts: fake/<transaction_id>/<expires_at>."""

from uuid import UUID

from pydantic import TypeAdapter

from evenside.clients.receipt_verifier import VerifiedPurchase
from evenside.schemas.base import BoundedInstant

INSTANT_ADAPTER: TypeAdapter[BoundedInstant] = TypeAdapter(BoundedInstant)


class FakeReceiptVerifier:
    def verify(self, receipt: str) -> VerifiedPurchase | None:
        try:
            issuer, transaction_id, expires_at = receipt.split("/")
            purchase = VerifiedPurchase(
                str(UUID(transaction_id)), INSTANT_ADAPTER.validate_python(expires_at)
            )
        except ValueError:
            return None
        return purchase if issuer == "fake" else None
