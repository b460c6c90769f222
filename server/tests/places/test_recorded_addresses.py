import csv

import pytest

from dev.feeds.arcgis import build_feature, build_layer_responder
from evenside.ingest.resident.parcels import get_parcel_layer


@pytest.fixture
def settings(settings, snapshot_directory):
    return settings.model_copy(update={"feed_snapshot_dir": snapshot_directory})


def test_typed_address_finds_its_block_and_states_the_missing_collection_data(
    client, ingest_feeds, save_home
):
    ingest_feeds("centerlines", "address-points", "parcels")

    home = save_home("2501 coolidge street apt 2")

    zone = client.get(f"/zones/{home['zoneIds'][0]}").json["properties"]
    assert home["label"] == "2501 Coolidge St"
    assert (home["lat"], home["lng"]) == pytest.approx((43.10922, -89.35125), abs=0.0015)
    assert (zone["name"], zone["side"]) == ("2501–2541 Coolidge St", "odd")
    assert home["areas"]["collectionStatus"] == "not_loaded"


def test_recorded_refuse_districts_join_interpolated_addresses(
    context, snapshot_directory, responders, ingest_feeds, save_home
):
    path = snapshot_directory / "madison" / "refuse_district_by_address_ward79_2015.csv"
    _, *rows = csv.reader(path.read_text().splitlines())
    responders[get_parcel_layer(context.city).url] = build_layer_responder(
        [
            build_feature("Point", [0, 0], Parcel=str(index), Address=address, RefuseURL=url)
            for index, (address, _, url) in enumerate(rows)
        ]
    )

    lines = ingest_feeds("centerlines", "parcels")

    assert "parcels: 1,477 read, 0 skipped" in lines
    assert "friB" in save_home("4510 Keating Terrace")["areas"]["codes"]
