"""Anonymous reports that keep the sample district's availability known."""

from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import delete, func, select

from evenside.context import Context
from evenside.jobs.job import Job
from evenside.models.report import Report, ReportStatus
from evenside.models.zone import ZONE_POINT_LAT, ZONE_POINT_LNG, Zone
from evenside.realtime.events import publish_event
from evenside.services.availability_scores import REPORT_LIFETIME, recompute_all_availability

# These blocks get no simulated reports, so that a real report's effect is visible there.
UNREPORTED_STREET_NAME = "Doty St"
UNREPORTED_ZONE_SHARE = 0.15
MIN_REPORT_COUNT = 2
MAX_REPORT_AGE = timedelta(minutes=45)
MAX_REPORT_DELAY_MINUTES = 30
NOTE_SHARE = 0.4

STATUS_WEIGHTS: dict[ReportStatus, int] = {"open": 45, "few": 30, "full": 25}
NOTES: dict[ReportStatus, list[str]] = {
    "open": ["Three open near the corner", "Plenty of room mid-block", "Two cars just left"],
    "few": ["One left, compact cars only", "A tight spot by the hydrant", "Filling up fast"],
    "full": ["Circled twice, nothing", "Delivery truck taking two spots", "Packed end to end"],
}


def simulate_reports(context: Context) -> None:
    """Add reports to each simulated block that has fewer than MIN_REPORT_COUNT recent ones."""
    now = context.get_time()
    recent_count = (
        select(func.count())
        .where(Report.zone_id == Zone.id, Report.observed_at > now - MAX_REPORT_AGE)
        .scalar_subquery()
    )
    with context.begin() as session:
        session.execute(
            delete(Report).where(
                Report.user_id.is_(None),
                Report.queued_at.is_(None),
                Report.observed_at < now - REPORT_LIFETIME,
            )
        )
        zones = session.execute(
            select(Zone.id, ZONE_POINT_LAT, ZONE_POINT_LNG, recent_count).where(
                Zone.kind == "curb",
                Zone.retired_at.is_(None),
                ~Zone.name.contains(UNREPORTED_STREET_NAME),
            )
        ).all()
        session.add_all(
            build_simulated_report(zone_id, lat, lng, now, index)
            for zone_id, lat, lng, report_count in zones
            if Random(zone_id).random() >= UNREPORTED_ZONE_SHARE
            for index in range(report_count, MIN_REPORT_COUNT)
        )
        publish_event(session, "reports")
    recompute_all_availability(context)


def build_simulated_report(
    zone_id: str, lat: float, lng: float, now: datetime, index: int
) -> Report:
    # Seeded by the hour, so that a block's state drifts slowly and test data is reproducible.
    seed = f"{zone_id} {now:%F %H}"
    [status] = Random(seed).choices(list(STATUS_WEIGHTS), list(STATUS_WEIGHTS.values()))
    random = Random(f"{seed} {index}")
    observed_at = now - timedelta(minutes=random.uniform(2, MAX_REPORT_DELAY_MINUTES))
    return Report(
        id=uuid4(),
        zone_id=zone_id,
        lat=lat,
        lng=lng,
        pin_lat=round(lat, 5),
        pin_lng=round(lng, 5),
        status=status,
        note=random.choice(NOTES[status]) if random.random() < NOTE_SHARE else "",
        observed_at=observed_at,
        created_at=observed_at,
    )


JOBS = (Job("simulated-drivers", timedelta(minutes=1), simulate_reports),)
