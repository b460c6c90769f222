"""Locates sign lines and meter points on the sides of street centerlines."""

import math
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely import LineString, STRtree

from evenside.geometry import LocalProjection, Position
from evenside.ingest.parking.rows import StreetSegment

SAMPLE_SPACING_METERS = 2.0
# How far beyond the pavement's edge a feature can be drawn.
MAX_CURB_DISTANCE_METERS = 12.0
MAX_HALF_WIDTH_METERS = 20.0
# The cosine of the largest angle between a sign line and its street.
MIN_ALIGNMENT = math.cos(math.radians(35))
# A feature this close to the centerline could be on either side, so it counts for both.
AMBIGUOUS_OFFSET_METERS = 0.5
# Less than this on a further block is a line that was drawn past the corner.
MIN_STRETCH_METERS = 8.0


class StreetSide(NamedTuple):
    segment_index: int
    is_left: bool


@dataclass(frozen=True, slots=True)
class Stretch:
    """A range of meters from the start of a segment, on one of its sides."""

    side: StreetSide
    start: float
    end: float


class StreetNetwork:
    """All centerlines, in meters. Alleys and ramps are included, so their signs join no street."""

    def __init__(self, segments: Sequence[StreetSegment], projection: LocalProjection) -> None:
        self.segments = segments
        self.projection = projection
        points = projection.project_positions(
            [position for segment in segments for position in segment.coordinates]
        )
        segment_indexes = np.arange(len(segments)).repeat(
            [len(segment.coordinates) for segment in segments]
        )
        lines = shapely.linestrings(points, indices=segment_indexes)
        self.lines: list[LineString] = np.asarray(lines).tolist()
        vectors = np.diff(points, axis=0)
        lengths = np.hypot(*vectors.T)
        # An edge joins two distinct consecutive points of one segment.
        is_edge = (segment_indexes[1:] == segment_indexes[:-1]) & (lengths > 0)
        self._starts = points[:-1][is_edge]
        self._lengths = lengths[is_edge]
        self._directions = vectors[is_edge] / self._lengths[:, None]
        self._segment_indexes = segment_indexes[:-1][is_edge]
        totals = np.cumsum(self._lengths) - self._lengths
        first_edges = np.searchsorted(self._segment_indexes, self._segment_indexes)
        self._start_distances = totals - totals[first_edges]
        half_widths = np.array([segment.width_meters / 2 for segment in segments])
        self._max_distances = (
            np.minimum(half_widths, MAX_HALF_WIDTH_METERS) + MAX_CURB_DISTANCE_METERS
        )[self._segment_indexes]
        edge_points = np.stack([self._starts, points[1:][is_edge]], axis=1)
        self._edges = STRtree(np.asarray(shapely.linestrings(edge_points)))

    def find_segment_indexes(self, line: LineString) -> set[int]:
        """Return the segments that `line`, in meters, intersects."""
        return set(self._segment_indexes[self._edges.query(line, "intersects")].tolist())

    def locate_point(self, position: Position) -> list[Stretch]:
        distances_by_side = self._match_samples(self.projection.project_positions([position]), None)
        return [
            Stretch(side, distance, distance) for side, (distance,) in distances_by_side.items()
        ]

    def locate_path(self, path: Sequence[Position]) -> list[Stretch]:
        """Return the stretches that `path` runs along, which can be on several blocks."""
        vertices = self.projection.project_positions(path)
        vertex_distances = np.append(0, np.hypot(*np.diff(vertices, axis=0).T).cumsum())
        length = float(vertex_distances[-1])
        if length == 0:
            return self.locate_point(path[0])
        sample_count = math.ceil(length / SAMPLE_SPACING_METERS)
        steps = np.linspace(0, length, sample_count + 1)
        points = np.column_stack([np.interp(steps, vertex_distances, axis) for axis in vertices.T])
        samples, vectors = (points[1:] + points[:-1]) / 2, np.diff(points, axis=0)
        matches = self._match_samples(samples, vectors) or self._match_samples(samples, None)
        spacing = length / sample_count
        longest = max(map(len, matches.values()), default=0) * spacing
        return [
            Stretch(side, min(distances) - spacing / 2, max(distances) + spacing / 2)
            for side, distances in matches.items()
            if len(distances) * spacing >= min(MIN_STRETCH_METERS, longest)
        ]

    def _match_samples(
        self, samples: NDArray[np.float64], vectors: NDArray[np.float64] | None
    ) -> dict[StreetSide, list[float]]:
        """Project each sample onto its nearest edge, among those parallel to its vector."""
        search_radius = MAX_HALF_WIDTH_METERS + MAX_CURB_DISTANCE_METERS
        boxes = shapely.box(*(samples - search_radius).T, *(samples + search_radius).T)
        sample_indexes, edges = self._edges.query(boxes)
        directions = self._directions[edges]
        relative = samples[sample_indexes] - self._starts[edges]
        along = (relative * directions).sum(axis=1)
        clamped_along = np.clip(along, 0, self._lengths[edges])
        left_offsets = directions[:, 0] * relative[:, 1] - directions[:, 1] * relative[:, 0]
        distances = np.hypot(left_offsets, along - clamped_along)

        is_candidate = distances <= self._max_distances[edges]
        if vectors is not None:
            pair_vectors = vectors[sample_indexes]
            alignments = np.abs((pair_vectors * directions).sum(axis=1))
            is_candidate &= alignments >= MIN_ALIGNMENT * np.hypot(*pair_vectors.T)
        candidates = np.flatnonzero(is_candidate)
        by_distance = candidates[np.argsort(distances[candidates], kind="stable")]
        nearest = by_distance[np.unique(sample_indexes[by_distance], return_index=True)[1]]

        matches: defaultdict[StreetSide, list[float]] = defaultdict(list)
        for segment_index, left_offset, distance_from_start in zip(
            self._segment_indexes[edges[nearest]].tolist(),
            left_offsets[nearest].tolist(),
            (self._start_distances[edges] + clamped_along)[nearest].tolist(),
            strict=True,
        ):
            if left_offset > -AMBIGUOUS_OFFSET_METERS:
                matches[StreetSide(segment_index, is_left=True)].append(distance_from_start)
            if left_offset < AMBIGUOUS_OFFSET_METERS:
                matches[StreetSide(segment_index, is_left=False)].append(distance_from_start)
        return matches
