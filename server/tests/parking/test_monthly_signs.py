from datetime import date

from evenside.rules.schedule_text import format_schedule
from evenside.rules.signs.sweeping import parse_sweeping_sign
from evenside.rules.windows import expand_schedule
from tests.madison import MADISON


def list_sweeping_dates(text, start_date, day_count):
    schedule = parse_sweeping_sign(text, "", None).schedule
    windows = expand_schedule(schedule, start_date, day_count, MADISON)
    return [window.starts_at.date().isoformat() for window in windows]


def test_first_friday_falls_in_the_next_month():
    text = "No Parking 8AM-12PM First Friday of the month"

    assert list_sweeping_dates(text, date(2027, 4, 26), 30) == ["2027-05-07"]


def test_second_and_fourth_tuesday_skip_the_fifth():
    text = "No Parking 8AM-12PM 2nd and 4th Tuesday"

    assert list_sweeping_dates(text, date(2027, 3, 1), 31) == ["2027-03-09", "2027-03-23"]


def test_monthly_schedule_text_names_the_ordinals():
    rule = parse_sweeping_sign("No Parking 2nd & 4th Tuesdays 8AM-12PM", "", None)

    assert format_schedule(rule.schedule) == "2nd and 4th Tuesdays, 8 AM–noon"


def test_ordinal_before_several_weekdays_does_not_parse():
    rule = parse_sweeping_sign("No Parking 8AM-12PM 1st Monday, Friday", "", None)

    assert rule.kind == "unparsed"
