from datetime import datetime, time, timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import select

from dev.seed.logins import Logins
from evenside.context import Context
from evenside.models.vehicle import Vehicle
from evenside.models.zone import Zone
from evenside.schemas.meter_sessions import MeterSessionCreate
from evenside.services.meter_sessions import create_meter_session

CONTESTED_TICKET_AGE_DAYS = 3
PAID_MINUTE_CHOICES = (30, 45, 60, 60, 90, 120)


def seed_meter_sessions(context: Context, logins: Logins) -> None:
    with context.begin() as session:
        has_seeded_owner = Vehicle.user_id.in_([logins.driver.id, logins.premium.id])
        vehicles = {
            row.nickname: row for row in session.scalars(select(Vehicle).where(has_seeded_owner))
        }
        zones = session.scalars(select(Zone).where(Zone.rate_per_hour > 0).order_by(Zone.id)).all()
    random = Random(1)
    zone_ids: list[str | None] = [zone.id for zone in zones[::9]] or [None]

    def seed_history(vehicle: Vehicle, day_count: int, session_count: int) -> None:
        for age_days in random.sample(range(1, day_count), session_count):
            seed_session(context, random, vehicle, random.choice(zone_ids), age_days)

    seed_history(vehicles["Outback"], day_count=120, session_count=32)
    seed_history(vehicles["Ioniq"], day_count=365, session_count=130)
    ticket_zone_id = next((zone.id for zone in zones if "S Carroll St" in zone.name), None)
    seed_session(context, random, vehicles["Bolt"], ticket_zone_id, CONTESTED_TICKET_AGE_DAYS)


def seed_session(
    context: Context,
    random: Random,
    vehicle: Vehicle,
    zone_id: str | None,
    age_days: int,
) -> None:
    started_at = datetime.combine(
        context.get_city_date() - timedelta(days=age_days),
        time(random.randint(8, 15), random.randint(0, 59)),
        context.city.time_zone,
    )
    expires_at = started_at + timedelta(minutes=random.choice(PAID_MINUTE_CHOICES))
    body = MeterSessionCreate(
        id=uuid4(),
        vehicle_id=vehicle.id,
        zone_id=zone_id,
        started_at=started_at,
        expires_at=expires_at,
        ended_at=expires_at - timedelta(minutes=random.randint(1, 12)),
        reminder_lead_min=10,
    )
    create_meter_session(context, vehicle.user_id, body)
