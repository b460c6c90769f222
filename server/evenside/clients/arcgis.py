"""A client of ArcGIS REST feature layers."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from typing import Any

import requests
from pydantic import BaseModel
from shapely import LineString, MultiLineString, Point, Polygon
from shapely.errors import GEOSException
from shapely.geometry.base import BaseGeometry

from evenside.clients.http import (
    FeedError,
    TransientFeedError,
    parse_json,
    request_text,
    run_with_retries,
)

DEFAULT_PAGE_SIZE = 1000
SHAPEFILE_NAME_LENGTH = 10


class ArcGisLayer(BaseModel):
    title: str
    url: str
    # Attribute name in the code -> field name in the layer.
    fields: dict[str, str]
    # An optional field that the layer lacks reads as None.
    optional_fields: dict[str, str] = {}


@dataclass(frozen=True)
class ArcGisFeature:
    attributes: dict[str, Any]
    # Longitude and latitude. None when it is absent, malformed or not requested.
    geometry: BaseGeometry | None


@dataclass(frozen=True)
class LayerDescription:
    field_names: dict[str, str]
    missing_optional_fields: list[str]
    object_id_field: str
    page_size: int
    row_count: int


def describe_layer(session: requests.Session, layer: ArcGisLayer) -> LayerDescription:
    """Resolve the layer's field names. Raise FeedError if a required field is missing."""
    metadata = fetch_document(session, layer.url, {})
    layer_fields = metadata.get("fields") or []
    available_names = [field["name"] for field in layer_fields]
    field_names = {
        attribute: name
        for attribute, configured_name in (layer.fields | layer.optional_fields).items()
        if (name := find_field_name(configured_name, available_names))
    }
    if missing_names := [name for key, name in layer.fields.items() if key not in field_names]:
        raise FeedError(f"{layer.url} lacks the fields {missing_names}; it has {available_names}")

    count_parameters = {"where": "1=1", "returnCountOnly": "true"}
    row_count = fetch_document(session, f"{layer.url}/query", count_parameters).get("count")
    if not isinstance(row_count, int):
        raise FeedError(f"{layer.url} returned count={row_count!r}")
    return LayerDescription(
        field_names=field_names,
        missing_optional_fields=[
            name for key, name in layer.optional_fields.items() if key not in field_names
        ],
        object_id_field=next(
            (field["name"] for field in layer_fields if field.get("type") == "esriFieldTypeOID"),
            "OBJECTID",
        ),
        page_size=metadata.get("maxRecordCount") or DEFAULT_PAGE_SIZE,
        row_count=row_count,
    )


def fetch_features(
    session: requests.Session, layer: ArcGisLayer, *, return_geometry: bool = True
) -> Iterator[ArcGisFeature]:
    """Yield every row. An incomplete layer raises FeedError last, so consume before committing."""
    description = describe_layer(session, layer)
    parameters = {
        "where": "1=1",
        "outFields": ",".join(dict.fromkeys(description.field_names.values())),
        "returnGeometry": str(return_geometry).lower(),
        "outSR": "4326",
        "orderByFields": description.object_id_field,
        "resultRecordCount": str(description.page_size),
    }
    missing_attributes = dict.fromkeys(layer.optional_fields)
    offset = 0
    # The row count also ends the loop on a server that ignores resultOffset.
    while offset <= description.row_count:
        page = fetch_document(
            session, f"{layer.url}/query", parameters | {"resultOffset": str(offset)}
        )
        rows = page.get("features") or []
        for row in rows:
            values = row.get("attributes") or {}
            attributes = {key: values.get(name) for key, name in description.field_names.items()}
            yield ArcGisFeature(
                missing_attributes | attributes, parse_geometry(row.get("geometry"))
            )
        # The server can cap a page below resultRecordCount.
        offset += len(rows)
        if not rows or not page.get("exceededTransferLimit"):
            break
    if offset != description.row_count:
        raise FeedError(f"{layer.url} returned {offset} of {description.row_count} rows")


def find_field_name(configured_name: str, available_names: Sequence[str]) -> str | None:
    """Match case-insensitively, and then as truncated by a shapefile."""
    names_by_lowercase = {name.lower(): name for name in available_names}
    key = configured_name.lower()
    return names_by_lowercase.get(key) or names_by_lowercase.get(key[:SHAPEFILE_NAME_LENGTH])


def fetch_document(
    session: requests.Session, url: str, parameters: Mapping[str, str]
) -> dict[str, Any]:
    def request_document() -> dict[str, Any]:
        document = parse_json(request_text(session, url, {**parameters, "f": "json"}), url)
        if not isinstance(document, dict):
            raise FeedError(f"{url} returned a {type(document).__name__}, not an object")
        # ArcGIS reports errors in the body of an HTTP 200 response.
        if error := document.get("error"):
            is_transient = isinstance(error, dict) and str(error.get("code")).startswith("5")
            raise (TransientFeedError if is_transient else FeedError)(f"{url} returned {error}")
        return document

    return run_with_retries(request_document)


def parse_geometry(value: Mapping[str, Any] | None) -> BaseGeometry | None:
    """Convert an Esri point, polyline or polygon. A polygon keeps only its first ring."""
    if not value:
        return None
    geometry: BaseGeometry
    try:
        if "paths" in value:
            paths = [[point[:2] for point in path] for path in value["paths"]]
            geometry = LineString(paths[0]) if len(paths) == 1 else MultiLineString(paths)
        elif "rings" in value:
            geometry = Polygon([point[:2] for point in value["rings"][0]])
        else:
            geometry = Point(float(value["x"]), float(value["y"]))
    except (LookupError, TypeError, ValueError, GEOSException):
        return None
    west, south, east, north = geometry.bounds
    # The comparisons also reject NaN, which is how ArcGIS writes an empty point.
    return geometry if -180 <= west <= east <= 180 and -90 <= south <= north <= 90 else None
