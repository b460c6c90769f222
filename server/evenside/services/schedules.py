"""Alternate-side, sweeping and collection schedules by area."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from evenside import feed_names
from evenside.cities.city import City
from evenside.context import Context
from evenside.models.zone import Zone
from evenside.rules.alternate_side import list_enforced_nights
from evenside.rules.collection import (
    COLLECTION_KINDS,
    format_collection_rule,
    get_collection_calendar,
    list_pickups,
    parse_collection_area,
)
from evenside.rules.rule import Rule
from evenside.rules.schedule_text import format_hours, format_schedule, format_season
from evenside.rules.windows import expand_schedule, merge_windows
from evenside.schemas.schedules import (
    CITYWIDE_AREA,
    EXEMPT_AREA,
    Schedule,
    ScheduleList,
    ScheduleOccurrence,
)
from evenside.services.feed_statuses import load_success_times
from evenside.services.parking_rules import load_rules
from evenside.services.snow_emergencies import list_snow_emergencies

DAY_COUNT = 90


def list_schedules(context: Context, area_codes: Sequence[str]) -> ScheduleList:
    today = context.get_city_date()
    with context.begin() as session:
        items = [
            *list_alternate_side_schedules(session, context.city, area_codes, today),
            *list_collection_schedules(session, context.city, area_codes, today),
            *list_sweeping_schedules(session, context.city, area_codes, today),
        ]
    return ScheduleList(items=items, last_date=today + timedelta(days=DAY_COUNT - 1))


def list_alternate_side_schedules(
    session: Session, city: City, area_codes: Sequence[str], today: date
) -> list[Schedule]:
    nights = list_enforced_nights(today, DAY_COUNT, city, list_snow_emergencies(session))
    hours, season = format_hours(city.alternate_side.period), city.alternate_side.season
    rules = {
        CITYWIDE_AREA: f"Every night, {hours}, {format_season(season)}",
        EXEMPT_AREA: f"Only in a snow emergency, {hours}",
    }
    return [
        Schedule(
            id=f"alt_side:{area_code}",
            kind="alt_side",
            area_code=area_code,
            rule=rules[area_code],
            occurrences=[
                ScheduleOccurrence(
                    date=night.date,
                    starts_at=night.starts_at,
                    ends_at=night.ends_at,
                    parking_side=night.side,
                    is_snow_emergency=night.is_snow_emergency,
                )
                for night in nights
                if area_code == CITYWIDE_AREA or night.is_snow_emergency
            ],
        )
        for area_code in area_codes
        if area_code in rules
    ]


def list_collection_schedules(
    session: Session, city: City, area_codes: Sequence[str], today: date
) -> list[Schedule]:
    calendar = get_collection_calendar(city)
    areas = dict.fromkeys(parse_collection_area(code, calendar) for code in area_codes)
    source_updated_at = load_success_times(session).get(feed_names.PARCELS)
    return [
        Schedule(
            id=f"{kind}:{area.code}",
            kind=kind,
            area_code=area.code,
            rule=format_collection_rule(kind, area),
            occurrences=[
                ScheduleOccurrence(
                    date=pickup.date,
                    starts_at=city.convert_to_utc(pickup.date, calendar.set_out_time),
                    ends_at=city.convert_to_utc(pickup.date + timedelta(days=1)),
                    holiday_move=pickup.move,
                )
                for pickup in list_pickups(kind, area, calendar, today, DAY_COUNT)
            ],
            holidays_published_through=calendar.holidays_published_through,
            source_updated_at=source_updated_at,
        )
        for area in filter(None, areas)
        for kind in COLLECTION_KINDS
    ]


def list_sweeping_schedules(
    session: Session, city: City, area_codes: Sequence[str], today: date
) -> list[Schedule]:
    """Return one schedule for each zone that has a sweeping sign, in the order of `area_codes`."""
    zones = session.scalars(
        select(Zone).where(Zone.id.in_(area_codes), Zone.retired_at.is_(None))
    ).all()
    rules = load_rules(session, {rule_id for zone in zones for rule_id in zone.rule_ids})
    source_updated_at = load_success_times(session).get(feed_names.SWEEPING)
    schedules = []
    for zone in sorted(zones, key=lambda zone: area_codes.index(zone.id)):
        zone_rules = [rule for rule_id, rule in rules.items() if rule_id in zone.rule_ids]
        signs = dict.fromkeys(rule.schedule for rule in zone_rules if rule.kind == "sweeping")
        rule_texts = list(map(format_schedule, signs))
        if any(map(is_unknown_sweeping, zone_rules)):
            rule_texts.append("Check the sign")
        if not rule_texts:
            continue
        windows = merge_windows(
            window for sign in signs for window in expand_schedule(sign, today, DAY_COUNT, city)
        )
        schedules.append(
            Schedule(
                id=f"sweeping:{zone.id}",
                kind="sweeping",
                area_code=zone.id,
                area_name=zone.name,
                side=zone.side,
                rule="; ".join(rule_texts),
                occurrences=[
                    ScheduleOccurrence(
                        date=window.starts_at.astimezone(city.time_zone).date(),
                        starts_at=window.starts_at,
                        ends_at=window.ends_at,
                    )
                    for window in windows
                ],
                source_updated_at=source_updated_at,
            )
        )
    return schedules


def is_unknown_sweeping(rule: Rule) -> bool:
    """True for a sweeping sign that did not parse, and for a sweeping feed that never loaded."""
    return rule.kind == "unparsed" and "sweeping" in rule.description.lower()
