from datetime import datetime
from uuid import UUID

from pydantic import Field

from evenside.models.profile import Role, Theme
from evenside.schemas.base import RequestModel, ResponseModel


class ProfileResponse(ResponseModel):
    id: UUID
    email: str
    display_name: str | None
    role: Role
    theme: Theme
    is_premium: bool
    premium_until: datetime | None
    created_at: datetime


class ProfileUpdate(RequestModel):
    """An omitted field keeps its value."""

    display_name: str | None = Field(default=None, max_length=50)
    theme: Theme = "system"
