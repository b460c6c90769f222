from collections.abc import Iterable
from datetime import UTC

from apscheduler.schedulers.blocking import BlockingScheduler

from evenside.cities.city import City
from evenside.clock import get_system_time
from evenside.context import Context
from evenside.jobs import auth, availability, push
from evenside.jobs.ingest import list_ingest_jobs
from evenside.jobs.job import Job, run_job


def list_jobs(city: City) -> list[Job]:
    return [*list_ingest_jobs(city), *availability.JOBS, *push.JOBS, *auth.JOBS]


def run_scheduler(context: Context, jobs: Iterable[Job]) -> None:
    """Run each job now and then at its interval, until the process ends."""
    scheduler = BlockingScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=(context, job),
            name=job.name,
            seconds=job.interval.total_seconds(),
            next_run_time=get_system_time(),
        )
    scheduler.start()
