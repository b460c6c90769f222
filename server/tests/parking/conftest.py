"""A miniature city whose feeds each test fills, and queries of what the API then serves."""

from dataclasses import dataclass, field

import pytest
from shapely import Point

from dev.feeds.adapter import FeedResponse
from dev.feeds.arcgis import build_feature, build_layer_responder
from evenside.geometry import LocalProjection
from evenside.ingest import parking_feeds
from evenside.ingest.parking.config import get_parking_config
from evenside.ingest.runner import run_ingest
from tests.madison import MADISON

CONFIG = get_parking_config(MADISON)
# Far from every street that a test adds. A layer without rows would fail to load.
FAR_METERS = 3000


def convert_to_position(x, y):
    """Convert meters east and north of the city's center."""
    return LocalProjection(MADISON.center).to_degrees(Point(x, y)).coords[0]


@dataclass
class MiniatureCity:
    context: object
    client: object
    responders: dict
    rows: dict = field(default_factory=dict)
    exempt_area: tuple = (FAR_METERS, FAR_METERS, FAR_METERS + 10, FAR_METERS + 10)
    failing_feeds: set = field(default_factory=set)
    output: list = field(default_factory=list)

    def __post_init__(self):
        far_path = [(FAR_METERS, 0), (FAR_METERS, 50)]
        self.add_sign("NP", far_path)
        self.add_sweeping("No Parking 8AM-12PM Mondays", far_path)
        self.add_meter(far_path[0])
        self.add_accessible_space(far_path[0])

    def add_row(self, layer, points, properties):
        positions = [convert_to_position(*point) for point in points]
        geometry = ("Point", positions[0]) if len(points) == 1 else ("LineString", positions)
        empty = dict.fromkeys((layer.fields | layer.optional_fields).values())
        self.rows.setdefault(layer.url, []).append(build_feature(*geometry, **empty | properties))

    def add_street(
        self, street_id="A", path=((0, 0), (200, 0)), left=(102, 150), right=(101, 149), **fields
    ):
        """By default the street runs east, so its left side is the north one."""
        ranges = zip(
            ("l_lo_addr", "l_hi_addr", "r_lo_addr", "r_hi_addr"), left + right, strict=True
        )
        defaults = {"Asset_ID": street_id, "segment_name": "W ALDER ST", "funct_class": "5"}
        self.add_row(CONFIG.centerlines, path, defaults | dict(ranges) | fields)

    def add_sign(self, code, path=((0, 5), (200, 5)), **fields):
        self.add_row(CONFIG.restrictions, path, {"Restriction": code, **fields})

    def add_sweeping(self, text, path=((0, 5), (200, 5)), **fields):
        self.add_row(CONFIG.sweeping, path, {"Restr_txt_full": text, **fields})

    def add_meter(self, point=(100, 5), **fields):
        self.add_row(CONFIG.meters, [point], {"Time_Limit_Min": 120, **fields})

    def add_accessible_space(self, point):
        self.add_row(CONFIG.accessible_spaces, [point], {})

    def remove_last_street(self):
        self.rows[CONFIG.centerlines.url].pop()

    def ingest(self):
        """Run every parking feed and return the names of those that failed."""
        for url, features in self.rows.items():
            self.responders[url] = build_layer_responder(features)
        west, south, east, north = self.exempt_area
        corners = [(west, south), (east, south), (east, north), (west, north)]
        coordinates = " ".join("{},{}".format(*convert_to_position(*corner)) for corner in corners)
        self.responders[CONFIG.snow_emergency_zone.url] = lambda _: FeedResponse(
            f"<kml><Polygon><outerBoundaryIs><LinearRing><coordinates>{coordinates}"
            "</coordinates></LinearRing></outerBoundaryIs></Polygon></kml>"
        )
        feeds = parking_feeds.list_feeds(MADISON)
        for feed in feeds:
            if feed.name in self.failing_feeds:
                self.responders[feed.url] = lambda _: FeedResponse("", 500)
        return [feed.name for feed in run_ingest(self.context, feeds, self.output.append)]

    def list_zone_ids(self):
        return [feature["id"] for feature in self.client.get("/zones").json["features"]]

    def get_properties(self, zone_id):
        return self.client.get(f"/zones/{zone_id}").json["properties"]

    def list_rules(self, zone_id, kind=None):
        """Return the zone's rules of `kind`, or all but the alternate-side rule."""
        rule_ids = self.get_properties(zone_id)["ruleIds"]
        return [
            rule
            for rule in self.client.get("/rules").json["items"]
            if rule["id"] in rule_ids
            and (rule["kind"] == kind if kind else rule["kind"] != "alt_side")
        ]

    def list_descriptions(self, zone_id):
        return sorted(rule["description"] for rule in self.list_rules(zone_id))


@pytest.fixture
def city(context, client, responders):
    return MiniatureCity(context, client, responders)
