import pytest
from shapely import LinearRing

from evenside.ingest.parking.street_names import format_cross_streets, format_street_name

NO_RANGE = (None, None)


def test_each_side_is_named_by_its_house_numbers(city):
    city.add_street(from_segment="N HENRY ST", to_segment="N BROOM ST")
    city.ingest()

    keys = ("name", "side", "crossStreets", "oppositeZoneId")
    assert [[city.get_properties(zone_id)[key] for key in keys] for zone_id in ("A-L", "A-R")] == [
        ["102–150 W Alder St", "even", "Henry to Broom", "A-R"],
        ["101–149 W Alder St", "odd", "Henry to Broom", "A-L"],
    ]


def test_curb_lines_have_the_street_on_their_left(city):
    city.add_street()
    city.ingest()

    assert city.get_properties("A-L")["curbLine"] == [
        [-89.38175, 43.074749],
        [-89.384188, 43.074749],
    ]
    assert city.get_properties("A-R")["curbLine"] == [
        [-89.384188, 43.074651],
        [-89.38175, 43.074651],
    ]


def test_zone_polygon_is_counterclockwise(city, client):
    city.add_street()
    city.ingest()

    assert LinearRing(client.get("/zones/A-L").json["geometry"]["coordinates"][0]).is_ccw


def test_null_sentinel_is_not_a_house_number(city):
    city.add_street(left=(None, 32767), right=(202, None))
    city.ingest()

    left, right = city.get_properties("A-L"), city.get_properties("A-R")
    assert (left["name"], left["side"], right["name"]) == ("W Alder St", "odd", "202 W Alder St")


def test_unnumbered_segment_follows_its_reversed_neighbor(city):
    city.add_street()
    city.add_street("B", [(400, 0), (200, 0)], NO_RANGE, NO_RANGE)
    city.ingest()

    assert city.get_properties("B-R")["side"] == "even"


def test_segment_that_both_neighbors_contradict_has_no_side(city):
    city.add_street()
    city.add_street("B", [(200, 0), (400, 0)], left=(201, 249), right=(202, 250))
    city.add_street("C", [(400, 0), (600, 0)], left=(302, 350), right=(301, 349))
    city.ingest()

    assert city.get_properties("B-L")["side"] is None


def test_swapped_segments_that_a_longer_run_contradicts_have_no_side(city):
    for index, street_id in enumerate("ABCDE"):
        ranges = [(102, 150), (101, 149)] if index < 3 else [(101, 149), (102, 150)]
        city.add_street(street_id, [(index * 200, 0), (index * 200 + 200, 0)], *ranges)
    city.ingest()

    sides = [city.get_properties(f"{street_id}-L")["side"] for street_id in "ABCDE"]
    assert sides == ["even", "even", "even", None, None]


def test_face_without_a_side_is_closed_every_night(city):
    city.add_street(left=(102, 150), right=(104, 148))
    city.ingest()

    (rule,) = city.list_rules("A-L", "alt_side")
    assert (rule["closedSide"], len(rule["windows"])) == (None, 16)


@pytest.mark.parametrize(
    "fields",
    [
        {"funct_class": "1"},
        {"funct_class": "6"},
        {"funct_class": "7"},
        {"funct_class": "9"},
        {"segment_name": "S STOUGHTON RD/USH 51"},
        {"Status": "VACATED"},
    ],
)
def test_road_without_public_parking_is_not_a_zone(city, fields):
    city.add_street()
    city.add_street("B", [(0, 100), (200, 100)], **fields)
    city.ingest()

    assert city.list_zone_ids() == ["A-L", "A-R"]


@pytest.mark.parametrize(
    "names",
    [("ELM AVE (EB)", "ELM AVE (WB)"), ("ELM AVE", "ELM AVE"), ("ELM AVE (EB)", "ELN AVE (WB)")],
)
def test_divided_road_has_no_median_faces(city, names):
    city.add_street("A", [(0, 0), (200, 0)], segment_name=names[0], oneway=1)
    city.add_street("B", [(0, 20), (200, 20)], segment_name=names[1], oneway=2)
    city.ingest()

    assert city.list_zone_ids() == ["A-R", "B-L"]


def test_one_way_street_keeps_both_faces(city):
    city.add_street(oneway=1)
    city.add_street("B", [(0, 40), (200, 40)], segment_name="BIRCH ST", oneway=2)
    city.ingest()

    assert city.list_zone_ids() == ["A-L", "A-R", "B-L", "B-R"]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("MCKENNA BLVD", "McKenna Blvd"),
        ("D'ONOFRIO DR", "D'Onofrio Dr"),
        ("N 4TH ST", "N 4th St"),
        ("PACKERS AVE (NB)", "Packers Ave"),
    ],
)
def test_format_street_name(name, expected):
    assert format_street_name(name) == expected


@pytest.mark.parametrize(
    ("from_street", "to_street", "expected"),
    [
        ("W GORHAM", "233 FT SW OF N BEDFORD ST", "W Gorham to Bedford"),
        ("NORTH ST", "S END", "Near North"),
        ("WALNUT ST", "WALNUT ST", "Near Walnut"),
        ("RAMP TO STH 30", "", ""),
    ],
)
def test_format_cross_streets(from_street, to_street, expected):
    assert format_cross_streets(from_street, to_street) == expected


def test_long_block_is_cut_into_parts_that_face_each_other(city):
    city.add_street(path=((0, 0), (1200, 0)))

    city.ingest()

    assert sorted(city.list_zone_ids()) == ["A-L", "A-R", "A.2-L", "A.2-R", "A.3-L", "A.3-R"]
    assert city.get_properties("A.2-L")["oppositeZoneId"] == "A.2-R"


def test_sign_on_long_block_applies_to_the_parts_that_it_touches(city):
    city.add_street(path=((0, 0), (1200, 0)))
    city.add_sweeping("No Parking 8AM-12PM Mondays", path=((700, 5), (1200, 5)))

    city.ingest()

    partial_flags = [
        [rule["isPartial"] for rule in city.list_rules(zone_id, "sweeping")]
        for zone_id in ("A-L", "A.2-L", "A.3-L")
    ]
    assert partial_flags == [[], [True], [False]]
