import json

from sqlalchemy import select

from evenside.context import Context
from evenside.errors import NotFoundError
from evenside.models.zone import Zone
from evenside.schemas.zones import ZoneDetail
from evenside.services.availability import get_zone_availability
from evenside.services.reports import list_public_zone_reports

ZONE_NOT_FOUND_MESSAGE = "We couldn’t find that block."


def build_zone_collection_json(context: Context, tile: str | None) -> str:
    """Return the zones of `tile`, or of the whole city, in the order that keeps ETags stable."""
    statement = select(Zone.feature_json).where(Zone.retired_at.is_(None)).order_by(Zone.id)
    if tile is not None:
        statement = statement.where(Zone.tile == tile)
    with context.begin() as session:
        features = ",".join(session.scalars(statement))
    return f'{{"type":"FeatureCollection","features":[{features}]}}'


def get_zone_detail(context: Context, zone_id: str) -> ZoneDetail:
    now = context.get_time()
    with context.begin() as session:
        zone = session.execute(
            select(Zone.feature_json, Zone.retired_at).where(Zone.id == zone_id)
        ).one_or_none()
        if zone is None:
            raise NotFoundError(ZONE_NOT_FOUND_MESSAGE)
        return ZoneDetail(
            **json.loads(zone.feature_json),
            is_retired=zone.retired_at is not None,
            availability=get_zone_availability(session, zone_id, now),
            reports=list_public_zone_reports(session, zone_id, now),
        )
