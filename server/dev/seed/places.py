from uuid import uuid4

from dev.seed.logins import Logins
from evenside.context import Context
from evenside.models.profile import Profile
from evenside.schemas.places import PlaceCreate, PlaceKind
from evenside.services.address_search import search_addresses
from evenside.services.places import create_place


def seed_places(context: Context, logins: Logins) -> None:
    # In the sample district, alternate-side parking applies at both homes and not downtown.
    seed_place(context, logins.driver, "home", "821 E Dayton St")
    seed_place(context, logins.driver, "work", "222 W Washington Ave")
    seed_place(context, logins.premium, "home", "1014 E Johnson St")
    seed_place(context, logins.premium, "work", "316 W Main St")


def seed_place(context: Context, profile: Profile, kind: PlaceKind, address: str) -> None:
    """Do nothing if the loaded feeds lack the street."""
    if candidates := search_addresses(context, address):
        match = candidates[0]
        body = PlaceCreate(id=uuid4(), kind=kind, label=match.label, lat=match.lat, lng=match.lng)
        create_place(context, profile.id, body)
