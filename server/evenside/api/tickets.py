from uuid import UUID

from apiflask import APIBlueprint

from evenside.api.authentication import get_current_profile, token_auth
from evenside.context import get_context
from evenside.models.ticket import Ticket
from evenside.schemas.base import PageQuery
from evenside.schemas.tickets import (
    TicketCreate,
    TicketPage,
    TicketResponse,
    TicketUpdate,
)
from evenside.services import tickets

blueprint = APIBlueprint("tickets", __name__)


@blueprint.get("/tickets")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(TicketPage)
def list_tickets(query: PageQuery) -> TicketPage:
    return tickets.list_tickets(get_context(), get_current_profile().id, query)


@blueprint.post("/tickets")
@blueprint.auth_required(token_auth)
@blueprint.input(TicketCreate, arg_name="body")
@blueprint.output(TicketResponse, status_code=201)
def create_ticket(body: TicketCreate) -> Ticket:
    return tickets.create_ticket(get_context(), get_current_profile().id, body)


@blueprint.put("/tickets/<uuid:ticket_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(TicketUpdate, arg_name="body")
@blueprint.output(TicketResponse)
def update_ticket(ticket_id: UUID, body: TicketUpdate) -> Ticket:
    return tickets.update_ticket(get_context(), get_current_profile().id, ticket_id, body)


@blueprint.delete("/tickets/<uuid:ticket_id>")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def delete_ticket(ticket_id: UUID) -> None:
    tickets.delete_ticket(get_context(), get_current_profile().id, ticket_id)
