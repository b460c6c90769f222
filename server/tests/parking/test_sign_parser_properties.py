from datetime import date
from itertools import pairwise

from hypothesis import given, settings
from hypothesis import strategies as st

from evenside.rules.schedule import Period
from evenside.rules.schedule_text import format_schedule
from evenside.rules.signs.restrictions import parse_sign
from evenside.rules.signs.sweeping import parse_sweeping_sign
from evenside.rules.windows import expand_schedule
from tests.madison import FOOTBALL_SEASON, MADISON

WEEKDAYS = ["M", "Tu", "W", "Th", "F", "Sa", "Su"]

numbers = st.integers(0, 32)
times = st.builds(
    "{}{}{}".format, st.integers(0, 13), st.sampled_from(["", ":30", ":75"]), st.sampled_from("AP")
)
restrictions = st.sampled_from(
    ["NP", "NSSPTZ", "NPFBS", "RP3 2HR", "RPO", "LZ", "10MIN", "0HR", "TZ"]
)
schedule_words = st.one_of(
    st.builds("{}-{}".format, times, times),
    st.builds("{}/{}-{}/{}".format, numbers, numbers, numbers, numbers),
    st.sampled_from([*WEEKDAYS, "M-F", "Sa-Tu", "OSD", "ODD", "EXSSuCH", "EXSaCH", "EX", ",", "&"]),
)
clauses = st.builds(
    lambda first, rest: " ".join([first, *rest]), restrictions, st.lists(schedule_words, max_size=4)
)
sign_texts = st.lists(clauses, min_size=1, max_size=3).map("; ".join)
any_texts = sign_texts | st.text() | st.builds("{} {}".format, sign_texts, st.text(max_size=3))


@settings(max_examples=500)
@given(any_texts, any_texts)
def test_every_text_yields_a_rule_or_a_closure(code, text):
    sign = parse_sign(code, text, None, FOOTBALL_SEASON)

    assert sign.rules or sign.closures


@settings(max_examples=500)
@given(any_texts, st.dates(date(2026, 1, 1), date(2030, 1, 1)))
def test_every_text_yields_ordered_nonempty_windows(text, start_date):
    rules = [
        *parse_sign(text, "", None, FOOTBALL_SEASON).rules,
        parse_sweeping_sign(text, "", None),
    ]

    for rule in rules:
        windows = expand_schedule(rule.schedule, start_date, 16, MADISON)
        instants = [instant for window in windows for instant in (window.starts_at, window.ends_at)]
        assert all(earlier < later for earlier, later in pairwise(instants))
        assert format_schedule(rule.schedule)


def format_sign_time(minute):
    hour = minute // 60 % 24
    return f"{hour % 12 or 12}:{minute % 60:02}{'AP'[hour // 12]}"


@given(st.integers(0, 1439), st.integers(1, 1439), st.sets(st.integers(0, 6), min_size=1))
def test_formatted_period_parses_to_itself(start_minute, duration, weekdays):
    end_minute = start_minute + duration
    days = ", ".join(WEEKDAYS[weekday] for weekday in weekdays)
    code = f"NP {format_sign_time(start_minute)}-{format_sign_time(end_minute)} {days}"

    (rule,) = parse_sign(code, "", None, FOOTBALL_SEASON).rules

    assert rule.schedule.periods == (
        Period(weekdays=sorted(weekdays), start_minute=start_minute, end_minute=end_minute),
    )
