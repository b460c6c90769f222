from uuid import UUID

from apiflask import APIBlueprint

from evenside.api.authentication import get_current_profile, token_auth
from evenside.context import get_context
from evenside.models.vehicle import Permit
from evenside.schemas.base import PageQuery
from evenside.schemas.permits import PermitCreate, PermitPage, PermitResponse, PermitUpdate
from evenside.services import permits
from evenside.services.pagination import Page

blueprint = APIBlueprint("permits", __name__)


@blueprint.get("/permits")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(PermitPage)
def list_permits(query: PageQuery) -> Page[Permit]:
    return permits.list_permits(get_context(), get_current_profile().id, query)


@blueprint.post("/permits")
@blueprint.auth_required(token_auth)
@blueprint.input(PermitCreate, arg_name="body")
@blueprint.output(PermitResponse, status_code=201)
def create_permit(body: PermitCreate) -> Permit:
    return permits.create_permit(get_context(), get_current_profile().id, body)


@blueprint.put("/permits/<uuid:permit_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(PermitUpdate, arg_name="body")
@blueprint.output(PermitResponse)
def update_permit(permit_id: UUID, body: PermitUpdate) -> Permit:
    return permits.update_permit(get_context(), get_current_profile().id, permit_id, body)


@blueprint.delete("/permits/<uuid:permit_id>")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def delete_permit(permit_id: UUID) -> None:
    permits.delete_permit(get_context(), get_current_profile().id, permit_id)
