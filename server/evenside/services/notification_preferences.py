"""Which notifications a user gets, and at what time of day."""

from typing import get_args
from uuid import UUID

from sqlalchemy import select

from evenside.context import Context
from evenside.errors import NotFoundError
from evenside.models.notification_preference import NotificationCategory, NotificationPreference
from evenside.schemas.notification_preferences import NotificationPreferenceUpdate
from evenside.services.owned_records import lock_user

CATEGORIES = get_args(NotificationCategory)
DEFAULT_TIME = "19:00"


def list_preferences(context: Context, user_id: UUID) -> list[NotificationPreference]:
    statement = select(NotificationPreference).where(NotificationPreference.user_id == user_id)
    with context.begin() as session:
        stored = {preference.category: preference for preference in session.scalars(statement)}
    return [
        stored.get(category)
        or NotificationPreference(category=category, enabled=True, time=DEFAULT_TIME)
        for category in CATEGORIES
    ]


def save_preference(
    context: Context, user_id: UUID, category: str, fields: NotificationPreferenceUpdate
) -> NotificationPreference:
    if category not in CATEGORIES:
        raise NotFoundError("There is no such kind of notification.")
    with context.begin() as session:
        lock_user(session, user_id)
        return session.merge(
            NotificationPreference(user_id=user_id, category=category, **fields.model_dump())
        )
