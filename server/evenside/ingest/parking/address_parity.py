"""Which side of each street segment has the odd house numbers."""

from collections import defaultdict
from collections.abc import Mapping, Sequence

from evenside.geometry import Position
from evenside.ingest.parking.rows import StreetSegment
from evenside.rules.schedule import Parity, get_opposite_parity, get_parity

# A segment's id, and whether it is directed against the segment that it continues.
Neighbor = tuple[str, bool]
# The ids of consecutive segments whose numbers agree on the odd side.
Run = frozenset[str]


def resolve_left_parities(segments: Sequence[StreetSegment]) -> dict[str, Parity]:
    """Return the parity of each segment's left side, by id, where it is certain.

    About 1% of Madison's segments have their left and right ranges swapped, often several in a
    row, so a run of segments that a run at least as long contradicts is left out. A segment
    without usable numbers follows its neighbors.
    """
    neighbors = find_neighbors(segments)
    stated = {segment.id: parity for segment in segments if (parity := read_left_parity(segment))}
    runs = find_agreeing_runs(neighbors, stated)
    parities = {
        segment_id: stated[segment_id]
        for run in set(runs.values())
        if all(len(other) < len(run) for other in list_adjacent_runs(run, neighbors, runs))
        for segment_id in run
    }
    pending_ids = {segment.id for segment in segments} - stated.keys()
    while inferred := {
        segment_id: candidates.pop()
        for segment_id in pending_ids
        if len(candidates := list_neighbor_parities(neighbors[segment_id], parities)) == 1
    }:
        parities |= inferred
        pending_ids -= inferred.keys()
    return parities


def read_left_parity(segment: StreetSegment) -> Parity | None:
    candidates = {get_parity(number) for number in segment.left_range or ()}
    candidates |= {get_parity(number + 1) for number in segment.right_range or ()}
    return candidates.pop() if len(candidates) == 1 else None


def find_neighbors(segments: Sequence[StreetSegment]) -> defaultdict[str, list[Neighbor]]:
    """Link the segments of one street that meet end to end, except at a fork."""
    ends_by_node: defaultdict[tuple[str, Position], list[tuple[str, int]]] = defaultdict(list)
    for segment in segments:
        for index in (0, -1):
            ends_by_node[segment.name, segment.coordinates[index]].append((segment.id, index))
    neighbors: defaultdict[str, list[Neighbor]] = defaultdict(list)
    for ends in ends_by_node.values():
        if len(ends) == 2 and ends[0][0] != ends[1][0]:
            (first_id, first_index), (second_id, second_index) = ends
            neighbors[first_id].append((second_id, first_index == second_index))
            neighbors[second_id].append((first_id, first_index == second_index))
    return neighbors


def find_agreeing_runs(
    neighbors: Mapping[str, Sequence[Neighbor]], parities: Mapping[str, Parity]
) -> dict[str, Run]:
    """Return the run of each segment in `parities`, by id."""
    runs = {segment_id: frozenset([segment_id]) for segment_id in parities}
    for segment_id, parity in parities.items():
        for neighbor in neighbors[segment_id]:
            if list_neighbor_parities([neighbor], parities) == {parity}:
                run = runs[segment_id] | runs[neighbor[0]]
                runs.update(dict.fromkeys(run, run))
    return runs


def list_adjacent_runs(
    run: Run, neighbors: Mapping[str, Sequence[Neighbor]], runs: Mapping[str, Run]
) -> list[Run]:
    return [
        runs[neighbor_id]
        for segment_id in run
        for neighbor_id, _ in neighbors[segment_id]
        if neighbor_id in runs and neighbor_id not in run
    ]


def list_neighbor_parities(
    neighbors: Sequence[Neighbor], parities: Mapping[str, Parity]
) -> set[Parity]:
    return {
        get_opposite_parity(parities[segment_id]) if is_reversed else parities[segment_id]
        for segment_id, is_reversed in neighbors
        if segment_id in parities
    }
