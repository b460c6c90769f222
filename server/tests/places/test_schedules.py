from datetime import UTC, date, datetime

import pytest
from icalendar import Calendar

from evenside.schemas.schedules import Schedule, ScheduleOccurrence
from evenside.services.schedule_calendar import format_calendar
from evenside.services.snow_emergencies import declare_snow_emergency


@pytest.fixture
def get_schedules(client):
    def get(area):
        response = client.get("/schedules", query_string={"area": area})
        assert response.status_code == 200
        return response.json["items"]

    return get


@pytest.fixture
def export_events(client):
    def export(area):
        response = client.get("/schedules.ics", query_string={"area": area})
        assert response.mimetype == "text/calendar"
        return Calendar.from_ical(response.data).events

    return export


def declare_two_night_emergency(context):
    with context.begin() as session:
        starts_at = datetime(2027, 1, 11, 20, tzinfo=UTC)
        declare_snow_emergency(session, "test", starts_at, starts_at.replace(day=13))


def test_schedules_cover_90_days(client):
    response = client.get("/schedules?area=wedB")

    garbage = response.json["items"][0]
    assert response.json["lastDate"] == "2027-04-10"
    assert (garbage["dates"][0], garbage["dates"][-1]) == ("2027-01-13", "2027-04-07")


def test_schedules_start_on_the_date_in_the_city(clock, get_schedules):
    clock.time = datetime(2027, 1, 12, 1, tzinfo=UTC)

    [alternate_side] = get_schedules("citywide")

    nights = [(night["date"], night["parkingSide"]) for night in alternate_side["occurrences"]]
    assert nights[:2] == [("2027-01-11", "odd"), ("2027-01-12", "even")]


def test_alternate_side_ends_with_the_season(get_schedules):
    assert get_schedules("citywide")[0]["dates"][-1] == "2027-03-15"


def test_exempt_area_has_no_nights(get_schedules):
    assert get_schedules("exempt")[0]["dates"] == []


def test_snow_emergency_adds_its_nights_to_the_exempt_area(context, get_schedules):
    declare_two_night_emergency(context)

    assert get_schedules("exempt")[0]["dates"] == ["2027-01-12", "2027-01-13"]


def test_moved_pickup_names_its_holiday(get_schedules):
    garbage, _ = get_schedules("monA")

    assert garbage["occurrences"][1] == {
        "date": "2027-01-19",
        "startsAt": "2027-01-19T12:30:00Z",
        "endsAt": "2027-01-20T06:00:00Z",
        "parkingSide": None,
        "isSnowEmergency": False,
        "holidayMove": {
            "holiday": "Martin Luther King Jr. Day",
            "fromDate": "2027-01-18",
            "isConfirmed": False,
        },
    }


def test_collection_states_the_end_of_the_holiday_table(get_schedules):
    assert get_schedules("monA")[0]["holidaysPublishedThrough"] == "2027-12-31"


def test_unknown_area_has_no_schedules(get_schedules):
    assert get_schedules("nowhere") == []


def test_each_side_of_a_block_has_its_own_sweeping_schedule(
    sample_district, save_home, get_schedules
):
    home = save_home("821 E Dayton St")

    schedules = get_schedules(",".join(home["zoneIds"]))

    assert [(item["kind"], item["side"], item["dates"][0]) for item in schedules] == [
        ("sweeping", "odd", "2027-01-14"),
        ("sweeping", "even", "2027-01-15"),
    ]


def test_unknown_sweeping_is_not_reported_as_no_sweeping(ingest_feeds, get_schedules):
    ingest_feeds("centerlines")

    [sweeping] = get_schedules("e-dayton-st-800-R")

    assert (sweeping["rule"], sweeping["dates"]) == ("Check the sign", [])


def test_calendar_has_all_day_pickups(export_events):
    event = export_events("wedB")[0]

    assert (event["summary"], event.start, event.end) == (
        "Garbage pickup",
        date(2027, 1, 13),
        date(2027, 1, 14),
    )


def test_calendar_has_timed_nights(export_events):
    event = export_events("citywide")[1]

    assert (event["summary"], event.start, event.end) == (
        "Park on the even side",
        datetime(2027, 1, 12, 7, tzinfo=UTC),
        datetime(2027, 1, 12, 13, tzinfo=UTC),
    )


def test_calendar_identifies_a_moved_pickup_by_its_regular_date(export_events):
    event = export_events("monA")[1]

    assert (event["uid"], event.start) == ("garbage:monA:2027-01-18@evenside", date(2027, 1, 19))


def test_calendar_escapes_and_folds_a_location(context):
    now, location = context.get_time(), "1–99 Elm St; north,\nEND:VEVENT " * 4
    occurrence = ScheduleOccurrence(date=now.date(), starts_at=now, ends_at=now)
    schedule = Schedule(
        id="1",
        kind="sweeping",
        area_code="1",
        area_name=location,
        rule="",
        occurrences=[occurrence],
    )

    content = format_calendar([schedule], context.city, now).encode()

    assert [event["location"] for event in Calendar.from_ical(content).events] == [location]
    assert max(map(len, content.split(b"\r\n"))) <= 75


def test_calendar_warns_past_the_holiday_table(clock, export_events):
    clock.time = datetime(2028, 1, 3, 18, tzinfo=UTC)

    event = export_events("monA")[0]

    assert event["description"] == "Every Monday. Holiday changes are not published yet."
