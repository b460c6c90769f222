"""A parking rule, independent of the zones that it applies to."""

import hashlib
from decimal import Decimal
from functools import lru_cache
from typing import Literal

from pydantic import BaseModel

from evenside.rules.schedule import ALWAYS, Parity, Schedule

RuleKind = Literal[
    "meter", "time_limit", "permit_only", "no_parking", "sweeping", "alt_side", "unparsed"
]


class Rule(BaseModel, frozen=True):
    kind: RuleKind
    description: str
    schedule: Schedule = ALWAYS
    time_limit_min: int | None = None
    rate_per_hour: Decimal | None = None
    # The area whose residential permit lifts this rule.
    permit_area: str | None = None
    is_tow_away: bool = False
    is_partial: bool = False
    closed_side: Parity | None = None
    # The rule applies only during a declared snow emergency.
    is_snow_emergency: bool = False


@lru_cache(maxsize=4096)
def get_rule_id(rule: Rule) -> str:
    """Derive the id from the content, so that a cached tile never names a rule that changed."""
    return hashlib.blake2b(rule.model_dump_json().encode(), digest_size=6).hexdigest()
