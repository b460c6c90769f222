from datetime import datetime

from pydantic import Field

from evenside.schemas.base import ResponseModel
from evenside.schemas.profile import ProfileResponse


class AccountExport(ResponseModel):
    format_version: int
    exported_at: datetime
    profile: ProfileResponse
    records: dict[str, list[dict[str, object]]] = Field(description="The rows of each kind.")
