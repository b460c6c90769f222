"""The public list of EV charging stations."""

from sqlalchemy import select

from evenside.context import Context
from evenside.models.charger import Charger
from evenside.schemas.chargers import ChargerList, ChargerResponse
from evenside.services.feed_statuses import load_feed_statuses

CHARGER_FEED_NAME = "chargers"


def list_public_chargers(context: Context) -> ChargerList:
    status = load_feed_statuses(context).get(CHARGER_FEED_NAME)
    with context.begin() as session:
        chargers = session.scalars(select(Charger).order_by(Charger.id))
        return ChargerList(
            items=[ChargerResponse.model_validate(charger) for charger in chargers],
            checked_at=status.last_success_at if status else None,
        )
