"""Schedules and time limits in the words that the app shows."""

from collections.abc import Sequence
from itertools import groupby

from evenside.rules.schedule import ALWAYS, EVERY_DAY, MINUTES_PER_DAY, Period, Schedule, Season

WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")
MONTH_NAMES = ("Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec")
ORDINAL_NAMES = {1: "1st", 2: "2nd", 3: "3rd", 4: "4th", 5: "5th"}
NOON_MINUTE = 12 * 60


def format_schedule(schedule: Schedule) -> str:
    """Return text such as "Mon–Sat, 8 AM–6 PM"."""
    if schedule == ALWAYS:
        return "At all times"
    parts = []
    for weekdays, periods in groupby(schedule.periods, key=lambda period: period.weekdays):
        days = format_weekdays(weekdays)
        if schedule.weekday_ordinals:
            ordinals = " and ".join(ORDINAL_NAMES[ordinal] for ordinal in schedule.weekday_ordinals)
            days = f"{ordinals} {days}"
        if schedule.date_parity:
            dates = f"{schedule.date_parity} dates"
            days = dates.capitalize() if weekdays == EVERY_DAY else f"{days} on {dates}"
        parts.append(f"{days}, {' and '.join(map(format_hours, periods))}")
    text = "; ".join(parts)
    return f"{text}, {format_season(schedule.season)}" if schedule.season else text


def format_weekdays(weekdays: Sequence[int]) -> str:
    if len(weekdays) == len(EVERY_DAY):
        return "Every day"
    if len(weekdays) == 1:
        return f"{WEEKDAY_NAMES[weekdays[0]]}s"
    names = [WEEKDAY_NAMES[weekday][:3] for weekday in weekdays]
    is_range = len(weekdays) > 2 and weekdays[-1] - weekdays[0] == len(weekdays) - 1
    return f"{names[0]}–{names[-1]}" if is_range else ", ".join(names)


def format_hours(period: Period) -> str:
    if (period.start_minute, period.end_minute) == (0, MINUTES_PER_DAY):
        return "all day"
    start, end = format_time(period.start_minute), format_time(period.end_minute)
    if period.end_minute - period.start_minute < NOON_MINUTE and start[-3:] == end[-3:]:
        start = start[:-3]
    return f"{start}–{end}"


def format_time(minute: int) -> str:
    minute %= MINUTES_PER_DAY
    if minute in (0, NOON_MINUTE):
        return "noon" if minute else "midnight"
    hour, minute_of_hour = divmod(minute, 60)
    minutes = f":{minute_of_hour:02}" if minute_of_hour else ""
    return f"{hour % 12 or 12}{minutes} {'AM' if hour < 12 else 'PM'}"


def format_season(season: Season) -> str:
    return "–".join(f"{MONTH_NAMES[month - 1]} {day}" for month, day in (season.start, season.end))


def format_time_limit(minutes: int) -> str:
    return f"{minutes}-minute" if minutes % 60 else f"{minutes // 60}-hour"
