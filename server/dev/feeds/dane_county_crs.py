"""The inverse of EPSG:8193, which an ArcGIS server applies when a query has outSR=4326."""

import math

from evenside.geometry import Position

# A Lambert conformal conic projection with one standard parallel, on the GRS 80 ellipsoid.
SEMI_MAJOR_AXIS_METERS = 6_378_137
ECCENTRICITY = 0.0818191910428
ORIGIN_LATITUDE = math.radians(43.0695160375)
ORIGIN_LONGITUDE = math.radians(-89.4222222222)
SCALE_FACTOR = 1.0000384786
FALSE_EASTING_FEET = 811_000
FALSE_NORTHING_FEET = 480_943.886
METERS_PER_US_FOOT = 1200 / 3937


def convert_to_position(x_feet: float, y_feet: float) -> Position:
    cone_constant = math.sin(ORIGIN_LATITUDE)
    origin_radius = (SEMI_MAJOR_AXIS_METERS * SCALE_FACTOR) / (
        math.tan(ORIGIN_LATITUDE) * math.sqrt(1 - (ECCENTRICITY * cone_constant) ** 2)
    )
    x = (x_feet - FALSE_EASTING_FEET) * METERS_PER_US_FOOT
    y = origin_radius - (y_feet - FALSE_NORTHING_FEET) * METERS_PER_US_FOOT
    origin_t = math.tan(math.pi / 4 - ORIGIN_LATITUDE / 2) / get_correction(ORIGIN_LATITUDE)
    t = origin_t * (math.hypot(x, y) / origin_radius) ** (1 / cone_constant)
    latitude = ORIGIN_LATITUDE
    for _ in range(4):
        latitude = math.pi / 2 - 2 * math.atan(t * get_correction(latitude))
    return math.degrees(ORIGIN_LONGITUDE + math.atan2(x, y) / cone_constant), math.degrees(latitude)


def get_correction(latitude: float) -> float:
    sine = ECCENTRICITY * math.sin(latitude)
    return math.pow((1 - sine) / (1 + sine), ECCENTRICITY / 2)
