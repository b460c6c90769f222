"""Reduces the signs on a block face to its rules and notes."""

from collections import defaultdict
from collections.abc import Iterable, Sequence

from evenside.ingest.parking.block_faces import BlockFace
from evenside.ingest.parking.curb_signs import LocatedSign
from evenside.ingest.parking.street_network import Stretch
from evenside.rules.rule import Rule
from evenside.rules.signs.clauses import Clause

# Stretches that cover this share of a face count as the whole face.
FULL_COVERAGE = 0.8


def summarize_signs(face: BlockFace, signs: Sequence[LocatedSign]) -> tuple[list[Rule], list[str]]:
    """Return the face's rules and notes."""
    stretches_by_rule: defaultdict[Rule, list[Stretch]] = defaultdict(list)
    stretches_by_closure: defaultdict[Clause, list[Stretch]] = defaultdict(list)
    for located in signs:
        for rule in located.sign.rules:
            stretches_by_rule[rule].append(located.stretch)
        for closure in located.sign.closures:
            stretches_by_closure[closure].append(located.stretch)
    closed_stretches = [located.stretch for located in signs if located.sign.closures]

    # A rule is partial only if some curb that a driver can use lies outside it.
    rules = [
        rule
        if measure_coverage(face, stretches + closed_stretches) >= FULL_COVERAGE
        else rule.model_copy(update={"is_partial": True})
        for rule, stretches in stretches_by_rule.items()
    ]
    if measure_coverage(face, closed_stretches) < FULL_COVERAGE:
        return rules, sorted({format_note(closure) for closure in stretches_by_closure})
    longest = max(
        stretches_by_closure,
        key=lambda closure: measure_coverage(face, stretches_by_closure[closure]),
    )
    is_whole_face = measure_coverage(face, stretches_by_closure[longest]) >= FULL_COVERAGE
    closed_rule = Rule(
        kind="no_parking",
        description=longest.label if is_whole_face and not longest.is_located else "No parking",
        is_tow_away=any(closure.is_tow_away for closure in stretches_by_closure),
    )
    return [closed_rule, *rules], []


def measure_coverage(face: BlockFace, stretches: Iterable[Stretch]) -> float:
    """Return the share of the face's length that the union of `stretches` covers."""
    covered_length, position = 0.0, face.start
    for stretch in sorted(stretches, key=lambda stretch: stretch.start):
        end = min(stretch.end, face.end)
        covered_length += max(0, end - max(stretch.start, position))
        position = max(position, end)
    return covered_length / (face.end - face.start)


def format_note(closure: Clause) -> str:
    return closure.label if closure.is_located else f"{closure.label} on part of this block"
