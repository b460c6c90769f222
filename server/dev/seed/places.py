from dev.seed.logins import Logins
from evenside.context import Context


def seed_places(context: Context, logins: Logins) -> None:
    pass
