import csv
from functools import partial
from pathlib import Path

from dev.feeds.adapter import FeedResponse, FeedSource, Responder
from dev.feeds.arcgis import GeoJsonFeature, build_feature, build_layer_responder, read_features
from dev.feeds.dane_county_crs import convert_to_position
from dev.sample import parking_layers
from evenside.ingest.parking.config import ParkingConfig, get_parking_config

KML_CONTENT_TYPE = "application/vnd.google-earth.kml+xml"


def build_responders(source: FeedSource) -> dict[str, Responder]:
    config = get_parking_config(source.city)
    if source.snapshot_directory is None:
        return build_sample_responders(config)
    return build_snapshot_responders(config, source.snapshot_directory)


def build_sample_responders(config: ParkingConfig) -> dict[str, Responder]:
    return {
        config.centerlines.url: build_layer_responder(parking_layers.list_centerlines),
        config.restrictions.url: build_layer_responder(parking_layers.list_restrictions),
        config.sweeping.url: build_layer_responder(parking_layers.list_sweeping_lines),
        config.meters.url: build_layer_responder(parking_layers.list_meters),
        config.accessible_spaces.url: build_layer_responder(parking_layers.list_accessible_spaces),
        config.snow_emergency_zone.url: lambda _: FeedResponse(
            parking_layers.build_snow_emergency_zone_kml(), content_type=KML_CONTENT_TYPE
        ),
    }


def build_snapshot_responders(config: ParkingConfig, directory: Path) -> dict[str, Responder]:
    """There is no recording of the meter layer, so its URL answers 404."""
    kml_path = directory / "madison" / "reconstructed_snow_emergency_zone.kml"
    readers = {
        config.centerlines.url: read_centerlines,
        config.restrictions.url: read_restrictions,
        config.sweeping.url: read_sweeping_lines,
        config.accessible_spaces.url: read_accessible_spaces,
    }
    return {
        **{url: build_layer_responder(partial(read, directory)) for url, read in readers.items()},
        config.snow_emergency_zone.url: lambda _: FeedResponse(
            kml_path.read_text(encoding="utf-8"), content_type=KML_CONTENT_TYPE
        ),
    }


def read_centerlines(directory: Path) -> list[GeoJsonFeature]:
    return read_features(directory / "madison" / "street_centerlines_2020.geojson.gz")


def read_restrictions(directory: Path) -> list[GeoJsonFeature]:
    return [
        *read_features(directory / "madison" / "street_parking_restrictions.geojson.gz"),
        *read_features(
            directory / "madison" / "street_parking_restrictions_without_type.geojson.gz"
        ),
    ]


def read_sweeping_lines(directory: Path) -> list[GeoJsonFeature]:
    return read_features(directory / "madison" / "reconstructed_sweeping_lines.geojson.gz")


def read_accessible_spaces(directory: Path) -> list[GeoJsonFeature]:
    path = directory / "madison" / "on_street_ada_spaces.csv"
    with path.open(encoding="utf-8", newline="") as csv_file:
        return [
            build_feature("Point", convert_to_position(float(row["X"]), float(row["Y"])), **row)
            for row in csv.DictReader(csv_file)
        ]
