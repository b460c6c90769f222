"""The development entry point, for gunicorn and the Flask CLI."""

import logging

import click

from dev import simulated_drivers
from dev.app import create_development_app
from dev.database import add_database_suffix
from dev.prepare import prepare_database
from dev.settings import DevelopmentSettings
from evenside.clock import get_system_time
from evenside.context import get_context
from evenside.garbage_collection import configure_garbage_collection
from evenside.jobs.scheduler import list_jobs, run_scheduler

logging.basicConfig(level=logging.INFO, format="%(message)s")
for noisy_logger in ("alembic", "apscheduler", "evenside.api.request_log"):
    logging.getLogger(noisy_logger).setLevel(logging.WARNING)

configure_garbage_collection()
settings = DevelopmentSettings()
if not settings.is_sample_data:
    # A failed feed keeps its previous rows, so a shared database would mix samples into real data.
    suffix = "live" if settings.feed_source == "live" else "recorded"
    settings.database_url = add_database_suffix(settings.database_url, suffix)
app = create_development_app(settings, get_system_time)


@app.cli.command("prepare")
def prepare_development_database() -> None:
    """Create, migrate, ingest and seed the database."""
    prepare_database(get_context(), click.echo)


@app.cli.command("jobs")
def run_development_jobs() -> None:
    """Run the scheduled jobs, and simulated drivers in the sample district."""
    context = get_context()
    simulation_jobs = simulated_drivers.JOBS if settings.is_sample_data else ()
    run_scheduler(context, [*list_jobs(context.city), *simulation_jobs])
