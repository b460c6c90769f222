from pydantic import Field

from evenside.models.notification_preference import NotificationCategory
from evenside.schemas.base import RequestModel, ResponseModel


class NotificationPreferenceUpdate(RequestModel):
    enabled: bool
    time: str = Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")


class NotificationPreferenceResponse(ResponseModel):
    category: NotificationCategory
    enabled: bool
    time: str


class NotificationPreferenceList(ResponseModel):
    items: list[NotificationPreferenceResponse]
    # Every category fits on one page.
    next_cursor: None
