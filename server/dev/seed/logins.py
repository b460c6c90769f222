from dataclasses import dataclass
from datetime import timedelta

from evenside.context import Context
from evenside.models.profile import Profile

DRIVER_EMAIL = "driver@example.test"


@dataclass(frozen=True)
class Logins:
    driver: Profile
    premium: Profile
    moderator: Profile


def create_logins(context: Context) -> Logins:
    now = context.get_time()
    created_at = now - timedelta(days=400)
    logins = Logins(
        driver=Profile(auth_subject=DRIVER_EMAIL, created_at=created_at),
        premium=Profile(
            auth_subject="premium@example.test",
            premium_until=now + timedelta(days=365),
            created_at=created_at,
        ),
        moderator=Profile(
            auth_subject="moderator@example.test", role="moderator", created_at=created_at
        ),
    )
    with context.begin() as session:
        session.add_all([logins.driver, logins.premium, logins.moderator])
    return logins
