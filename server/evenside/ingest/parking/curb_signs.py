"""Joins the rows of the sign and meter feeds to street sides."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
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
class PlacedSign:
    sign: Sign
    stretch: Stretch
    # The feed's name and the row's index in it.
    row_key: tuple[str, int]


class CurbSigns:
    def __init__(self, network: StreetNetwork, config: ParkingConfig) -> None:
        self._network = network
        self._config = config
        self.by_side: defaultdict[StreetSide, list[PlacedSign]] = defaultdict(list)
        self.row_counts: dict[str, int] = {}

    def add_restrictions(self, rows: Sequence[RestrictionRow]) -> None:
        self._add(
            feed_names.RESTRICTIONS,
            ((self._read_sign(r), self._locate_paths(r.paths)) for r in rows),
        )

    def add_sweeping(self, rows: Sequence[SweepingRow]) -> None:
        signs = (Sign((parse_sweeping_sign(r.text, r.column_text, r.season),)) for r in rows)
        stretches = (self._locate_paths(row.paths) for row in rows)
        self._add(feed_names.SWEEPING, zip(signs, stretches, strict=True))

    def add_meters(self, rows: Sequence[MeterRow]) -> None:
        signs = (Sign((build_meter_rule(row, self._config.meters),)) for row in rows)
        stretches = (self._locate_space(row.position) for row in rows)
        self._add(feed_names.METERS, zip(signs, stretches, strict=True))

    def add_accessible_spaces(self, rows: Sequence[AccessibleSpaceRow]) -> None:
        self._add(
            feed_names.ACCESSIBLE_SPACES,
            ((ACCESSIBLE_SPACE, self._locate_space(r.position)) for r in rows),
        )

    def _add(self, feed_name: str, located_signs: Iterable[tuple[Sign, list[Stretch]]]) -> None:
        for index, (sign, stretches) in enumerate(located_signs):
            self.row_counts[feed_name] = index + 1
            for stretch in stretches:
                self.by_side[stretch.side].append(PlacedSign(sign, stretch, (feed_name, index)))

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
