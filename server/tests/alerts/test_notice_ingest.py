from datetime import UTC, datetime, timedelta

import pytest

from dev.feeds.alert_formats import build_news_article
from dev.feeds.alerts import RECORDED_NEWS_PATH
from evenside.ingest.alerts.snow_emergency_titles import is_snow_emergency_declaration
from evenside.services.push_deliveries import dispatch_due_deliveries
from evenside.services.snow_emergencies import list_snow_emergencies
from evenside.services.snow_emergency_alerts import (
    end_snow_emergency_alerts,
    publish_snow_emergency_alert,
)

DECLARATION_TITLE = "City of Madison Declares a Snow Emergency"


@pytest.fixture
def build_article(clock):
    return lambda title, **age: build_news_article(title, "Details.", clock() - timedelta(**age))


def list_emergency_windows(context):
    with context.begin() as session:
        return [(window.starts_at, window.ends_at) for window in list_snow_emergencies(session)]


@pytest.mark.parametrize(
    ("title", "expected_count"),
    [
        ("Closure of Elm Street", 1),
        ("Parking Rates Change in June", 1),
        ("Citywide Plowing Begins Tonight", 1),
        ("No Trash Pickup on Monday", 1),
        ("Library Closed on Monday", 0),
        ("Museum Shows New Art Collection", 0),
        ("New Mural on Elm Street", 0),
    ],
)
def test_only_relevant_posts_become_alerts(
    poll_news, build_article, get_alerts, title, expected_count
):
    poll_news(build_article(title))

    assert len(get_alerts()) == expected_count


def test_notice_is_minor_citywide_and_lasts_7_days(poll_news, build_article, get_alerts):
    poll_news(build_article("Elm Street Closed", days=1))

    alert = get_alerts()[0]
    assert (alert["severity"], alert["areaRings"]) == ("minor", None)
    assert alert["expires"] == "2027-01-17T20:14:00Z"
    assert alert["url"] == "https://www.cityofmadison.com/news/elm-street-closed"


def test_notice_stays_after_leaving_first_page(poll_news, build_article, get_alerts):
    poll_news(build_article("Elm Street Closed"))

    poll_news(build_article("Library News"))

    assert [alert["title"] for alert in get_alerts()] == ["Elm Street Closed"]


def test_page_without_articles_is_a_failure(poll_news):
    assert not poll_news("<h1>Maintenance</h1>")


def test_post_without_time_is_skipped(poll_news, build_article, get_alerts):
    undated_article = build_article("Oak Street Closed").replace("datetime=", "class=")

    poll_news(undated_article, build_article("Elm Street Closed"))

    assert [alert["title"] for alert in get_alerts()] == ["Elm Street Closed"]


def test_first_ingest_pushes_no_old_news(
    context, poll_news, build_article, create_recipient, gateway
):
    create_recipient(is_premium=True)
    old_article = build_article("Elm Street Closed", days=2)

    poll_news(old_article)
    poll_news(build_article("Oak Street Closed"), old_article)
    dispatch_due_deliveries(context)

    assert [message.notification.title for message in gateway.attempts] == ["Oak Street Closed"]


def test_declaration_is_severe_and_declares_48_hours(context, poll_news, build_article, get_alerts):
    poll_news(build_article(DECLARATION_TITLE))

    alert = get_alerts()[0]
    assert (alert["severity"], alert["expires"]) == ("severe", "2027-01-13T20:14:00Z")
    assert list_emergency_windows(context) == [
        (datetime(2027, 1, 11, 20, 14, tzinfo=UTC), datetime(2027, 1, 13, 20, 14, tzinfo=UTC))
    ]


def test_declaration_lasts_the_hours_of_the_city_file(
    context, poll_news, build_article, get_alerts
):
    context.city.alternate_side.snow_emergency_hours = 72

    poll_news(build_article(DECLARATION_TITLE))

    assert get_alerts()[0]["expires"] == "2027-01-14T20:14:00Z"


def test_cancellation_is_a_minor_notice(context, poll_news, build_article, get_alerts):
    poll_news(build_article("Snow Emergency Canceled"))

    assert get_alerts()[0]["severity"] == "minor"
    assert list_emergency_windows(context) == []


def test_expired_declaration_declares_nothing(context, poll_news, build_article):
    poll_news(build_article(DECLARATION_TITLE, hours=48))

    assert list_emergency_windows(context) == []


@pytest.mark.parametrize(
    "title",
    [
        DECLARATION_TITLE,
        "SNOW EMERGENCY DECLARED",
        "Snow Emergency Declared; Trash Pickup Canceled",
        "A Snow Emergency Has Been Declared for Tonight",
        "Snow Emergency in Effect Tonight",
        "Madison Declares Its Second Snow Emergency",
        "Snow Emergency Extended Through Friday",
        "Snow Emergency Declared; No Parking on the Odd Side",
        "Snow Emergency Declared: What You Need to Know",
        "Madison Declares a Snow Emergency, Ends Thursday",
        "Madison Declares a Snow Emergency for Tonight and Possibly Tomorrow",
        "Snow Emergency Declared, Cars Not Moved May Be Towed",
        "Snow Emergency Declared. What Should Drivers Do?",
        "Snow Emergency Remains in Effect Tonight",
        "Snow Emergency Continues for a Third Night",
    ],
)
def test_title_declares_snow_emergency(title):
    assert is_snow_emergency_declaration(title)


@pytest.mark.parametrize(
    "title",
    [
        "Snow Emergency Canceled",
        "Snow Emergency Declared Monday - Now Lifted",
        "Canceled: Snow Emergency Declared for Tonight",
        "Snow Emergency Declared Monday Has Been Lifted",
        "City Ends Snow Emergency Declared on Monday",
        "No Snow Emergency Declared",
        "Madison Will Not Declare a Snow Emergency",
        "Madison Won’t Declare a Snow Emergency",
        "City May Declare a Snow Emergency",
        "Snow Emergency Declared Monday Is No Longer in Effect",
        "Snow Emergency Declared?",
        "What Happens When the City Declares a Snow Emergency",
        "Where to Park During a Declared Snow Emergency",
        "Council Extends the Snow Emergency Zone",
        "Sign Up for Snow Emergency Texts",
    ],
)
def test_title_does_not_declare_snow_emergency(title):
    assert not is_snow_emergency_declaration(title)


def test_operator_declaration_appears_as_alert(context, clock, get_alerts):
    with context.begin() as session:
        publish_snow_emergency_alert(context, session, clock(), clock() + timedelta(hours=48))

    assert [(alert["title"], alert["severity"]) for alert in get_alerts()] == [
        ("Snow emergency", "severe")
    ]


def test_poll_does_not_resume_emergency_that_operator_ended(
    context, poll_news, build_article, get_alerts
):
    poll_news(build_article(DECLARATION_TITLE))
    with context.begin() as session:
        end_snow_emergency_alerts(context, session)

    poll_news(build_article(DECLARATION_TITLE))

    assert get_alerts() == []


def test_recorded_news_loads(snapshot_directory, clock, poll_news, get_alerts):
    clock.time = datetime(2026, 10, 20, tzinfo=UTC)

    poll_news((snapshot_directory / RECORDED_NEWS_PATH).read_text())

    assert [alert["issuedAt"] for alert in get_alerts()] == [
        "2026-10-19T15:52:43Z",
        "2026-10-19T15:12:55Z",
        "2026-10-16T19:28:50Z",
    ]
