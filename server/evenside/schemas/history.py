from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from evenside.schemas.base import MAX_PAGE_SIZE, MoneyTotal, PageQuery, ResponseModel


class HistoryQuery(PageQuery):
    limit: int = Field(default=30, ge=1, le=MAX_PAGE_SIZE)


class HistoryMonth(ResponseModel):
    month: date = Field(description="The first day of a month in the city's time zone.")
    session_count: int
    parked_minutes: int
    meter_spend: MoneyTotal
    ticket_count: int = Field(description="The tickets paid in this month.")
    ticket_spend: MoneyTotal


class HistorySession(ResponseModel):
    id: UUID
    zone_id: str | None
    zone_name: str | None
    vehicle_name: str | None
    started_at: datetime
    parked_minutes: int
    cost: MoneyTotal | None = Field(description="Paid time at the posted rate; null if unknown.")
    is_running: bool


class HistoryResponse(ResponseModel):
    start_date: date | None = Field(description="The first date included; null for premium.")
    has_older_records: bool = Field(description="Whether startDate excludes any record.")
    months: list[HistoryMonth] = Field(description="Consecutive, ending with the current month.")
    items: list[HistorySession] = Field(description="Newest first.")
    next_cursor: UUID | None
