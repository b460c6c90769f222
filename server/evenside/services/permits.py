from uuid import UUID

from evenside.context import Context
from evenside.models.vehicle import Permit
from evenside.schemas.base import PageQuery
from evenside.schemas.permits import PermitCreate, PermitUpdate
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
from evenside.services.vehicles import check_vehicle_ownership

MAX_PERMIT_COUNT = 200


def list_permits(context: Context, user_id: UUID, query: PageQuery) -> Page[Permit]:
    with context.begin() as session:
        return list_owned_records(session, Permit, user_id, query)


def create_permit(context: Context, user_id: UUID, body: PermitCreate) -> Permit:
    permit = Permit(user_id=user_id, created_at=context.get_time(), **dict(body))
    with context.begin() as session:
        lock_user(session, user_id)
        if stored_permit := find_owned_record(session, Permit, user_id, body.id):
            return stored_permit
        check_vehicle_ownership(session, user_id, body.vehicle_id)
        return insert_owned_record(session, permit, MAX_PERMIT_COUNT)


def update_permit(context: Context, user_id: UUID, permit_id: UUID, body: PermitUpdate) -> Permit:
    with context.begin() as session:
        lock_user(session, user_id)
        check_vehicle_ownership(session, user_id, body.vehicle_id)
        permit = get_owned_record(session, Permit, user_id, permit_id)
        assign_fields(permit, body)
        return permit


def delete_permit(context: Context, user_id: UUID, permit_id: UUID) -> None:
    with context.begin() as session:
        delete_owned_record(session, Permit, user_id, permit_id)
