"""The streets, water and parks that the browser preview draws under the zones."""

import json

from flask import Blueprint, Response
from shapely import LineString

from dev.feeds.arcgis import build_feature
from dev.sample.landmarks import CAPITOL_SQUARE, LAKES
from evenside.api.cached_responses import serve_cached_json
from evenside.context import get_context
from evenside.geometry import list_positions
from evenside.ingest.parking.snapshots import CENTERLINES
from evenside.ingest.parking.street_names import format_street_name

# About 1 m.
SIMPLIFY_TOLERANCE_DEGREES = 0.00001

blueprint = Blueprint("dev_basemap", __name__)


@blueprint.get("/dev/basemap")
def get_basemap() -> Response:
    return serve_cached_json("cityData", build_basemap_json)


def build_basemap_json() -> str:
    with get_context().begin() as session:
        segments = CENTERLINES.load(session)
    areas = [("water", name, lake) for name, lake in LAKES.items()]
    areas.append(("park", "Capitol Square", CAPITOL_SQUARE))
    features = [
        build_feature("Polygon", [list_positions(area)], layer=layer, name=name)
        for layer, name, area in areas
    ]
    features += [
        build_feature(
            "LineString",
            list_positions(LineString(segment.coordinates).simplify(SIMPLIFY_TOLERANCE_DEGREES)),
            layer="road",
            name=format_street_name(segment.name),
        )
        for segment in segments
    ]
    return json.dumps({"type": "FeatureCollection", "features": features}, separators=(",", ":"))
