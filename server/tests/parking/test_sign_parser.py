import pytest

from evenside.rules.schedule_text import format_schedule
from evenside.rules.signs.restrictions import parse_sign
from evenside.rules.signs.sweeping import parse_sweeping_sign
from tests.madison import FOOTBALL_SEASON


def parse_test_sign(code, text=""):
    return parse_sign(code, text, "7", FOOTBALL_SEASON)


def describe_rules(code, text=""):
    return [
        f"{rule.description}: {format_schedule(rule.schedule)}"
        for rule in parse_test_sign(code, text).rules
    ]


@pytest.mark.parametrize(
    ("code", "expected"),
    [
        ("2HR 8A-6P ExSuCH", "2-hour limit: Mon–Sat, 8 AM–6 PM"),
        ("2hr 8a-6pm exssuch", "2-hour limit: Mon–Fri, 8 AM–6 PM"),
        ("20MIN 8A-6P EX SuCH", "20-minute limit: Mon–Sat, 8 AM–6 PM"),
        ("15MIN", "15-minute limit: At all times"),
        ("2HR 9A-6P M-F, 8A-5P Sa", "2-hour limit: Mon–Fri, 9 AM–6 PM; Saturdays, 8 AM–5 PM"),
        ("2HR 9A-6P M-F, Sat 8A-5P", "2-hour limit: Mon–Fri, 9 AM–6 PM; Saturdays, 8 AM–5 PM"),
        ("2HR M-F 9A-6P, S 8A-5P", "2-hour limit: Mon–Fri, 9 AM–6 PM; Saturdays, 8 AM–5 PM"),
        ("2H 9A-6P Mon.-Fri. 8A-5P Sat.", "2-hour limit: Mon–Fri, 9 AM–6 PM; Saturdays, 8 AM–5 PM"),
        ("NSSP 3pm-6pm ESSCH", "No stopping: Mon–Fri, 3–6 PM"),
        ("NP 8A-4P M, Th, 12P-4P W", "No parking: Mon, Thu, 8 AM–4 PM; Wednesdays, noon–4 PM"),
        ("NSSP 7A-9A, 3P-6P EXSSuCH", "No stopping: Mon–Fri, 7–9 AM and 3–6 PM"),
        ("NSSP FRI & SAT 6P-6A", "No stopping: Fri, Sat, 6 PM–6 AM"),
        ("NP 12A-7A", "No parking: Every day, midnight–7 AM"),
        ("NP EXSuCH", "No parking: Mon–Sat, all day"),
        ("NP 8A-4P EVEN 12/1-3/15", "No parking: Even dates, 8 AM–4 PM, Dec 1–Mar 15"),
        ("NP 1PM - 8PM Wednesdays May 20-Oct 20", "No parking: Wednesdays, 1–8 PM, May 20–Oct 20"),
        ("NP 7:30A-4:30P OSD", "No parking on school days: Mon–Fri, 7:30 AM–4:30 PM"),
        ("NPFBS 2P-6P", "No parking on football Saturdays: Saturdays, 2–6 PM, Aug 25–Nov 30"),
        ("NPFBS PG", "No parking on football Saturdays: Saturdays, all day, Aug 25–Nov 30"),
        ("RPO 8A-6P", "Residential permit only: Every day, 8 AM–6 PM"),
        ("PLZ, 15MIN, 7A-9A, EXSaSuCH", "Passenger loading zone: Mon–Fri, 7–9 AM"),
    ],
)
def test_parse_sign_reads_one_clause(code, expected):
    assert describe_rules(code) == [expected]


@pytest.mark.parametrize("separator", ["; ", ", ", ": "])
def test_parse_sign_splits_clauses(separator):
    assert describe_rules(f"RP3 2HR 8A-4P EXSuCH{separator}NSSPTZ 4P-5:30P EXSSuCH") == [
        "2-hour limit: Mon–Sat, 8 AM–4 PM",
        "No stopping: Mon–Fri, 4–5:30 PM",
    ]


def test_football_saturday_exclusion_keeps_saturdays_enforced():
    assert describe_rules("2HR 8A-4P EXFBSSuCH") == ["2-hour limit: Mon–Sat, 8 AM–4 PM"]


def test_ambiguous_weekday_exclusion_excludes_no_weekday():
    assert describe_rules("NP 7A-6P ExSCH") == ["No parking: Every day, 7 AM–6 PM"]


def test_only_a_clause_that_names_holidays_excludes_them():
    rules = parse_test_sign("2HR 8A-4P EXSuCH; NP 4P-6P EXSSu").rules

    assert [rule.schedule.excludes_holidays for rule in rules] == [True, False]


def test_permit_area_applies_only_to_residential_clauses():
    rules = parse_test_sign("RP3 2HR 8A-4P; 1HR 4P-6P; NP 6P-8P; RPO 8P-10P").rules

    assert [rule.permit_area for rule in rules] == ["7", None, None, "7"]


def test_tow_away_applies_only_to_its_clause():
    assert [rule.is_tow_away for rule in parse_test_sign("NSSPTZ 7A-9A; NP 4P-6P").rules] == [
        True,
        False,
    ]


@pytest.mark.parametrize(
    ("code", "expected"),
    [
        ("BS", ["Bus stop"]),
        ("24HR LZ", ["Loading zone"]),
        ("NPHTC", ["No parking near the corner"]),
        ("LZ 6A-6P; NP 6P-6A", ["Loading zone", "No parking"]),
    ],
)
def test_ban_that_never_lifts_is_a_closure(code, expected):
    sign = parse_test_sign(code)

    assert (sign.rules, [closure.label for closure in sign.closures]) == ((), expected)


def test_spelled_out_text_is_read_when_the_code_does_not_parse():
    assert describe_rules("8A-6P EXSuCH", "2 Hour Parking 8 AM-6 PM Ex. Sun & City Hol.") == [
        "2-hour limit: Mon–Sat, 8 AM–6 PM"
    ]


def test_spelled_out_text_that_agrees_adds_no_rule():
    assert (
        len(parse_test_sign("2HR 8A-6P EXSuCH", "2HR 8A-6P Except Sun. & City Holidays").rules) == 1
    )


def test_saturday_hours_that_only_the_spelled_out_text_has_apply():
    assert describe_rules("2HR 9A-6P M-F", "2HR 9A-6P Mon.-Fri. 8A-6P Sat.") == [
        "2-hour limit: Mon–Fri, 9 AM–6 PM",
        "2-hour limit: Mon–Fri, 9 AM–6 PM; Saturdays, 8 AM–6 PM",
    ]


def test_spelled_out_text_that_does_not_parse_is_kept_beside_the_code():
    rules = parse_test_sign("2HR 8A-6P", "2HR 8A-6P; closed on market days").rules

    assert [(rule.kind, rule.description) for rule in rules] == [
        ("time_limit", "2-hour limit"),
        ("unparsed", "2HR 8A-6P; closed on market days"),
    ]


def test_spelled_out_text_that_does_not_parse_adds_no_rule_to_a_closure():
    assert parse_test_sign("DDVP", "Vehicles with state cards only").rules == ()


def test_spelled_out_limit_without_a_permit_exception_applies_too():
    assert [rule.permit_area for rule in parse_test_sign("RP3 2HR 8A-6P", "2HR 8A-6P").rules] == [
        "7",
        None,
    ]


def test_overnight_ban_covers_the_morning_after_an_excluded_day():
    assert describe_rules("NP 9P-6A EXSSu") == ["No parking: Mon–Fri, 9 PM–6 AM and midnight–6 AM"]


def test_stricter_spelled_out_text_applies_too():
    assert describe_rules("NP 8A-4P", "No Parking 7A-4P") == [
        "No parking: Every day, 8 AM–4 PM",
        "No parking: Every day, 7 AM–4 PM",
    ]


@pytest.mark.parametrize(
    "text",
    [
        "See attendant",
        "2HR 8A-6P; valet after",
        "NP 13P-2P",
        "NP 8A-8A",
        "NP 8A-4P 2/30-3/15",
        "1.5HR 8A-6P",
        "0MIN",
        "8A-6P",
        "RP3",
        "NP, 2HR 8A-6P",
        "NP Except Sundays 7:30A-2:30P",
        "NP 8A-9A M 3P-4P",
    ],
)
def test_text_outside_the_grammar_is_kept_as_written(text):
    assert [(rule.kind, rule.description) for rule in parse_test_sign(text).rules] == [
        ("unparsed", text)
    ]


@pytest.mark.parametrize(
    ("text", "column_text", "expected"),
    [
        ("No Parking 8AM-12PM Mondays", "No Parking 9AM-1PM Fridays", "Mondays, 8 AM–noon"),
        ("No Parking 8am-Noon Tuesdays", "", "Tuesdays, 8 AM–noon"),
        ("No Parking 10:30AM - 2PM Fridays May1-Nov15", "", "Fridays, 10:30 AM–2 PM, May 1–Nov 15"),
        ("No Parking 8PM-12PM Mondays", "No Parking 8AM-12PM Mondays", "Mondays, 8 AM–noon"),
        ("", "No Parking Tuesdays", "Tuesdays, all day"),
    ],
)
def test_parse_sweeping_sign_reads_text_then_columns(text, column_text, expected):
    assert format_schedule(parse_sweeping_sign(text, column_text, None).schedule) == expected


@pytest.mark.parametrize("text", ["", "No Parking 10:30PM-2PM Mondays"])
def test_sweeping_sign_without_plausible_hours_is_unparsed(text):
    assert parse_sweeping_sign(text, "No Parking", None).kind == "unparsed"
