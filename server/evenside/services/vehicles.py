from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from evenside.context import Context
from evenside.errors import NotFoundError
from evenside.models.vehicle import Vehicle
from evenside.schemas.base import PageQuery
from evenside.schemas.vehicles import VehicleCreate, VehicleUpdate
from evenside.services.owned_records import (
    assign_fields,
    delete_owned_record,
    find_owned_record,
    get_owned_record,
    insert_owned_record,
    list_owned_records,
    lock_user,
)
from evenside.services.pagination import Page

MAX_VEHICLE_COUNT = 50
OWNER_QUERY = select(Vehicle.user_id).where(Vehicle.id == bindparam("id"))


def list_vehicles(context: Context, user_id: UUID, query: PageQuery) -> Page[Vehicle]:
    with context.begin() as session:
        return list_owned_records(session, Vehicle, user_id, query)


def create_vehicle(context: Context, user_id: UUID, body: VehicleCreate) -> Vehicle:
    vehicle = Vehicle(user_id=user_id, created_at=context.get_time(), **dict(body))
    with context.begin() as session:
        lock_user(session, user_id)
        if stored_vehicle := find_owned_record(session, Vehicle, user_id, body.id):
            return stored_vehicle
        return insert_owned_record(session, vehicle, MAX_VEHICLE_COUNT)


def update_vehicle(
    context: Context, user_id: UUID, vehicle_id: UUID, body: VehicleUpdate
) -> Vehicle:
    with context.begin() as session:
        lock_user(session, user_id)
        vehicle = get_owned_record(session, Vehicle, user_id, vehicle_id)
        assign_fields(vehicle, body)
        return vehicle


def delete_vehicle(context: Context, user_id: UUID, vehicle_id: UUID) -> None:
    with context.begin() as session:
        delete_owned_record(session, Vehicle, user_id, vehicle_id)


def check_vehicle_ownership(session: Session, user_id: UUID, vehicle_id: UUID | None) -> None:
    """Raise NotFoundError unless `vehicle_id` is None or one of the user's vehicles."""
    if vehicle_id is not None and session.scalar(OWNER_QUERY, {"id": vehicle_id}) != user_id:
        message = "That vehicle no longer exists."
        raise NotFoundError(message, code="vehicle_not_found", fields={"vehicleId": message})
