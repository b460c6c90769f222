from collections.abc import Collection
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from evenside.context import Context
from evenside.models.parking import RULE_FORMAT_VERSION, ParkingRule
from evenside.rules.rule import Rule
from evenside.rules.schedule_text import format_schedule
from evenside.rules.windows import expand_rule_windows
from evenside.schemas.rules import RuleList, RuleResponse
from evenside.services.snow_emergencies import list_snow_emergencies

# Today and the next 14 days.
WINDOW_DAY_COUNT = 15


def load_rules(session: Session, rule_ids: Collection[str] | None = None) -> dict[str, Rule]:
    """Return the rules with `rule_ids`, or all of them, by id."""
    statement = select(ParkingRule).where(ParkingRule.format_version == RULE_FORMAT_VERSION)
    if rule_ids is not None:
        statement = statement.where(ParkingRule.id.in_(rule_ids))
    rows = session.scalars(statement.order_by(ParkingRule.id))
    return {row.id: Rule.model_validate(row.definition) for row in rows}


def list_rules(context: Context, today: date) -> RuleList:
    with context.begin() as session:
        rules = load_rules(session)
        snow_emergencies = list_snow_emergencies(session)
    # An overnight window that is in progress started yesterday.
    yesterday = today - timedelta(days=1)
    end_date = today + timedelta(days=WINDOW_DAY_COUNT)
    items = [
        RuleResponse(
            **rule.model_dump(exclude={"schedule"}),
            id=rule_id,
            schedule_text=format_schedule(rule.schedule),
            windows=expand_rule_windows(
                rule, yesterday, WINDOW_DAY_COUNT + 1, context.city, snow_emergencies
            ),
        )
        for rule_id, rule in rules.items()
    ]
    return RuleList(items=items, valid_until=context.city.convert_to_utc(end_date))
