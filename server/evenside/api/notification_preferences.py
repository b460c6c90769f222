from apiflask import APIBlueprint

from evenside.api.authentication import get_current_profile, token_auth
from evenside.context import get_context
from evenside.models.notification_preference import NotificationPreference
from evenside.schemas.notification_preferences import (
    NotificationPreferenceList,
    NotificationPreferenceResponse,
    NotificationPreferenceUpdate,
)
from evenside.services import notification_preferences

blueprint = APIBlueprint("notification_preferences", __name__)


@blueprint.get("/notification-preferences")
@blueprint.auth_required(token_auth)
@blueprint.output(NotificationPreferenceList)
def list_notification_preferences() -> dict[str, object]:
    return {
        "items": notification_preferences.list_preferences(get_context(), get_current_profile().id),
        "next_cursor": None,
    }


@blueprint.put("/notification-preferences/<category>")
@blueprint.auth_required(token_auth)
@blueprint.input(NotificationPreferenceUpdate, arg_name="body")
@blueprint.output(NotificationPreferenceResponse)
def save_notification_preference(
    category: str, body: NotificationPreferenceUpdate
) -> NotificationPreference:
    return notification_preferences.save_preference(
        get_context(), get_current_profile().id, category, body
    )
