from dev.seed.logins import Logins
from evenside.context import Context


def seed_tickets(context: Context, logins: Logins) -> None:
    pass
