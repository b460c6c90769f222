"""A simulator of one ArcGIS REST layer."""

import functools
import gzip
import json
from collections.abc import Callable, Sequence
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

from dev.feeds.adapter import FeedRequest, FeedResponse, Responder, build_json_response

GeoJsonFeature = dict[str, Any]


def build_layer_responder(
    features: Sequence[GeoJsonFeature] | Callable[[], Sequence[GeoJsonFeature]],
    max_record_count: int = 2000,
) -> Responder:
    """Serve GeoJSON `features` as Esri JSON. A callable is evaluated at the first request."""
    get_features = functools.cache(lambda: features() if callable(features) else features)

    @functools.cache
    def list_field_names() -> list[str]:
        return list({name: None for feature in get_features() for name in feature["properties"]})

    def respond(request: FeedRequest) -> FeedResponse:
        if not urlsplit(request.url).path.endswith("/query"):
            fields = [{"name": name} for name in list_field_names()]
            return build_json_response({"fields": fields, "maxRecordCount": max_record_count})
        parameters = request.parameters
        if parameters.get("returnCountOnly") == "true":
            return build_json_response({"count": len(get_features())})
        field_names = parameters["outFields"].split(",")
        if not set(field_names) <= set(list_field_names()):
            return build_error_response(400, "Failed to execute query.")
        start = int(parameters.get("resultOffset", 0))
        end = start + min(int(parameters["resultRecordCount"]), max_record_count)
        has_geometry = parameters.get("returnGeometry") != "false"
        rows = [
            {
                "attributes": {name: feature["properties"].get(name) for name in field_names},
                **({"geometry": convert_geometry(feature["geometry"])} if has_geometry else {}),
            }
            for feature in get_features()[start:end]
        ]
        flag = {"exceededTransferLimit": True} if end < len(get_features()) else {}
        return build_json_response({"features": rows, **flag})

    return respond


def build_error_response(code: int, message: str) -> FeedResponse:
    """ArcGIS reports errors with HTTP 200."""
    return build_json_response({"error": {"code": code, "message": message, "details": []}})


def build_feature(geometry_type: str, coordinates: object, **properties: object) -> GeoJsonFeature:
    return {
        "type": "Feature",
        "geometry": {"type": geometry_type, "coordinates": coordinates},
        "properties": properties,
    }


def read_features(path: Path) -> list[GeoJsonFeature]:
    """Read a gzip-compressed GeoJSON FeatureCollection."""
    features: list[GeoJsonFeature] = json.loads(gzip.decompress(path.read_bytes()))["features"]
    return features


def convert_geometry(geometry: dict[str, Any] | None) -> dict[str, Any] | None:
    match geometry:
        case {"type": "Point", "coordinates": [x, y]}:
            return {"x": x, "y": y}
        case {"type": "LineString", "coordinates": path}:
            return {"paths": [path]}
        case {"type": "MultiLineString", "coordinates": paths}:
            return {"paths": paths}
        case {"type": "Polygon", "coordinates": rings}:
            return {"rings": rings}
    return None
