from datetime import UTC, datetime, timedelta

import pytest

from dev.feeds.arcgis import build_feature, build_layer_responder
from evenside.ingest.parking.config import get_parking_config
from evenside.services.snow_emergencies import declare_snow_emergency
from tests.madison import MADISON


@pytest.fixture
def exempt_city(city):
    city.add_street()
    city.exempt_area = (-50, 0, 300, 50)
    city.ingest()
    return city


def list_closed_starts(city, zone_id):
    (rule,) = city.list_rules(zone_id, "alt_side")
    return [window["startsAt"] for window in rule["windows"]]


def test_exempt_face_is_never_closed_without_an_emergency(exempt_city):
    assert list_closed_starts(exempt_city, "A-L") == []


def test_declared_emergency_closes_the_exempt_even_side_on_the_odd_date(exempt_city, run_command):
    list_closed_starts(exempt_city, "A-L")

    result = run_command("snow-emergency", "declare")

    assert result.output == "Snow emergency declared until 2027-01-13 14:14 CST\n"
    assert list_closed_starts(exempt_city, "A-L") == ["2027-01-13T07:00:00Z"]


def test_emergency_off_season_applies_outside_the_exempt_area(exempt_city, run_command, clock):
    clock.time = datetime(2027, 4, 1, 20, 0, tzinfo=UTC)

    run_command("snow-emergency", "declare")

    assert list_closed_starts(exempt_city, "A-R") == ["2027-04-02T06:00:00Z"]


def test_declared_emergency_marks_its_nights(client, run_command):
    run_command("snow-emergency", "declare", "--hours", "24")

    nights = client.get("/city").json["alternateSide"]["nights"]
    assert [night["date"] for night in nights if night["isSnowEmergency"]] == ["2027-01-12"]


def test_declared_emergency_publishes_an_alert(client, run_command):
    run_command("snow-emergency", "declare")

    assert [alert["title"] for alert in client.get("/alerts").json["items"]] == ["Snow emergency"]


def test_ended_emergency_reopens_the_exempt_area(exempt_city, run_command, clock):
    run_command("snow-emergency", "declare")
    clock.advance(hours=1)

    run_command("snow-emergency", "end")

    assert list_closed_starts(exempt_city, "A-L") == []


def test_replayed_notice_does_not_reopen_an_ended_emergency(
    exempt_city, context, run_command, clock
):
    def declare_from_notice():
        with context.begin() as session:
            declare_snow_emergency(session, "notice", clock(), clock() + timedelta(hours=48))

    declare_from_notice()
    run_command("snow-emergency", "end")
    declare_from_notice()

    assert list_closed_starts(exempt_city, "A-L") == []


def replace_meter_layer(responders, **properties):
    feature = build_feature("Point", (-89.38, 43.07), **properties)
    responders[get_parking_config(MADISON).meters.url] = build_layer_responder([feature])


def test_check_feeds_passes_when_every_layer_matches(run_command):
    assert run_command("check-feeds").exit_code == 0


def test_check_feeds_names_the_missing_and_the_available_fields(run_command, responders):
    replace_meter_layer(responders, MaxMinutes=120)

    result = run_command("check-feeds")

    assert result.exit_code == 1
    assert "lacks the fields ['Time_Limit_Min']; it has ['MaxMinutes']" in result.output


def test_check_feeds_reports_missing_optional_fields(run_command, responders):
    replace_meter_layer(responders, Time_Limit_Min=120, Hrs_Operation="", DateRemoved=None)

    assert "1 rows; missing optional fields: Rate_Per_Hour" in run_command("check-feeds").output
