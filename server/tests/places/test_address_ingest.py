import pytest

from dev.feeds.arcgis import build_feature, build_layer_responder
from evenside.ingest.resident.address_points import get_address_layer
from evenside.ingest.resident.parcels import get_parcel_layer


def build_address(house_number, position=(-89.4, 43.07)):
    street = {"StreetDir": "", "StreetName": "Elm", "StreetType": "St"}
    return build_feature("Point", position, HouseNbr=house_number, Parcel="1", **street)


def build_parcel(parcel_id, address, schedule_url):
    return build_feature("Point", [0, 0], Parcel=parcel_id, Address=address, RefuseURL=schedule_url)


@pytest.fixture
def ingest_addresses(context, responders, ingest_feeds):
    def ingest(features):
        responders[get_address_layer(context.city).url] = build_layer_responder(features)
        return ingest_feeds("address-points")

    return ingest


def test_bad_address_rows_are_skipped_and_counted(ingest_addresses):
    features = [build_address(1), build_address(None), build_address(0), build_address(3, (999, 0))]

    assert ingest_addresses(features) == ["address-points: 4 read, 3 skipped"]


def test_units_of_a_building_are_one_address(ingest_addresses, search_addresses):
    ingest_addresses([build_address(1), build_address(1)])

    assert [item["label"] for item in search_addresses("1 Elm St")] == ["1 Elm St"]


def test_feed_that_lost_over_half_its_rows_keeps_the_old_table(ingest_addresses, search_addresses):
    ingest_addresses([build_address(1), build_address(3), build_address(5)])

    ingest_addresses([build_address(1)])

    assert search_addresses("5 Elm St")[0]["label"] == "5 Elm St"


def test_centerlines_fill_the_table_until_address_points_load(ingest_feeds, save_home):
    ingest_feeds("centerlines")

    home = save_home("821 E Dayton St", label="Dropped pin")

    assert (home["areas"]["houseNumber"], home["areas"]["side"]) == (821, "odd")


def test_centerlines_never_replace_address_points(ingest_addresses, ingest_feeds, search_addresses):
    ingest_addresses([build_address(1)])

    ingest_feeds("centerlines")

    assert search_addresses("821 E Dayton St") == []


def test_parcel_with_an_unknown_schedule_is_skipped(context, responders, ingest_feeds):
    responders[get_parcel_layer(context.city).url] = build_layer_responder(
        [
            build_parcel("1", "1 Elm St", "https://example.test/documents/ThuC.pdf"),
            build_parcel("2", "3 Elm St", None),
            build_parcel("3", "5 Elm St", "https://example.test/documents/index.html"),
        ]
    )

    assert ingest_feeds("parcels") == ["parcels: 3 read, 1 skipped"]
