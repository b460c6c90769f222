from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from dev.seed.logins import Logins
from dev.seed.ticket_image import draw_ticket_image
from evenside.context import Context
from evenside.models.ticket import TicketStatus
from evenside.models.vehicle import Vehicle
from evenside.schemas.permits import PermitCreate
from evenside.schemas.tickets import TicketCreate
from evenside.schemas.vehicles import VehicleCreate
from evenside.services.permits import create_permit
from evenside.services.ticket_photos import create_photo
from evenside.services.tickets import create_ticket
from evenside.services.vehicles import create_vehicle


@dataclass(frozen=True)
class SampleTicket:
    age_days: int
    location: str
    amount: int
    status: TicketStatus = "paid"
    notes: str = ""
    has_photo: bool = False


OUTBACK_TICKETS = [
    SampleTicket(11, "2500 Coolidge St", 20, "unpaid", "Wrong side overnight.", has_photo=True),
    SampleTicket(5, "600 E Mifflin St", 35, "unpaid"),
    SampleTicket(13, "400 W Main St", 60),
]
BOLT_TICKETS = [
    SampleTicket(3, "100 S Carroll St", 25, "contested", "The meter was paid.", has_photo=True),
]
PREMIUM_TICKETS = [
    SampleTicket(9, "200 N Henry St", 25, has_photo=True),
    SampleTicket(41, "1100 Jenifer St", 20),
    SampleTicket(76, "300 W Mifflin St", 40),
    SampleTicket(118, "100 E Doty St", 25),
    SampleTicket(150, "500 W Dayton St", 30, "dismissed", "The sign was missing."),
    SampleTicket(187, "800 E Johnson St", 35),
    SampleTicket(243, "100 N Pinckney St", 25),
    SampleTicket(301, "900 Spaight St", 60),
    SampleTicket(352, "400 W Wilson St", 20),
]


def seed_tickets(context: Context, logins: Logins) -> None:
    outback = seed_vehicle(context, logins.driver.id, "Outback", "AKR-4821", is_ev=False)
    bolt = seed_vehicle(context, logins.driver.id, "Bolt", "EVJ-2207", is_ev=True)
    ioniq = seed_vehicle(context, logins.premium.id, "Ioniq", "ATW-9134", is_ev=True)
    seed_permit(context, outback, remaining_days=6)
    seed_permit(context, ioniq, remaining_days=232)
    for vehicle, samples in (
        (outback, OUTBACK_TICKETS),
        (bolt, BOLT_TICKETS),
        (ioniq, PREMIUM_TICKETS),
    ):
        for sample in samples:
            seed_ticket(context, vehicle, sample)


def seed_vehicle(
    context: Context, user_id: UUID, nickname: str, plate: str, *, is_ev: bool
) -> Vehicle:
    body = VehicleCreate(
        id=uuid4(), nickname=nickname, plate=plate, plate_state=context.city.state, is_ev=is_ev
    )
    return create_vehicle(context, user_id, body)


def seed_permit(context: Context, vehicle: Vehicle, remaining_days: int) -> None:
    body = PermitCreate(
        id=uuid4(),
        vehicle_id=vehicle.id,
        type="Residential",
        zone_code="3",
        expires_on=context.get_city_date() + timedelta(days=remaining_days),
    )
    create_permit(context, vehicle.user_id, body)


def seed_ticket(context: Context, vehicle: Vehicle, sample: SampleTicket) -> None:
    issued_on = context.get_city_date() - timedelta(days=sample.age_days)
    body = TicketCreate(
        id=uuid4(),
        vehicle_id=vehicle.id,
        number=str(48_213_907 - sample.age_days * 317),
        issued_on=issued_on,
        location=sample.location,
        amount=Decimal(sample.amount),
        due_on=issued_on + timedelta(days=14),
        status=sample.status,
        paid_on=issued_on + timedelta(days=6),
        notes=sample.notes,
    )
    ticket = create_ticket(context, vehicle.user_id, body)
    if sample.has_photo:
        create_photo(context, vehicle.user_id, ticket.id, uuid4(), draw_ticket_image(ticket))
