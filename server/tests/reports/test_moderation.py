from uuid import uuid4

import pytest

from tests.concurrency import run_concurrently


@pytest.fixture
def report_id(post_report, user):
    """One of the two reports that make the odd side open."""
    post_report(note="other")
    return post_report(author=user, note="disputed").json["id"]


@pytest.fixture
def list_queue(client, moderator):
    def list_items(**query):
        return client.get("/moderation/reports", query_string=query, headers=moderator.headers).json

    return list_items


def list_visible_notes(client):
    return sorted(item["note"] for item in client.get("/reports").json["items"])


def test_two_flags_leave_report_visible(client, report_id, add_flags):
    add_flags(report_id, 2)

    assert list_visible_notes(client) == ["disputed", "other"]


def test_three_flags_hide_report_and_remove_it_from_score(
    client, report_id, add_flags, get_availability
):
    add_flags(report_id, 3)

    assert list_visible_notes(client) == ["other"]
    assert get_availability()["state"] == "unknown"


def test_hiding_publishes_removal(report_id, add_flags, read_events):
    read_events("reports")

    add_flags(report_id, 3)

    assert read_events("reports") == [{"id": report_id, "zoneId": "odd", "report": None}]


def test_concurrent_flags_by_one_user_count_once(app, report_id, create_user, list_queue):
    headers = create_user().headers

    responses = run_concurrently(
        lambda index: app.test_client().post(f"/reports/{report_id}/flag", headers=headers)
    )

    assert {response.status_code for response in responses} == {204}
    assert list_queue()["items"][0]["flagCount"] == 1


def test_flag_own_report_returns_409(client, report_id, user):
    assert client.post(f"/reports/{report_id}/flag", headers=user.headers).status_code == 409


@pytest.mark.parametrize("action", ["flag", "hide", "restore"])
def test_action_on_missing_report_returns_404(client, moderator, action):
    assert client.post(f"/reports/{uuid4()}/{action}", headers=moderator.headers).status_code == 404


@pytest.mark.parametrize("action", ["hide", "restore"])
def test_moderator_action_by_user_returns_403(client, report_id, user, action):
    assert client.post(f"/reports/{report_id}/{action}", headers=user.headers).status_code == 403


def test_queue_for_user_returns_403(client, user):
    assert client.get("/moderation/reports", headers=user.headers).status_code == 403


def test_restore_shows_report_and_counts_it(
    client, report_id, add_flags, moderator, get_availability
):
    add_flags(report_id, 3)

    client.post(f"/reports/{report_id}/restore", headers=moderator.headers)

    assert list_visible_notes(client) == ["disputed", "other"]
    assert get_availability()["state"] == "open"


@pytest.mark.parametrize(("new_flag_count", "expected_hidden"), [(2, False), (3, True)])
def test_only_three_new_flags_hide_restored_report(
    client, report_id, add_flags, moderator, list_queue, new_flag_count, expected_hidden
):
    earlier_flaggers = add_flags(report_id, 3)
    client.post(f"/reports/{report_id}/restore", headers=moderator.headers)

    for flagger in earlier_flaggers:
        client.post(f"/reports/{report_id}/flag", headers=flagger.headers)
    add_flags(report_id, new_flag_count)

    assert list_queue()["items"][0]["hidden"] is expected_hidden


def test_queue_lists_hidden_report_with_moderator_and_time(
    client, report_id, add_flags, moderator, list_queue, clock
):
    add_flags(report_id, 1)
    clock.advance(minutes=2)
    client.post(f"/reports/{report_id}/hide", headers=moderator.headers)

    assert list_queue()["items"] == [
        {
            "id": report_id,
            "zoneId": "odd",
            "zoneName": "101–199 Test St",
            "status": "open",
            "note": "disputed",
            "observedAt": "2027-01-11T20:14:00Z",
            "flagCount": 1,
            "hidden": True,
            "needsReview": False,
            "moderationAction": "hidden",
            "moderatedAt": "2027-01-11T20:16:00Z",
            "moderatorName": "mod@example.test",
        }
    ]


def test_auto_hidden_report_needs_review(report_id, add_flags, list_queue):
    add_flags(report_id, 3)

    assert list_queue(needsReview="true")["items"][0]["moderationAction"] == "auto_hidden"
    assert list_queue(needsReview="false")["items"] == []


def test_queue_pages_from_most_recent_flag(post_report, add_flags, list_queue, clock):
    for note in ("first", "second", "third"):
        add_flags(post_report(note=note).json["id"], 1)
        clock.advance(minutes=1)

    first_page = list_queue(limit=2)
    second_page = list_queue(limit=2, cursor=first_page["nextCursor"])

    assert [item["note"] for item in first_page["items"]] == ["third", "second"]
    assert [item["note"] for item in second_page["items"]] == ["first"]
    assert second_page["nextCursor"] is None


def test_set_role_command_grants_queue_access(run_command, client, create_user):
    user = create_user(auth_subject="pat@example.test")

    run_command("set-role", " Pat@Example.test ", "moderator")

    assert client.get("/moderation/reports", headers=user.headers).status_code == 200


def test_set_role_command_fails_for_unknown_email(run_command):
    result = run_command("set-role", "nobody@example.test", "moderator")

    assert result.exit_code == 1
    assert "No account has email='nobody@example.test'" in result.output
