"""Finds the block, the address and the schedule areas of a place."""

import math
from collections.abc import Sequence

from geoalchemy2 import Geography
from sqlalchemy import ColumnElement, cast, func, select
from sqlalchemy.orm import Session

from evenside.geometry import METERS_PER_DEGREE
from evenside.models.address import Address, Parcel, Street
from evenside.models.place import Place
from evenside.models.zone import Zone
from evenside.rules.address_text import parse_address
from evenside.rules.schedule import get_parity
from evenside.schemas import places as schemas
from evenside.schemas.schedules import CITYWIDE_AREA, EXEMPT_AREA

NEARBY_ZONE_COUNT = 16
MAX_ZONE_DISTANCE_METERS = 150
# An address point is the center of its parcel, which can be far from the door.
MAX_LABEL_DISTANCE_METERS = 150
MAX_PIN_DISTANCE_METERS = 40


def resolve_place(session: Session, place: Place) -> schemas.Place:
    curbs = list_nearby_curbs(session, place)
    address = find_labeled_address(session, place)
    curb = select_curb(curbs, address)
    if address is None and curb is not None:
        address = find_nearest_address(session, place, curb)
    zone_ids = list(filter(None, [curb.id, curb.opposite_zone_id])) if curb else []
    # Without a nearby curb the rule is assumed to apply, which is the safe error.
    is_exempt = curb is not None and curb.is_alt_side_exempt
    collection_area = find_collection_area(session, address) if address else None
    area_codes = [EXEMPT_AREA if is_exempt else CITYWIDE_AREA, collection_area, *zone_ids]
    return schemas.Place(
        id=place.id,
        kind=place.kind,
        label=place.label,
        lat=place.lat,
        lng=place.lng,
        created_at=place.created_at,
        zone_ids=zone_ids,
        areas=schemas.PlaceAreas(
            house_number=address.house_number if address else None,
            street_name=session.get_one(Street, address.street_key).label if address else None,
            side=get_parity(address.house_number) if address else curb.side if curb else None,
            is_alt_side_exempt=is_exempt,
            collection_status=get_collection_status(session, collection_area),
            codes=list(filter(None, area_codes)),
        ),
    )


def list_nearby_curbs(session: Session, place: Place) -> Sequence[Zone]:
    point = func.ST_Point(place.lng, place.lat, 4326)
    # The index works in degrees, so the box allows for the shorter degrees of longitude.
    search_box = func.ST_Expand(point, 2 * MAX_ZONE_DISTANCE_METERS / METERS_PER_DEGREE)
    distance = func.ST_Distance(cast(Zone.geometry, Geography), cast(point, Geography), False)
    return session.scalars(
        select(Zone)
        .where(Zone.kind == "curb", Zone.retired_at.is_(None), Zone.geometry.intersects(search_box))
        .where(distance <= MAX_ZONE_DISTANCE_METERS)
        .order_by(distance, Zone.id)
        .limit(NEARBY_ZONE_COUNT)
    ).all()


def select_curb(curbs: Sequence[Zone], address: Address | None) -> Zone | None:
    """Prefer the address's own street and side: a corner lot can be nearer to the cross street."""
    if address is None:
        return curbs[0] if curbs else None
    side = get_parity(address.house_number)
    return min(
        curbs,
        key=lambda curb: (get_street_key(curb) != address.street_key, curb.side != side),
        default=None,
    )


def get_street_key(curb: Zone) -> str:
    return parse_address(curb.name).street.key


def find_labeled_address(session: Session, place: Place) -> Address | None:
    parsed = parse_address(place.label)
    return session.scalar(
        select(Address).where(
            Address.street_key == parsed.street.key,
            Address.house_number == parsed.house_number,
            build_distance_expression(place) <= MAX_LABEL_DISTANCE_METERS,
        )
    )


def find_nearest_address(session: Session, place: Place, curb: Zone) -> Address | None:
    distance = build_distance_expression(place)
    statement = select(Address).where(
        Address.street_key == get_street_key(curb), distance <= MAX_PIN_DISTANCE_METERS
    )
    if curb.side is not None:
        statement = statement.where(Address.house_number % 2 == int(curb.side == "odd"))
    return session.scalar(statement.order_by(distance).limit(1))


def build_distance_expression(place: Place) -> ColumnElement[float]:
    """The distance in meters from an address to `place`, in an equirectangular projection."""
    north = Address.lat - place.lat
    east = (Address.lng - place.lng) * math.cos(math.radians(place.lat))
    return func.sqrt(north * north + east * east) * METERS_PER_DEGREE


def find_collection_area(session: Session, address: Address) -> str | None:
    """A parcel lists one address, so a duplex's second number matches through the parcel id."""
    has_address = (Parcel.street_key == address.street_key) & (
        Parcel.house_number == address.house_number
    )
    return session.scalar(
        select(Parcel.collection_area)
        .where(has_address | (Parcel.id == address.parcel_id))
        .order_by(has_address.desc(), Parcel.id)
        .limit(1)
    )


def get_collection_status(
    session: Session, collection_area: str | None
) -> schemas.CollectionStatus:
    if collection_area is not None:
        return "listed"
    return "not_listed" if session.scalar(select(Parcel.id).limit(1)) else "not_loaded"
