from dev.seed.logins import Logins
from evenside.context import Context


def seed_meter_sessions(context: Context, logins: Logins) -> None:
    pass
