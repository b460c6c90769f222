"""The public list of EV charging stations."""

from sqlalchemy import select

from evenside.context import Context
from evenside.models.charger import Charger
from evenside.schemas.chargers import ChargerList, ChargerResponse
from evenside.services.alerts import get_last_success_time

CHARGER_FEED_NAME = "chargers"


def list_public_chargers(context: Context) -> ChargerList:
    with context.begin() as session:
        chargers = session.scalars(select(Charger).order_by(Charger.id))
        return ChargerList(
            items=[ChargerResponse.model_validate(charger) for charger in chargers],
            checked_at=get_last_success_time(session, CHARGER_FEED_NAME),
        )
