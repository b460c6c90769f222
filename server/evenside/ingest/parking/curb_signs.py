"""Joins the rows of the sign and meter feeds to street sides."""

from collections import defaultdict
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from functools import lru_cache

from shapely import MultiLineString

from evenside import feed_names
from evenside.geometry import Position
from evenside.ingest.parking.config import MeterLayer, ParkingConfig
from evenside.ingest.parking.rows import (
    AccessibleSpaceRow,
    MeterRow,
    RestrictionRow,
    SweepingRow,
)
from evenside.ingest.parking.street_network import StreetNetwork, StreetSide, Stretch
from evenside.rules.rule import Rule
from evenside.rules.schedule import ALWAYS, Schedule
from evenside.rules.signs.clauses import Clause
from evenside.rules.signs.restrictions import Sign, parse_sign
from evenside.rules.signs.schedules import parse_schedule
from evenside.rules.signs.sweeping import parse_sweeping_sign
from evenside.rules.signs.tokens import SignSyntaxError

SPACE_LENGTH_METERS = 7.0
# A row without text that is this short marks a corner or a driveway, not the block's own rule.
MAX_UNLABELED_CLOSURE_METERS = 25.0
UNLABELED_CLOSURE = Sign(closures=(Clause("no_parking", "Posted restriction", ALWAYS),))
UNLABELED_RULE = Sign(rules=(Rule(kind="unparsed", description="Restriction not listed"),))
ACCESSIBLE_SPACE = Sign(closures=(Clause("no_parking", "Accessible parking", ALWAYS),))


@dataclass(frozen=True, slots=True)
class LocatedSign:
    sign: Sign
    stretch: Stretch
    # The feed's name and the row's index in it.
    row_key: tuple[str, int]


class CurbSigns:
    def __init__(self, network: StreetNetwork, config: ParkingConfig) -> None:
        self._network = network
        self._config = config
        self.by_side: defaultdict[StreetSide, list[LocatedSign]] = defaultdict(list)
        self.row_counts: dict[str, int] = {}

    def add_restrictions(self, rows: Sequence[RestrictionRow]) -> None:
        for row in rows:
            self._add(feed_names.RESTRICTIONS, self._read_sign(row), self._locate_paths(row.paths))

    def add_sweeping(self, rows: Sequence[SweepingRow]) -> None:
        for row in rows:
            sign = Sign(rules=(parse_sweeping_sign(row.text, row.column_text, row.season),))
            self._add(feed_names.SWEEPING, sign, self._locate_paths(row.paths))

    def add_meters(self, rows: Sequence[MeterRow]) -> None:
        for row in rows:
            sign = Sign(rules=(build_meter_rule(row, self._config.meters),))
            self._add(feed_names.METERS, sign, self._locate_space(row.position))

    def add_accessible_spaces(self, rows: Sequence[AccessibleSpaceRow]) -> None:
        for row in rows:
            self._add(
                feed_names.ACCESSIBLE_SPACES, ACCESSIBLE_SPACE, self._locate_space(row.position)
            )

    def _add(self, feed_name: str, sign: Sign, stretches: Sequence[Stretch]) -> None:
        row_index = self.row_counts.get(feed_name, 0)
        self.row_counts[feed_name] = row_index + 1
        for stretch in stretches:
            self.by_side[stretch.side].append(LocatedSign(sign, stretch, (feed_name, row_index)))

    def _read_sign(self, row: RestrictionRow) -> Sign:
        code = row.code if row.code or row.text else row.type
        if code or row.text:
            return parse_sign(code, row.text, row.permit_area, self._config.football_season)
        length = self._network.projection.to_meters(MultiLineString(row.paths)).length
        return UNLABELED_CLOSURE if length <= MAX_UNLABELED_CLOSURE_METERS else UNLABELED_RULE

    def _locate_paths(self, paths: Sequence[Sequence[Position]]) -> list[Stretch]:
        return [stretch for path in paths for stretch in self._network.locate_path(path)]

    def _locate_space(self, position: Position) -> list[Stretch]:
        margin = SPACE_LENGTH_METERS / 2
        return [
            Stretch(point.side, point.start - margin, point.end + margin)
            for point in self._network.locate_point(position)
        ]


def build_meter_rule(row: MeterRow, layer: MeterLayer) -> Rule:
    return Rule(
        kind="meter",
        description="Meter",
        schedule=parse_meter_hours(row.hours, layer.default_hours),
        time_limit_min=row.time_limit_min or layer.default_time_limit_min,
        rate_per_hour=row.rate_per_hour,
    )


@lru_cache(maxsize=256)
def parse_meter_hours(hours: str, default_hours: str) -> Schedule:
    """Hours that are stated but do not parse could be any hours, so they count as all day."""
    schedule = ALWAYS
    with suppress(SignSyntaxError):
        schedule = parse_schedule(hours or default_hours)
    return schedule.model_copy(update={"excludes_holidays": True})
