from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from evenside.context import Context
from evenside.errors import ConflictError, InvalidInputError
from evenside.models.profile import Profile
from evenside.models.purchase import Purchase
from evenside.schemas.profile import ProfileResponse
from evenside.services.owned_records import lock_user
from evenside.services.profiles import build_profile_response


def redeem_receipt(context: Context, user_id: UUID, receipt: str) -> ProfileResponse:
    """Extend premium to the receipt's expiry. A replay by the same user changes nothing."""
    now = context.get_time()
    purchase = context.dependencies.receipt_verifier.verify(receipt)
    if purchase is None:
        raise InvalidInputError("We couldn’t verify that purchase.", code="receipt_invalid")
    if purchase.expires_at <= now:
        raise InvalidInputError("That subscription has ended.", code="receipt_expired")

    with context.begin() as session:
        lock_user(session, user_id)
        profile = session.get_one(Profile, user_id)
        inserted_id = session.scalar(
            insert(Purchase)
            .values(
                transaction_id=purchase.transaction_id,
                user_id=user_id,
                expires_at=purchase.expires_at,
                created_at=now,
            )
            .on_conflict_do_nothing()
            .returning(Purchase.transaction_id)
        )
        if inserted_id is not None:
            profile.premium_until = max(purchase.expires_at, profile.premium_until or now)
        elif session.get_one(Purchase, purchase.transaction_id).user_id != user_id:
            raise ConflictError(
                "That purchase belongs to another Evenside account. Sign in to it to use Premium.",
                code="receipt_in_use",
            )
    return build_profile_response(context, profile)
