"""Finds the block, the address and the schedule areas of a place.

The statements are built once, because building them took longer than running them.
"""

from collections.abc import Sequence
from dataclasses import dataclass

from geoalchemy2 import Geography
from sqlalchemy import Double, bindparam, cast, exists, func, select
from sqlalchemy.orm import Session

from evenside.geometry import METERS_PER_DEGREE
from evenside.models.address import Address, Parcel, Street
from evenside.models.place import Place
from evenside.models.zone import Zone
from evenside.rules.address_text import parse_address
from evenside.rules.schedule import Parity, get_parity
from evenside.schemas import places as schemas
from evenside.schemas.schedules import CITYWIDE_AREA, EXEMPT_AREA

NEARBY_ZONE_COUNT = 16
MAX_ZONE_DISTANCE_METERS = 150
# An address point is the center of its parcel, which can be far from the door.
MAX_LABEL_DISTANCE_METERS = 150
MAX_PIN_DISTANCE_METERS = 40

LAT, LNG = bindparam("lat", type_=Double), bindparam("lng", type_=Double)
POINT = func.ST_Point(LNG, LAT, 4326)
# The index works in degrees, so the box allows for the shorter degrees of longitude.
SEARCH_BOX = func.ST_Expand(POINT, 2 * MAX_ZONE_DISTANCE_METERS / METERS_PER_DEGREE)
CURB_DISTANCE = func.ST_Distance(cast(Zone.geometry, Geography), cast(POINT, Geography), False)
NEARBY_CURBS_QUERY = (
    select(Zone.id, Zone.name, Zone.side, Zone.opposite_zone_id, Zone.is_alt_side_exempt)
    .where(Zone.kind == "curb", Zone.retired_at.is_(None), Zone.geometry.intersects(SEARCH_BOX))
    .where(CURB_DISTANCE <= MAX_ZONE_DISTANCE_METERS)
    .order_by(CURB_DISTANCE, Zone.id)
    .limit(NEARBY_ZONE_COUNT)
)

# In meters, in an equirectangular projection.
ADDRESS_DISTANCE = METERS_PER_DEGREE * func.sqrt(
    func.pow(Address.lat - LAT, 2) + func.pow((Address.lng - LNG) * func.cosd(LAT), 2)
)
PARCEL_HAS_ADDRESS = (Parcel.street_key == Address.street_key) & (
    Parcel.house_number == Address.house_number
)
# A parcel lists one address, so a duplex's second number matches through the parcel id.
COLLECTION_AREA = func.coalesce(
    select(Parcel.collection_area)
    .where(PARCEL_HAS_ADDRESS)
    .order_by(Parcel.id)
    .limit(1)
    .scalar_subquery(),
    select(Parcel.collection_area).where(Parcel.id == Address.parcel_id).scalar_subquery(),
)
STREET_ADDRESSES_QUERY = (
    select(Address.street_key, Street.label, Address.house_number, COLLECTION_AREA)
    .join(Street, Street.key == Address.street_key)
    .where(Address.street_key == bindparam("street_key"))
)
LABELED_ADDRESS_QUERY = STREET_ADDRESSES_QUERY.where(
    Address.house_number == bindparam("house_number"), ADDRESS_DISTANCE <= MAX_LABEL_DISTANCE_METERS
)
NEAREST_ADDRESS_QUERY = (
    STREET_ADDRESSES_QUERY.where(ADDRESS_DISTANCE <= MAX_PIN_DISTANCE_METERS)
    .where((Address.house_number % 2).in_(bindparam("remainders")))
    .order_by(ADDRESS_DISTANCE)
    .limit(1)
)
HAS_PARCELS_QUERY = select(exists(Parcel))


@dataclass(frozen=True)
class Curb:
    id: str
    name: str
    side: Parity | None
    opposite_zone_id: str | None
    is_alt_side_exempt: bool

    @property
    def street_key(self) -> str:
        return parse_address(self.name).street.key


@dataclass(frozen=True)
class ResolvedAddress:
    street_key: str
    street_label: str
    house_number: int
    collection_area: str | None


def resolve_place(session: Session, place: Place) -> schemas.Place:
    curbs = [Curb(*row) for row in session.execute(NEARBY_CURBS_QUERY, get_position(place))]
    address = find_labeled_address(session, place)
    curb = select_curb(curbs, address)
    if address is None and curb is not None:
        address = find_nearest_address(session, place, curb)
    zone_ids = list(filter(None, [curb.id, curb.opposite_zone_id])) if curb else []
    # Without a nearby curb the rule is assumed to apply, which is the safe error.
    is_exempt = curb is not None and curb.is_alt_side_exempt
    collection_area = address.collection_area if address else None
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
            street_name=address.street_label if address else None,
            side=get_parity(address.house_number) if address else curb.side if curb else None,
            is_alt_side_exempt=is_exempt,
            collection_status=get_collection_status(session, collection_area),
            codes=list(filter(None, area_codes)),
        ),
    )


def get_position(place: Place) -> dict[str, float]:
    return {"lat": place.lat, "lng": place.lng}


def select_curb(curbs: Sequence[Curb], address: ResolvedAddress | None) -> Curb | None:
    """Prefer the address's own street and side: a corner lot can be nearer to the cross street."""
    if address is None:
        return curbs[0] if curbs else None
    side = get_parity(address.house_number)
    return min(
        curbs,
        key=lambda curb: (curb.street_key != address.street_key, curb.side != side),
        default=None,
    )


def find_labeled_address(session: Session, place: Place) -> ResolvedAddress | None:
    parsed = parse_address(place.label)
    parameters = {"street_key": parsed.street.key, "house_number": parsed.house_number}
    row = session.execute(LABELED_ADDRESS_QUERY, {**parameters, **get_position(place)}).first()
    return ResolvedAddress(*row) if row else None


def find_nearest_address(session: Session, place: Place, curb: Curb) -> ResolvedAddress | None:
    remainders = {"even": [0], "odd": [1], None: [0, 1]}[curb.side]
    parameters = {"street_key": curb.street_key, "remainders": remainders}
    row = session.execute(NEAREST_ADDRESS_QUERY, {**parameters, **get_position(place)}).first()
    return ResolvedAddress(*row) if row else None


def get_collection_status(
    session: Session, collection_area: str | None
) -> schemas.CollectionStatus:
    if collection_area is not None:
        return "listed"
    return "not_listed" if session.scalar(HAS_PARCELS_QUERY) else "not_loaded"
