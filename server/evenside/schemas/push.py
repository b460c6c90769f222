from uuid import UUID

from pydantic import Field

from evenside.models.push import Platform
from evenside.schemas.base import MAX_PAGE_SIZE, RequestModel, ResponseModel


class PushTokenCreate(RequestModel):
    # The token is also a path segment.
    token: str = Field(pattern=r"^[A-Za-z0-9_:\[\]-]+$", max_length=255)
    platform: Platform


class PushNotification(ResponseModel):
    """What a phone shows for one batch of deliveries."""

    delivery_ids: list[UUID]
    title: str
    body: str
    alert_id: UUID | None = Field(description="Null when the notification covers several alerts.")


class PushNotificationList(ResponseModel):
    items: list[PushNotification]


class PushAcknowledgement(RequestModel):
    delivery_ids: list[UUID] = Field(max_length=MAX_PAGE_SIZE)
