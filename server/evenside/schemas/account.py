from datetime import datetime
from uuid import UUID

from pydantic import Field

from evenside.schemas.base import MAX_PAGE_SIZE, RequestModel, ResponseModel
from evenside.schemas.profile import ProfileResponse


class ExportQuery(RequestModel):
    cursor: UUID | None = None
    limit: int | None = Field(
        default=None, ge=1, le=MAX_PAGE_SIZE, description="Without it, one page has every record."
    )


class AccountExport(ResponseModel):
    format_version: int
    exported_at: datetime
    profile: ProfileResponse
    records: dict[str, list[dict[str, object]]] = Field(description="The rows of each kind.")
    next_cursor: UUID | None
