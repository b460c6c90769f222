"""What a row of the restrictions layer means for its stretch of curb."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from evenside.rules.rule import Rule
from evenside.rules.schedule import ALWAYS, Schedule, Season
from evenside.rules.signs.clauses import Clause, find_clauses


@dataclass(frozen=True)
class Sign:
    # These apply to the whole block face.
    rules: tuple[Rule, ...] = ()
    # These close only the stretch, at all times.
    closures: tuple[Clause, ...] = ()


@lru_cache(maxsize=4096)
def parse_sign(code: str, text: str, permit_area: str | None, football_season: Season) -> Sign:
    """Read the abbreviated `code` and the spelled-out `text`. Where they differ, both apply."""
    clauses = find_clauses(code, football_season)
    text_clauses = find_clauses(text, football_season)
    clauses += [clause for clause in text_clauses if not is_implied(clause, clauses)]
    closures = select_closures(clauses)
    rules = [build_rule(clause, permit_area) for clause in clauses if clause not in closures]
    # Text that does not parse can hold a rule that `code` omits, but none stricter than a closure.
    if not clauses or (text and not text_clauses and not closures):
        rules.append(Rule(kind="unparsed", description=text or code))
    return Sign(tuple(rules), tuple(closures))


def is_implied(clause: Clause, others: Sequence[Clause]) -> bool:
    """Return whether `others` are at least as strict as `clause` whenever it applies."""
    stricter_schedules = [other.schedule for other in others if is_as_strict(other, clause)]
    covered_mask = combine_week_masks(stricter_schedules, clause.schedule)
    return clause.schedule.get_week_mask() & ~covered_mask == 0


def is_as_strict(clause: Clause, other: Clause) -> bool:
    return clause.kind == "no_parking" or (
        clause.kind == other.kind
        and (clause.time_limit_min or 0) <= (other.time_limit_min or 0)
        and clause.accepts_permit <= other.accepts_permit
    )


def combine_week_masks(schedules: Sequence[Schedule], dates: Schedule) -> int:
    """Return the union of those `schedules` that hold on all the dates of `dates`."""
    mask = 0
    for schedule in schedules:
        if (
            schedule.season in (None, dates.season)
            and schedule.date_parity in (None, dates.date_parity)
            and schedule.weekday_ordinals in (None, dates.weekday_ordinals)
            and schedule.excludes_holidays <= dates.excludes_holidays
        ):
            mask |= schedule.get_week_mask()
    return mask


def select_closures(clauses: Sequence[Clause]) -> list[Clause]:
    """Return the bans that never lift, alone or together as in "LZ 6A-6P; NP 6P-6A"."""
    bans = [clause for clause in clauses if clause.kind == "no_parking"]
    if all_day_bans := [ban for ban in bans if ban.schedule == ALWAYS]:
        return all_day_bans
    covered_mask = combine_week_masks([ban.schedule for ban in bans], ALWAYS)
    return bans if covered_mask == ALWAYS.get_week_mask() else []


def build_rule(clause: Clause, permit_area: str | None) -> Rule:
    return Rule(
        kind=clause.kind,
        description=clause.label,
        schedule=clause.schedule,
        time_limit_min=clause.time_limit_min,
        permit_area=permit_area if clause.accepts_permit else None,
        is_tow_away=clause.is_tow_away,
    )
