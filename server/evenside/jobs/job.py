import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from evenside.context import Context
from evenside.database import try_advisory_lock

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    run: Callable[[Context], object]


def run_job(context: Context, job: Job) -> None:
    """Run `job` unless another process is running it."""
    with try_advisory_lock(context.engine, f"job:{job.name}") as is_acquired:
        if is_acquired:
            job.run(context)
        else:
            logger.info("Skipped job %s: another process holds its lock", job.name)
