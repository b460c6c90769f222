import pytest

from dev.feeds.arcgis import build_feature, build_layer_responder
from dev.feeds.resident import build_parcel_feature, list_lots
from dev.sample.street_grid import list_blocks
from evenside.ingest.resident.parcels import get_parcel_layer


def locate_on_dayton(fraction, offset_meters):
    """Return a position on the 800 block of E Dayton St, where a positive offset is even."""
    block = next(block for block in list_blocks() if block.id == "e-dayton-st-800")
    lng, lat = block.locate(fraction, offset_meters)
    return {"lat": lat, "lng": lng}


@pytest.fixture
def describe_zones(client):
    def describe(place):
        zones = [client.get(f"/zones/{zone_id}").json for zone_id in place["zoneIds"]]
        return [(zone["properties"]["name"], zone["properties"]["side"]) for zone in zones]

    return describe


def test_place_resolves_its_areas(sample_district, save_home):
    home = save_home("821 E Dayton St")

    assert home["areas"] == {
        "houseNumber": 821,
        "streetName": "E Dayton St",
        "side": "odd",
        "isAltSideExempt": False,
        "collectionStatus": "listed",
        "codes": ["citywide", "wedB", *home["zoneIds"]],
    }


def test_place_lists_its_own_side_first(sample_district, save_home, describe_zones):
    assert describe_zones(save_home("822 E Dayton St")) == [
        ("802–854 E Dayton St", "even"),
        ("801–853 E Dayton St", "odd"),
    ]


def test_corner_lot_keeps_the_street_of_its_address(sample_district, save_home, describe_zones):
    home = save_home("801 E Dayton St", **locate_on_dayton(0.05, -30))

    assert describe_zones(home)[0] == ("801–853 E Dayton St", "odd")


def test_pin_takes_the_nearest_address(sample_district, save_home):
    home = save_home("821 E Dayton St", label="Dropped pin", **locate_on_dayton(0.5, 12))

    assert (home["areas"]["houseNumber"], home["areas"]["side"]) == (828, "even")


def test_downtown_place_is_exempt_and_has_no_collection(sample_district, save_home):
    areas = save_home("222 W Washington Ave")["areas"]

    assert (areas["codes"][0], areas["collectionStatus"]) == ("exempt", "not_listed")


def test_place_outside_the_city_has_only_the_citywide_rule(sample_district, save_home):
    home = save_home("821 E Dayton St", lat=41.88, lng=-87.63)

    assert (home["zoneIds"], home["areas"]["codes"]) == ([], ["citywide"])


def test_place_states_that_collection_data_has_not_loaded(ingest_feeds, save_home):
    ingest_feeds("address-points")

    assert save_home("821 E Dayton St")["areas"]["collectionStatus"] == "not_loaded"


def test_place_follows_a_new_district_after_an_ingest(
    sample_district, context, client, user, responders, ingest_feeds, save_home
):
    save_home("821 E Dayton St")
    features = [build_parcel_feature(lot) for lot in list_lots()]
    for feature in features:
        feature["properties"]["RefuseURL"] = "https://example.test/friA.pdf"
    responders[get_parcel_layer(context.city).url] = build_layer_responder(features)

    ingest_feeds("parcels")

    [home] = client.get("/places", headers=user.headers).json["items"]
    assert home["areas"]["codes"][1] == "friA"


def test_second_address_of_a_parcel_shares_its_area(context, responders, ingest_feeds, save_home):
    parcel = build_feature(
        "Point", [0, 0], Parcel="e-dayton-st-800-821", Address="819 E Dayton St", RefuseURL="tueB"
    )
    responders[get_parcel_layer(context.city).url] = build_layer_responder([parcel])
    ingest_feeds("address-points", "parcels")

    assert save_home("821 E Dayton St")["areas"]["codes"] == ["citywide", "tueB"]
