from datetime import date
from uuid import UUID

from evenside.context import Context
from evenside.models.ticket import Ticket
from evenside.schemas.base import PageQuery
from evenside.schemas.tickets import TicketCreate, TicketPage, TicketUpdate
from evenside.services.owned_records import (
    assign_fields,
    delete_owned_record,
    find_owned_record,
    get_owned_record,
    insert_owned_record,
    list_owned_records,
    lock_user,
)
from evenside.services.photo_storage import remove_ticket_photos
from evenside.services.vehicles import check_vehicle_ownership

MAX_TICKET_COUNT = 1000


def list_tickets(context: Context, user_id: UUID, query: PageQuery) -> TicketPage:
    with context.begin() as session:
        return TicketPage.from_record(list_owned_records(session, Ticket, user_id, query))


def create_ticket(context: Context, user_id: UUID, body: TicketCreate) -> Ticket:
    ticket = Ticket(user_id=user_id, created_at=context.get_time(), photo_ids=[], **dict(body))
    ticket.paid_on = resolve_paid_on(context, body, stored_paid_on=None)
    with context.begin() as session:
        lock_user(session, user_id)
        # The vehicle of a replayed request can have been deleted since the first one.
        if stored_ticket := find_owned_record(session, Ticket, user_id, body.id):
            return stored_ticket
        check_vehicle_ownership(session, user_id, body.vehicle_id)
        return insert_owned_record(session, ticket, MAX_TICKET_COUNT)


def update_ticket(context: Context, user_id: UUID, ticket_id: UUID, body: TicketUpdate) -> Ticket:
    with context.begin() as session:
        lock_user(session, user_id)
        check_vehicle_ownership(session, user_id, body.vehicle_id)
        ticket = get_owned_record(session, Ticket, user_id, ticket_id)
        paid_on = resolve_paid_on(context, body, ticket.paid_on)
        assign_fields(ticket, body)
        ticket.paid_on = paid_on
        return ticket


def delete_ticket(context: Context, user_id: UUID, ticket_id: UUID) -> None:
    with context.begin() as session:
        delete_owned_record(session, Ticket, user_id, ticket_id)
        # A storage failure rolls the row back, so the retry finds the ticket and its files again.
        remove_ticket_photos(context, user_id, ticket_id)


def resolve_paid_on(
    context: Context, body: TicketUpdate, stored_paid_on: date | None
) -> date | None:
    """Only a paid ticket has a payment date, which defaults to today in the city."""
    if body.status != "paid":
        return None
    return body.paid_on or stored_paid_on or context.get_city_date()
