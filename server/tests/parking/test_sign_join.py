import pytest

NORTH_CURB_METERS = 5


@pytest.fixture(autouse=True)
def add_default_street(city):
    city.add_street()


def build_path(start, end, y=NORTH_CURB_METERS):
    return [(start, y), (end, y)]


@pytest.mark.parametrize("path", [build_path(0, 200), build_path(200, 0)])
def test_sign_joins_only_the_side_that_it_is_drawn_on(city, path):
    city.add_sign("2HR 8A-6P", path)
    city.ingest()

    assert (city.list_descriptions("A-L"), city.list_descriptions("A-R")) == (["2-hour limit"], [])


def test_sign_on_the_centerline_joins_both_sides(city):
    city.add_sign("2HR 8A-6P", build_path(0, 200, y=0))
    city.ingest()

    assert city.list_descriptions("A-L") == city.list_descriptions("A-R") == ["2-hour limit"]


@pytest.mark.parametrize(("end", "expected"), [(400, ["2-hour limit"]), (205, [])])
def test_sign_joins_the_next_block_unless_it_only_overshoots(city, end, expected):
    city.add_street("B", [(200, 0), (400, 0)])
    city.add_sign("2HR 8A-6P", build_path(0, end))
    city.ingest()

    assert city.list_descriptions("B-L") == expected


def test_sign_near_a_corner_does_not_join_the_cross_street(city):
    city.add_street("B", [(0, 0), (0, 200)], segment_name="BIRCH ST")
    city.add_sign("10MIN", build_path(1, 9, y=9))
    city.ingest()

    assert (city.list_descriptions("A-L"), city.list_descriptions("B-R")) == (
        ["10-minute limit"],
        [],
    )


def test_sign_in_an_alley_does_not_join_the_street(city):
    city.add_street("B", [(0, 14), (200, 14)], segment_name="ALLEY", funct_class="7")
    city.add_sign("NPA", build_path(0, 200, y=12))
    city.ingest()

    assert city.list_descriptions("A-L") == []


@pytest.mark.parametrize(("end", "expected"), [(100, True), (190, False)])
def test_rule_is_partial_when_it_covers_under_80_percent(city, end, expected):
    city.add_sign("NP 4P-6P", build_path(0, end))
    city.ingest()

    assert [rule["isPartial"] for rule in city.list_rules("A-L")] == [expected]


def test_short_all_day_stretch_is_a_note(city):
    city.add_sign("BS", build_path(0, 30))
    city.add_accessible_space((100, 5))
    city.ingest()

    assert city.list_rules("A-L") == []
    assert city.get_properties("A-L")["notes"] == [
        "Accessible parking on part of this block",
        "Bus stop on part of this block",
    ]


@pytest.mark.parametrize(("end", "expected"), [(165, ["At all times"]), (155, [])])
def test_all_day_stretches_close_the_face_at_80_percent(city, end, expected):
    city.add_sign("BS", build_path(0, 100))
    city.add_sign("NPHTC", build_path(50, end))
    city.ingest()

    assert [rule["scheduleText"] for rule in city.list_rules("A-L", "no_parking")] == expected


def test_sign_text_overrides_the_number_column(city):
    city.add_sign("RP3 2HR 8A-6P EXSuCH", TIme_LImit_Min=160, RP3_Area=7)
    city.ingest()

    (rule,) = city.list_rules("A-L")
    assert (rule["timeLimitMin"], rule["permitArea"]) == (120, "7")


def test_zone_summarizes_its_shortest_limit_and_hours(city):
    city.add_sign("2HR 8A-6P EXSuCH", build_path(0, 100))
    city.add_sign("30MIN 8A-6P EXSuCH", build_path(100, 200))
    city.ingest()

    zone = city.get_properties("A-L")
    assert (zone["timeLimitMin"], zone["enforcementHours"]) == (30, "Mon–Sat, 8 AM–6 PM")


@pytest.mark.parametrize(("end", "expected"), [(15, []), (100, ["Restriction not listed"])])
def test_row_without_text_is_unparsed_unless_short(city, end, expected):
    city.add_sign(None, build_path(0, end))
    city.ingest()

    assert city.list_descriptions("A-L") == expected


def test_sweeping_takes_its_season_from_the_columns(city):
    city.add_sweeping("No Parking 8AM-12PM Thursdays", May1_Nov15="True")
    city.ingest()

    (rule,) = city.list_rules("A-L", "sweeping")
    assert (rule["scheduleText"], rule["windows"]) == ("Thursdays, 8 AM–noon, May 1–Nov 15", [])


@pytest.mark.parametrize(
    ("removed_at", "expected"), [(1698796800000, []), (1900000000000, ["Street sweeping"])]
)
def test_sweeping_sign_applies_until_its_removal_date(city, removed_at, expected):
    city.add_sweeping("No Parking 8AM-12PM Thursdays", DateRemoved=removed_at)
    city.ingest()

    assert city.list_descriptions("A-L") == expected


def test_metered_zone_has_its_highest_rate_and_the_other_side_is_free(city):
    city.add_meter((50, 5), Rate_Per_Hour=1.3)
    city.add_meter((60, 5), Rate_Per_Hour="$2.00")
    city.ingest()

    assert [city.get_properties(zone_id)["ratePerHour"] for zone_id in ("A-L", "A-R")] == [2, 0]


def test_meter_without_a_rate_is_unknown_not_free(city):
    city.add_meter()
    city.ingest()

    assert city.get_properties("A-L")["ratePerHour"] is None


def test_meter_without_hours_or_limit_takes_the_city_defaults(city):
    city.add_meter(Time_Limit_Min=None)
    city.ingest()

    (rule,) = city.list_rules("A-L", "meter")
    assert (rule["scheduleText"], rule["timeLimitMin"]) == ("Mon–Sat, 8 AM–6 PM", 25)


def test_only_a_face_wholly_inside_the_polygon_is_exempt(city):
    city.exempt_area = (-10, 0, 300, 50)
    city.add_street("B", [(200, 0), (400, 0)])
    city.ingest()

    side_rules = [city.get_properties(zone_id)["sideRule"] for zone_id in ("A-L", "A-R", "B-L")]
    assert side_rules == ["none", "odd_even", "odd_even"]


def test_summary_counts_joined_and_skipped_rows(city):
    city.add_sign("2HR 8A-6P")
    city.ingest()

    assert "restrictions 1 joined, 1 skipped" in city.output[6]
