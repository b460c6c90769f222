from datetime import datetime

from pydantic import Field

from evenside.rules.rule import RuleKind
from evenside.rules.schedule import Parity
from evenside.schemas.base import Money, ResponseModel


class RuleWindow(ResponseModel):
    starts_at: datetime
    ends_at: datetime


class RuleResponse(ResponseModel):
    id: str
    kind: RuleKind
    description: str = Field(description="For an unparsed rule, the sign's text as written.")
    schedule_text: str
    windows: list[RuleWindow] = Field(description="Half-open, sorted and merged.")
    time_limit_min: int | None
    rate_per_hour: Money | None
    permit_area: str | None
    is_tow_away: bool
    is_partial: bool
    closed_side: Parity | None
    is_snow_emergency: bool = Field(description="Applies only in a declared snow emergency.")


class RuleList(ResponseModel):
    items: list[RuleResponse]
    valid_until: datetime = Field(description="A window that reaches this instant may continue.")
