"""Runs every job once on the sample feeds: python -m tests.system.job_process [TABLE]

With TABLE, the process kills itself just before it commits its first write to that table.
"""

import os
import signal
import sys

from sqlalchemy import event, text

from dev.app import build_dependencies
from dev.settings import DevelopmentSettings
from evenside.app import create_app
from evenside.clock import get_system_time
from evenside.context import get_context
from evenside.jobs.job import run_job
from evenside.jobs.scheduler import list_jobs

WRITE_COUNT_QUERY = text(
    "SELECT n_tup_ins + n_tup_upd FROM pg_stat_xact_user_tables "
    "WHERE schemaname = 'public' AND relname = :table_name"
)


def kill_before_commit(engine, table_name):
    @event.listens_for(engine, "commit")
    def kill_if_table_was_written(connection):
        if connection.scalar(WRITE_COUNT_QUERY, {"table_name": table_name}):
            os.kill(os.getpid(), signal.SIGKILL)


if __name__ == "__main__":
    settings = DevelopmentSettings(feed_source="sample", feed_snapshot_dir=None)
    dependencies = build_dependencies(settings, get_system_time)
    context = get_context(create_app(settings, dependencies))
    if len(sys.argv) > 1:
        kill_before_commit(context.engine, sys.argv[1])
    for job in list_jobs(context.city):
        run_job(context, job)
