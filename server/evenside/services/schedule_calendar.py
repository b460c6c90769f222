"""Schedules as an iCalendar file (RFC 5545).

The library escapes and folds the text. Its Event class would take 0.3 ms for each of 100 events.
"""

from collections.abc import Iterator, Sequence
from datetime import UTC, datetime, timedelta
from functools import lru_cache

from icalendar import Parameters, vText
from icalendar.parser import Contentline

from evenside.cities.city import City
from evenside.schemas.schedules import Schedule, ScheduleOccurrence

PICKUP_TITLES = {"garbage": "Garbage pickup", "recycling": "Recycling pickup"}


def format_calendar(schedules: Sequence[Schedule], city: City, now: datetime) -> str:
    lines = [
        "BEGIN:VCALENDAR",
        "VERSION:2.0",
        "PRODID:-//Evenside//Schedules 1//EN",
        format_text_line("X-WR-CALNAME", f"Evenside: {city.name} schedules"),
    ]
    for schedule in schedules:
        for occurrence in schedule.occurrences:
            lines += generate_event_lines(schedule, occurrence, now)
    return "\r\n".join([*lines, "END:VCALENDAR", ""])


def generate_event_lines(
    schedule: Schedule, occurrence: ScheduleOccurrence, now: datetime
) -> Iterator[str]:
    yield "BEGIN:VEVENT"
    yield format_text_line("SUMMARY", format_summary(schedule, occurrence))
    if schedule.kind in PICKUP_TITLES:
        yield f"DTSTART;VALUE=DATE:{occurrence.date:%Y%m%d}"
        yield f"DTEND;VALUE=DATE:{occurrence.date + timedelta(days=1):%Y%m%d}"
    else:
        yield format_instant_line("DTSTART", occurrence.starts_at)
        yield format_instant_line("DTEND", occurrence.ends_at)
    yield format_instant_line("DTSTAMP", now)
    # The regular date keeps the UID stable, so that a later import moves the event.
    regular_date = occurrence.holiday_move.from_date if occurrence.holiday_move else occurrence.date
    yield format_text_line("UID", f"{schedule.id}:{regular_date.isoformat()}@evenside")
    yield format_text_line("DESCRIPTION", format_description(schedule, occurrence))
    if schedule.area_name:
        yield format_text_line("LOCATION", schedule.area_name)
    yield "TRANSP:TRANSPARENT"
    yield "END:VEVENT"


# The events of a schedule repeat most of their lines.
@lru_cache(maxsize=1024)
def format_text_line(name: str, text: str) -> str:
    line: bytes = Contentline.from_parts(name, Parameters(), vText(text)).to_ical()
    return line.decode()


def format_instant_line(name: str, instant: datetime) -> str:
    return f"{name}:{instant.astimezone(UTC):%Y%m%dT%H%M%SZ}"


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
