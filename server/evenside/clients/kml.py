"""Polygons from a KML document."""

from xml.etree.ElementTree import Element, ParseError

import requests
from defusedxml.ElementTree import fromstring
from shapely import Polygon

from evenside.clients.http import FeedError, fetch_text


def fetch_polygons(session: requests.Session, url: str) -> list[Polygon]:
    try:
        document = fromstring(fetch_text(session, url))
        polygons = [parse_polygon(element) for element in document.iterfind(".//{*}Polygon")]
    except (ParseError, ValueError) as error:
        raise FeedError(f"{url} returned invalid KML: {error}") from error
    if not polygons:
        raise FeedError(f"{url} has no polygon")
    return polygons


def parse_polygon(element: Element) -> Polygon:
    (shell,) = parse_rings(element, "outerBoundaryIs")
    return Polygon(shell, parse_rings(element, "innerBoundaryIs"))


def parse_rings(polygon: Element, boundary_tag: str) -> list[list[list[float]]]:
    return [
        [[float(value) for value in point.split(",")[:2]] for point in element.text.split()]
        for element in polygon.iterfind(f"{{*}}{boundary_tag}//{{*}}coordinates")
        if element.text
    ]
