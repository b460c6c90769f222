"""The public list of EV charging stations."""

from sqlalchemy import select

from evenside import feed_names
from evenside.context import Context
from evenside.models.charger import Charger
from evenside.schemas.chargers import ChargerList, ChargerResponse
from evenside.services.feed_statuses import load_success_times


def list_public_chargers(context: Context) -> ChargerList:
    with context.begin() as session:
        chargers = session.scalars(select(Charger).order_by(Charger.id))
        return ChargerList(
            items=[ChargerResponse.model_validate(charger) for charger in chargers],
            checked_at=load_success_times(session).get(feed_names.CHARGERS),
        )
