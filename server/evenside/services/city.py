from collections.abc import Sequence
from datetime import date
from functools import reduce
from operator import xor

from sqlalchemy import func, select

from evenside import feed_names
from evenside.context import Context
from evenside.geometry import get_overhang_meters
from evenside.models.zone import Zone
from evenside.rules.alternate_side import list_enforced_nights
from evenside.rules.schedule_text import format_hours, format_season
from evenside.rules.windows import Window
from evenside.schemas.city import AlternateSide, CityResponse, DataSource
from evenside.services.parking_rules import WINDOW_DAY_COUNT
from evenside.services.snow_emergencies import list_snow_emergencies

TILE_EXTENT = func.ST_Extent(Zone.geometry)
TILES_QUERY = (
    select(
        Zone.tile,
        func.bit_xor(Zone.content_hash).label("content_hash"),
        func.ST_XMin(TILE_EXTENT),
        func.ST_YMin(TILE_EXTENT),
        func.ST_XMax(TILE_EXTENT),
        func.ST_YMax(TILE_EXTENT),
    )
    .where(Zone.retired_at.is_(None))
    .group_by(Zone.tile)
    .order_by(Zone.tile)
)


def describe_city(context: Context, today: date, sources: list[DataSource]) -> CityResponse:
    city = context.city
    with context.begin() as session:
        tile_rows = session.execute(TILES_QUERY).all()
        snow_emergencies = list_snow_emergencies(session)
    overhangs = {
        tile: get_overhang_meters(tile, (west, south, east, north))
        for tile, _, west, south, east, north in tile_rows
    }
    zones_hash = reduce(xor, (row.content_hash for row in tile_rows), 0)
    parking_times = [
        source.last_success_at for source in sources if source.name in feed_names.PARKING
    ]
    return CityResponse(
        name=city.name,
        state=city.state,
        time_zone=city.time_zone.key,
        center=city.center,
        tiles=list(overhangs),
        tile_overhangs=overhangs,
        data_version=f"{zones_hash % 2**64:016x}",
        data_updated_at=min(filter(None, parking_times), default=None),
        max_parking_hours=city.max_parking_hours,
        alternate_side=describe_alternate_side(context, today, snow_emergencies),
        tickets=city.tickets,
        is_sample_data=context.dependencies.is_sample_data,
        sources=sources,
    )


def describe_alternate_side(
    context: Context, today: date, snow_emergencies: Sequence[Window]
) -> AlternateSide:
    policy = context.city.alternate_side
    return AlternateSide(
        season_text=format_season(policy.season),
        hours_text=format_hours(policy.period),
        fine=policy.fine,
        snow_emergency_fine=policy.snow_emergency_fine,
        url=policy.url,
        nights=list_enforced_nights(today, WINDOW_DAY_COUNT, context.city, snow_emergencies),
    )
