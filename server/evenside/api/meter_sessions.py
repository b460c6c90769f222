from uuid import UUID

from apiflask import APIBlueprint

from evenside.api.authentication import get_current_profile, token_auth
from evenside.context import get_context
from evenside.schemas.base import PageQuery
from evenside.schemas.meter_sessions import (
    MeterSessionCreate,
    MeterSessionPage,
    MeterSessionResponse,
    MeterSessionUpdate,
)
from evenside.services import meter_sessions

blueprint = APIBlueprint("meter_sessions", __name__)


@blueprint.get("/meter-sessions")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(MeterSessionPage)
def list_meter_sessions(query: PageQuery) -> MeterSessionPage:
    return meter_sessions.list_meter_sessions(get_context(), get_current_profile().id, query)


@blueprint.post("/meter-sessions")
@blueprint.auth_required(token_auth)
@blueprint.input(MeterSessionCreate, arg_name="body")
@blueprint.output(MeterSessionResponse, status_code=201)
def create_meter_session(body: MeterSessionCreate) -> MeterSessionResponse:
    return meter_sessions.create_meter_session(get_context(), get_current_profile().id, body)


@blueprint.put("/meter-sessions/<uuid:meter_session_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(MeterSessionUpdate, arg_name="body")
@blueprint.output(MeterSessionResponse)
def update_meter_session(meter_session_id: UUID, body: MeterSessionUpdate) -> MeterSessionResponse:
    return meter_sessions.update_meter_session(
        get_context(), get_current_profile().id, meter_session_id, body
    )


@blueprint.delete("/meter-sessions/<uuid:meter_session_id>")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def delete_meter_session(meter_session_id: UUID) -> None:
    meter_sessions.delete_meter_session(get_context(), get_current_profile().id, meter_session_id)
