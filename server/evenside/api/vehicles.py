from uuid import UUID

from apiflask import APIBlueprint

from evenside.api.authentication import get_current_profile, token_auth
from evenside.context import get_context
from evenside.models.vehicle import Vehicle
from evenside.schemas.base import PageQuery
from evenside.schemas.vehicles import VehicleCreate, VehiclePage, VehicleResponse, VehicleUpdate
from evenside.services import vehicles
from evenside.services.pagination import Page

blueprint = APIBlueprint("vehicles", __name__)


@blueprint.get("/vehicles")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(VehiclePage)
def list_vehicles(query: PageQuery) -> Page[Vehicle]:
    return vehicles.list_vehicles(get_context(), get_current_profile().id, query)


@blueprint.post("/vehicles")
@blueprint.auth_required(token_auth)
@blueprint.input(VehicleCreate, arg_name="body")
@blueprint.output(VehicleResponse, status_code=201)
def create_vehicle(body: VehicleCreate) -> Vehicle:
    return vehicles.create_vehicle(get_context(), get_current_profile().id, body)


@blueprint.put("/vehicles/<uuid:vehicle_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(VehicleUpdate, arg_name="body")
@blueprint.output(VehicleResponse)
def update_vehicle(vehicle_id: UUID, body: VehicleUpdate) -> Vehicle:
    return vehicles.update_vehicle(get_context(), get_current_profile().id, vehicle_id, body)


@blueprint.delete("/vehicles/<uuid:vehicle_id>")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def delete_vehicle(vehicle_id: UUID) -> None:
    vehicles.delete_vehicle(get_context(), get_current_profile().id, vehicle_id)
