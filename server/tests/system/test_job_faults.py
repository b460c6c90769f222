"""The job process is killed or runs twice, and nothing is lost or duplicated."""

import os
import signal
import subprocess
import sys
from datetime import timedelta

import pytest
from sqlalchemy import text

from dev.processes import SERVER_DIRECTORY
from evenside.database import try_advisory_lock
from evenside.ingest.alert_feeds import list_feeds as list_alert_feeds
from evenside.ingest.runner import run_ingest
from evenside.jobs.job import Job, run_job

CURB_COUNT_QUERY = "SELECT count(*) FROM zones WHERE kind = 'curb'"


@pytest.fixture
def start_job_process(app, settings):
    def start(*arguments):
        return subprocess.Popen(
            [sys.executable, "-m", "tests.system.job_process", *arguments],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, "DATABASE_URL": settings.database_url},
        )

    return start


@pytest.fixture
def query_values(engine):
    def query(statement):
        with engine.connect() as connection:
            return connection.scalars(text(statement)).all()

    return query


@pytest.fixture
def pending_delivery(client, context, engine, create_user, clock):
    user = create_user(premium_until=clock() + timedelta(days=1))
    client.post("/push-tokens", json={"token": "a", "platform": "ios"}, headers=user.headers)
    run_ingest(context, list_alert_feeds(context.city))
    with engine.begin() as connection:
        connection.execute(text("DELETE FROM push_deliveries"))
        connection.execute(
            text(
                "INSERT INTO push_deliveries "
                "(id, token, alert_id, state, due_at, next_attempt_at, refusal_count) "
                "SELECT gen_random_uuid(), 'a', id, 'pending', :now, :now, 0 FROM alerts "
                "WHERE source = 'weather' LIMIT 1"
            ),
            {"now": clock()},
        )


def test_ingest_killed_while_publishing_leaves_no_partial_zones(start_job_process, query_values):
    assert start_job_process("zones").wait() == -signal.SIGKILL

    assert query_values(CURB_COUNT_QUERY) == [0]


def test_ingest_killed_while_publishing_completes_after_restart(start_job_process, query_values):
    start_job_process("zones").wait()

    assert start_job_process().wait() == 0

    assert query_values(CURB_COUNT_QUERY)[0] >= 300


def test_push_batch_killed_before_commit_is_sent_after_restart(
    pending_delivery, start_job_process, query_values
):
    assert start_job_process("push_deliveries").wait() == -signal.SIGKILL
    assert query_values("SELECT state FROM push_deliveries") == ["pending"]

    start_job_process().wait()

    assert query_values("SELECT state FROM push_deliveries") == ["sent"]


def test_two_job_processes_load_every_feed_without_error(start_job_process, query_values):
    processes = [start_job_process(), start_job_process()]

    assert [process.wait() for process in processes] == [0, 0]
    assert set(query_values("SELECT last_error FROM feed_statuses")) == {None}


def test_job_is_skipped_while_another_process_holds_its_lock(context):
    runs = []

    with try_advisory_lock(context.engine, "job:example"):
        run_job(context, Job("example", timedelta(minutes=1), runs.append))

    assert runs == []
