"""Conversion between longitude and latitude, local meters and map tiles."""

import math
from collections.abc import Sequence
from typing import TypeVar

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from evenside.cities.city import Coordinate

GeometryT = TypeVar("GeometryT", bound=BaseGeometry)
# Longitude, latitude.
Position = tuple[float, float]
# West, south, east, north.
Bounds = tuple[float, float, float, float]

METERS_PER_DEGREE = 111_195
TILE_ZOOM = 14
# Six decimals resolve about 0.1 m.
COORDINATE_DECIMALS = 6


class LocalProjection:
    """Meters east and north of an origin. Lengths are within 0.5% across a city."""

    def __init__(self, origin: Coordinate) -> None:
        self._origin = np.array([origin.lng, origin.lat])
        self._scale = get_meters_per_degree(origin.lat)

    def to_meters(self, geometry: GeometryT) -> GeometryT:
        return shapely.transform(geometry, lambda points: (points - self._origin) * self._scale)

    def project_positions(self, positions: Sequence[Position]) -> NDArray[np.float64]:
        """Return one row of meters per position."""
        return np.asarray((np.array(positions) - self._origin) * self._scale, dtype=np.float64)

    def to_degrees(self, geometry: GeometryT) -> GeometryT:
        return shapely.transform(geometry, lambda points: points / self._scale + self._origin)

    def list_positions(self, geometry: BaseGeometry) -> list[Position]:
        """Return the rounded longitudes and latitudes of `geometry`, which is in meters."""
        return round_positions(shapely.get_coordinates(geometry) / self._scale + self._origin)


def get_meters_per_degree(lat: float) -> NDArray[np.float64]:
    """Return the lengths of a degree of longitude and of latitude at `lat`."""
    return METERS_PER_DEGREE * np.array([math.cos(math.radians(lat)), 1], dtype=np.float64)


def list_positions(geometry: BaseGeometry) -> list[Position]:
    return round_positions(shapely.get_coordinates(geometry))


def round_positions(coordinates: NDArray[np.float64]) -> list[Position]:
    return [(lng, lat) for lng, lat in coordinates.round(COORDINATE_DECIMALS).tolist()]


def get_tile(lng: float, lat: float) -> str:
    """Return the Web Mercator tile that contains the position, as "14/x/y"."""
    tile_count = 2**TILE_ZOOM
    x = math.floor((lng + 180) / 360 * tile_count)
    y = math.floor((1 - math.asinh(math.tan(math.radians(lat))) / math.pi) / 2 * tile_count)
    return f"{TILE_ZOOM}/{x}/{y}"


def get_tile_bounds(tile: str) -> Bounds:
    zoom, x, y = map(int, tile.split("/"))
    west, east = (column / 2**zoom * 360 - 180 for column in (x, x + 1))
    north, south = (
        math.degrees(math.atan(math.sinh(math.pi * (1 - 2 * row / 2**zoom)))) for row in (y, y + 1)
    )
    return west, south, east, north


def get_overhang_meters(tile: str, bounds: Bounds) -> int:
    """Return how far `bounds` reaches past the edges of `tile`, rounded up."""
    west, south, east, north = bounds
    tile_west, tile_south, tile_east, tile_north = get_tile_bounds(tile)
    lng_degrees = max(tile_west - west, east - tile_east, 0)
    lat_degrees = max(tile_south - south, north - tile_north, 0)
    return math.ceil(float(max(get_meters_per_degree(south) * (lng_degrees, lat_degrees))))
