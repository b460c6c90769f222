"""The entry point for browser tests: a fresh database, a settable clock and no scheduler."""

import os
import shutil
from datetime import datetime
from pathlib import Path

import click
from flask import request
from sqlalchemy import make_url

from dev.app import create_development_app
from dev.clock import TEST_START_TIME, OffsetClock
from dev.database import add_database_suffix, create_database
from dev.prepare import prepare_database
from dev.settings import INSTANCE_DIRECTORY, DevelopmentSettings
from dev.table_snapshot import restore_snapshot, save_snapshot
from evenside.context import get_context
from evenside.ingest.registry import list_feeds
from evenside.ingest.runner import run_ingest
from evenside.jobs.scheduler import list_jobs

SNAPSHOT_SCHEMA = "seeded"
DATABASE_URL = add_database_suffix(DevelopmentSettings().database_url, "e2e")
# Runs on different databases can share a checkout.
PHOTO_ROOT = INSTANCE_DIRECTORY / "e2e-photos" / str(make_url(DATABASE_URL).database)
SNAPSHOT_PHOTO_DIRECTORY = PHOTO_ROOT / "seeded"
# For the screen timings. The tests need the sample district, so FEED_SNAPSHOT_DIR is ignored.
RECORDED_FEEDS = os.environ.get("E2E_FEED_SNAPSHOT_DIR")

settings = DevelopmentSettings(
    database_url=DATABASE_URL,
    photo_directory=PHOTO_ROOT / "current",
    feed_source="sample",
    feed_snapshot_dir=Path(RECORDED_FEEDS) if RECORDED_FEEDS else None,
)
clock = OffsetClock()
app = create_development_app(settings, clock)
context = get_context(app)


@app.cli.command("prepare")
def prepare_e2e_database() -> None:
    create_database(settings.database_url, drop_existing=True)
    shutil.rmtree(PHOTO_ROOT, ignore_errors=True)
    prepare_database(context, click.echo)
    save_snapshot(context.engine, SNAPSHOT_SCHEMA)
    shutil.copytree(settings.photo_directory, SNAPSHOT_PHOTO_DIRECTORY)


@app.post("/dev/reset")
def reset_state() -> dict[str, str]:
    restore_snapshot(context.engine, SNAPSHOT_SCHEMA)
    shutil.copytree(SNAPSHOT_PHOTO_DIRECTORY, settings.photo_directory, dirs_exist_ok=True)
    context.cache.clear()
    clock.set_time(TEST_START_TIME)
    return get_clock()


@app.get("/dev/clock")
def get_clock() -> dict[str, str]:
    return {"time": clock().isoformat()}


@app.post("/dev/clock")
def set_clock() -> dict[str, str]:
    clock.set_time(datetime.fromisoformat(request.get_json()["time"]))
    context.cache.clear()
    return get_clock()


@app.post("/dev/jobs/<name>")
def run_named_job(name: str) -> dict[str, str]:
    {job.name: job for job in list_jobs(context.city)}[name].run(context)
    return {}


@app.post("/dev/feeds/<name>")
def run_named_feed(name: str) -> dict[str, str]:
    run_ingest(context, [{feed.name: feed for feed in list_feeds(context.city)}[name]])
    return {}
