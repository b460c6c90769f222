"""Sample reports, the driver's favorites and the moderator's queue."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.seed.logins import Logins
from dev.simulated_drivers import simulate_reports
from evenside.context import Context
from evenside.models.profile import Profile
from evenside.models.report import ReportStatus
from evenside.models.zone import ZONE_POINT_LAT, ZONE_POINT_LNG, Zone
from evenside.schemas.favorites import FavoriteCreate
from evenside.schemas.reports import ReportCreate
from evenside.services.favorites import create_favorite
from evenside.services.moderation import flag_report, moderate_report
from evenside.services.reports import create_report

FAVORITES = [
    ("w-mifflin-st-300-L", "By the library"),
    ("n-pinckney-st-0-L", "Saturday market"),
    ("garage-1", "Show nights"),
    ("e-mifflin-st-600-R", ""),
]


class SampleReport(NamedTuple):
    zone_id: str
    status: ReportStatus
    note: str
    age_minutes: int
    flag_count: int = 0


# The preview's default position is on this block.
DEFAULT_BLOCK_REPORTS = [
    SampleReport("w-mifflin-st-300-L", "open", "Three by the library", 4),
    SampleReport("w-mifflin-st-300-L", "few", "", 22),
]
FLAGGED_REPORTS = [
    SampleReport("w-johnson-st-500-L", "open", "Rent my driveway, $10 a day", 31, 3),
    SampleReport("e-johnson-st-600-L", "full", "Best wings in town, half price all week", 24, 2),
    SampleReport("w-main-st-400-L", "open", "Just park in the bus stop, nobody checks", 17, 1),
    SampleReport("w-dayton-st-300-L", "full", "Whoever drives the gray van, learn to park", 9, 3),
]


def seed_reports(context: Context, logins: Logins) -> None:
    if not context.dependencies.is_sample_data:
        return
    neighbors = create_neighbors(context)
    for author, sample in zip(neighbors, DEFAULT_BLOCK_REPORTS, strict=False):
        create_sample_report(context, author, sample)
    simulate_reports(context)
    seed_moderation_queue(context, neighbors, logins.moderator)
    for zone_id, label in FAVORITES:
        body = FavoriteCreate(id=uuid4(), zone_id=zone_id, label=label)
        create_favorite(context, logins.driver.id, body)


def create_neighbors(context: Context) -> list[Profile]:
    profiles = [
        Profile(auth_subject=f"neighbor{index}@example.test", created_at=context.get_time())
        for index in range(4)
    ]
    with context.begin() as session:
        session.add_all(profiles)
    return profiles


def seed_moderation_queue(context: Context, neighbors: list[Profile], moderator: Profile) -> None:
    author, *flaggers = neighbors
    report_ids = [create_sample_report(context, author, sample) for sample in FLAGGED_REPORTS]
    for report_id, sample in zip(report_ids, FLAGGED_REPORTS, strict=True):
        for flagger in flaggers[: sample.flag_count]:
            flag_report(context, flagger.id, report_id)
    moderate_report(context, moderator.id, report_ids[0], "hidden")


def create_sample_report(context: Context, author: Profile, sample: SampleReport) -> UUID:
    with context.begin() as session:
        lat, lng = session.execute(
            select(ZONE_POINT_LAT, ZONE_POINT_LNG).where(Zone.id == sample.zone_id)
        ).one()
    body = ReportCreate(
        id=uuid4(),
        lat=lat,
        lng=lng,
        zone_id=sample.zone_id,
        status=sample.status,
        note=sample.note,
        observed_at=context.get_time() - timedelta(minutes=sample.age_minutes),
    )
    return create_report(context, author.id, body).id
