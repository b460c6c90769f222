from collections.abc import Sequence
from datetime import date

from sqlalchemy import func, select

from evenside import feed_names
from evenside.context import Context
from evenside.models.zone import Zone
from evenside.rules.alternate_side import list_enforced_nights
from evenside.rules.schedule_text import format_hours, format_season
from evenside.rules.windows import Window
from evenside.schemas.city import AlternateSide, CityResponse, DataSource
from evenside.services.parking_rules import WINDOW_DAY_COUNT
from evenside.services.snow_emergencies import list_snow_emergencies


def describe_city(context: Context, today: date, sources: list[DataSource]) -> CityResponse:
    city = context.city
    with context.begin() as session:
        tiles, zones_hash = session.execute(
            select(func.array_agg(Zone.tile.distinct()), func.bit_xor(Zone.content_hash)).where(
                Zone.retired_at.is_(None)
            )
        ).one()
        snow_emergencies = list_snow_emergencies(session)
    parking_times = [
        source.last_success_at for source in sources if source.name in feed_names.PARKING
    ]
    return CityResponse(
        name=city.name,
        state=city.state,
        time_zone=city.time_zone.key,
        center=city.center,
        tiles=sorted(tiles or []),
        data_version=f"{(zones_hash or 0) % 2**64:016x}",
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
