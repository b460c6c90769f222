"""What a row of the sweeping layer means."""

from functools import lru_cache

from evenside.rules.rule import Rule
from evenside.rules.schedule import ALWAYS, MINUTES_PER_DAY, Schedule, Season
from evenside.rules.signs.clauses import find_clauses


@lru_cache(maxsize=1024)
def parse_sweeping_sign(text: str, column_text: str, column_season: Season | None) -> Rule:
    """Prefer `text` to the columns, which hold more typing errors."""
    schedule = find_sweeping_schedule(text) or find_sweeping_schedule(column_text)
    if schedule is None:
        description = f"Street sweeping: {text or 'hours not listed'}"
        return Rule(kind="unparsed", description=description)
    schedule = schedule.model_copy(update={"season": schedule.season or column_season})
    return Rule(kind="sweeping", description="Street sweeping", schedule=schedule)


def find_sweeping_schedule(text: str) -> Schedule | None:
    clauses = find_clauses(text)
    if len(clauses) != 1 or clauses[0].kind != "no_parking" or clauses[0].schedule == ALWAYS:
        return None
    schedule = clauses[0].schedule
    # Sweeping is by day. "8PM-12PM" has PM typed for AM, and as written it misses the real hours.
    is_overnight = any(period.end_minute > MINUTES_PER_DAY for period in schedule.periods)
    return None if is_overnight else schedule
