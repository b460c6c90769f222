"""Schedules as an iCalendar file."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from icalendar import Calendar, Event

from evenside.cities.city import City
from evenside.schemas.schedules import Schedule, ScheduleOccurrence

PICKUP_TITLES = {"garbage": "Garbage pickup", "recycling": "Recycling pickup"}


def build_calendar(schedules: Sequence[Schedule], city: City, now: datetime) -> Calendar:
    calendar = Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Evenside//Schedules 1//EN")
    calendar.add("x-wr-calname", f"Evenside: {city.name} schedules")
    for schedule in schedules:
        for occurrence in schedule.occurrences:
            calendar.add_component(build_event(schedule, occurrence, now))
    return calendar


def build_event(schedule: Schedule, occurrence: ScheduleOccurrence, now: datetime) -> Event:
    event = Event()
    # The regular date keeps the UID stable, so that a later import moves the event.
    regular_date = occurrence.holiday_move.from_date if occurrence.holiday_move else occurrence.date
    event.add("uid", f"{schedule.id}:{regular_date.isoformat()}@evenside")
    event.add("dtstamp", now.astimezone(UTC))
    event.add("summary", format_summary(schedule, occurrence))
    event.add("description", format_description(schedule, occurrence))
    event.add("transp", "TRANSPARENT")
    if schedule.area_name:
        event.add("location", schedule.area_name)
    if schedule.kind in PICKUP_TITLES:
        event.add("dtstart", occurrence.date)
        event.add("dtend", occurrence.date + timedelta(days=1))
    else:
        event.add("dtstart", occurrence.starts_at.astimezone(UTC))
        event.add("dtend", occurrence.ends_at.astimezone(UTC))
    return event


def format_summary(schedule: Schedule, occurrence: ScheduleOccurrence) -> str:
    if schedule.kind == "alt_side":
        return f"Park on the {occurrence.parking_side} side"
    if schedule.kind == "sweeping":
        return f"Street sweeping, {schedule.side} side" if schedule.side else "Street sweeping"
    return PICKUP_TITLES[schedule.kind]


def format_description(schedule: Schedule, occurrence: ScheduleOccurrence) -> str:
    sentences = [f"{schedule.rule}."]
    if move := occurrence.holiday_move:
        verb = "Moved" if move.is_confirmed else "Expected to move"
        sentences.append(f"{verb} from {move.from_date:%A} for {move.holiday}.")
    published_through = schedule.holidays_published_through
    if published_through is not None and occurrence.date > published_through:
        sentences.append("Holiday changes are not published yet.")
    if occurrence.is_snow_emergency:
        sentences.append("A snow emergency is in effect.")
    return " ".join(sentences)
