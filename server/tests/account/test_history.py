from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import pytest
from sqlalchemy import event

from evenside.models.meter_session import MeterSession
from evenside.models.ticket import Ticket
from tests.factories import insert_record


@pytest.fixture
def premium_user(create_user):
    return create_user(premium_until=datetime(2027, 1, 12, tzinfo=UTC))


@pytest.fixture
def add_session(context):
    def add(user, start, paid_minutes=60, rate="2.00", kind="meter", **fields):
        started_at = datetime.fromisoformat(start)
        return insert_record(
            context,
            MeterSession,
            user,
            kind=kind,
            slot_id=user.id,
            state="expired",
            rate_per_hour=rate and Decimal(rate),
            started_at=started_at,
            expires_at=started_at + timedelta(minutes=paid_minutes),
            **fields,
        )

    return add


@pytest.fixture
def add_ticket(context):
    def add(user, paid_on, amount="35.00"):
        return insert_record(
            context,
            Ticket,
            user,
            number="1",
            location="600 E Mifflin St",
            notes="",
            issued_on=date(2026, 1, 5),
            due_on=date(2026, 1, 19),
            amount=Decimal(amount),
            status="paid" if paid_on else "unpaid",
            paid_on=paid_on and date.fromisoformat(paid_on),
        )

    return add


@pytest.fixture
def get_history(client):
    return lambda user, **query: (
        client.get("/history", query_string=query, headers=user.headers).json
    )


def list_values(rows, name):
    return [row[name] for row in rows]


def test_month_sums_sessions_and_paid_tickets(get_history, add_session, add_ticket, user):
    add_session(user, "2027-01-04T15:00Z", 90, "1.10")
    add_session(user, "2027-01-05T15:00Z", 20, "2.00")
    add_ticket(user, "2027-01-06", "25.10")
    add_ticket(user, "2027-01-07", "35.20")
    add_ticket(user, None)

    assert get_history(user)["months"] == [
        {
            "month": "2027-01-01",
            "sessionCount": 2,
            "parkedMinutes": 110,
            "meterSpend": 2.32,
            "ticketCount": 2,
            "ticketSpend": 60.3,
        }
    ]


def test_cost_leaves_out_uncharged_minutes(get_history, add_session, user):
    add_session(user, "2027-01-04T23:30Z", 120, "2.00", uncharged_minutes=90)

    assert list_values(get_history(user)["items"], "cost") == [1]


def test_month_boundary_is_city_midnight(get_history, add_session, user):
    add_session(user, "2027-01-01T05:59Z")
    add_session(user, "2027-01-01T06:00Z")

    months = get_history(user)["months"]

    assert [(month["month"], month["sessionCount"]) for month in months] == [
        ("2026-12-01", 1),
        ("2027-01-01", 1),
    ]


def test_months_without_records_are_zero(get_history, add_session, premium_user):
    add_session(premium_user, "2026-10-20T15:00Z")

    assert list_values(get_history(premium_user)["months"], "sessionCount") == [1, 0, 0, 0]


def test_free_user_gets_30_city_days(get_history, add_session, add_ticket, user):
    add_session(user, "2026-12-12T05:59Z")
    included_id = add_session(user, "2026-12-12T06:00Z")
    add_ticket(user, "2026-12-11", "20.00")
    add_ticket(user, "2026-12-12", "35.00")

    history = get_history(user)

    assert (history["startDate"], history["hasOlderRecords"]) == ("2026-12-12", True)
    assert list_values(history["items"], "id") == [included_id]
    assert list_values(history["months"], "sessionCount") == [1, 0]
    assert list_values(history["months"], "ticketSpend") == [35, 0]


def test_cursor_does_not_pass_free_limit(get_history, add_session, user):
    cursor = add_session(user, "2026-11-02T15:00Z")
    add_session(user, "2026-11-01T15:00Z")

    assert get_history(user, cursor=cursor)["items"] == []


def test_premium_user_gets_everything(get_history, add_session, premium_user):
    session_id = add_session(premium_user, "2024-03-01T15:00Z")

    history = get_history(premium_user)

    assert (history["startDate"], history["hasOlderRecords"]) == (None, False)
    assert list_values(history["items"], "id") == [session_id]


def test_limit_returns_when_premium_lapses(get_history, add_session, premium_user, clock):
    add_session(premium_user, "2026-11-01T15:00Z")

    clock.advance(days=1)

    assert get_history(premium_user)["items"] == []


def test_ending_early_shortens_time_but_not_cost(get_history, add_session, user):
    add_session(user, "2027-01-04T15:00Z", ended_at=datetime(2027, 1, 4, 15, 20, tzinfo=UTC))

    [item] = get_history(user)["items"]

    assert (item["parkedMinutes"], item["cost"], item["isRunning"]) == (20, 2, False)


def test_running_session_counts_until_now(get_history, add_session, user):
    add_session(user, "2027-01-11T20:00Z")

    [item] = get_history(user)["items"]

    assert (item["parkedMinutes"], item["isRunning"]) == (14, True)


@pytest.mark.parametrize(("kind", "rate", "cost"), [("meter", None, None), ("deadline", "2.00", 0)])
def test_session_without_known_payment_adds_no_spend(
    get_history, add_session, user, kind, rate, cost
):
    add_session(user, "2027-01-04T15:00Z", kind=kind, rate=rate)

    history = get_history(user)

    assert (history["items"][0]["cost"], history["months"][0]["meterSpend"]) == (cost, 0)


def test_pages_list_sessions_with_equal_start_once(get_history, add_session, user):
    tied_ids = [add_session(user, "2027-01-04T15:00Z") for _ in range(3)]
    newest_id = add_session(user, "2027-01-05T15:00Z")

    first_page = get_history(user, limit=2)
    last_page = get_history(user, limit=2, cursor=first_page["nextCursor"])

    expected_ids = [newest_id, *sorted(tied_ids, reverse=True)]
    assert list_values(first_page["items"] + last_page["items"], "id") == expected_ids
    assert last_page["nextCursor"] is None


def test_history_excludes_other_user(get_history, add_session, add_ticket, user, premium_user):
    add_session(user, "2027-01-04T15:00Z")
    add_ticket(user, "2027-01-06")

    history = get_history(premium_user)

    [month] = history["months"]
    assert (history["items"], month["sessionCount"], month["ticketCount"]) == ([], 0, 0)


def test_cursor_of_other_user_returns_not_found(get_history, add_session, user, premium_user):
    cursor = add_session(user, "2027-01-04T15:00Z")

    assert get_history(premium_user, cursor=cursor)["code"] == "not_found"


def test_query_count_is_independent_of_row_count(
    get_history, add_session, add_ticket, user, premium_user, engine
):
    for month in range(1, 13):
        add_session(premium_user, f"2026-{month:02}-04T15:00Z")
        add_ticket(premium_user, f"2026-{month:02}-20")

    def count_queries(account):
        queries = []

        def record_query(*arguments):
            queries.append(arguments)

        event.listen(engine, "before_cursor_execute", record_query)
        get_history(account)
        event.remove(engine, "before_cursor_execute", record_query)
        return len(queries)

    assert count_queries(premium_user) == count_queries(user)
