import pytest

from evenside.ingest.resident.address_table import AddressPoint, AddressTable
from evenside.realtime.events import publish_event
from evenside.services.address_index import get_address_index

ADDRESSES = [
    (12, "N ALDER RD"),
    (12, "S ALDER RD"),
    (40, "NORTH ST"),
    (40, "N STOUGHTON RD"),
    (7, "BIRCHWOOD ST"),
    (101, "ELM ST"),
    (108, "ELM ST"),
    (111, "ELM ST"),
    (109, "ELMWOOD AVE"),
    (5, "MADISON ST"),
    (9, "N FIRST ST"),
    (600, "MINERAL POINT RD"),
    (3, "ST CLAIR ST"),
    (8, "O'NEILL AVE"),
    (210, "MARTIN LUTHER KING JR BLVD"),
]


@pytest.fixture(autouse=True)
def address_table(context):
    table = AddressTable()
    for house_number, street_name in ADDRESSES:
        table.add_address(street_name, house_number, AddressPoint(43 + house_number / 1000, -89.4))
    with context.begin() as session:
        table.publish(session, is_interpolated=False)


@pytest.mark.parametrize(
    ("text", "expected_labels"),
    [
        ("12 north alder road apt 3b", ["12 N Alder Rd"]),
        ("12 Alder Rd", ["12 N Alder Rd", "12 S Alder Rd"]),
        ("40 North St #2, Madison WI 53704", ["40 North St"]),
        ("40 North St Madison WI 53704-1234", ["40 North St"]),
        ("40 North St Madison Wisconsin", ["40 North St"]),
        ("40 North St Madi", ["40 North St"]),
        ("Apt. 2, 12 S. Alder Rd.", ["12 S Alder Rd"]),
        ("12A Alder Rd S", ["12 S Alder Rd"]),
        ("12½ n alder rd 3b", ["12 N Alder Rd"]),
        ("5 Madison", ["5 Madison St"]),
        ("9 n 1st street", ["9 N First St"]),
        ("600 mineral pt", ["600 Mineral Point Rd"]),
        ("3 Saint Clair Street", ["3 St Clair St"]),
        ("8 o’neill av", ["8 O'Neill Ave"]),
        ("210 mlk jr blvd", ["210 Martin Luther King Jr Blvd"]),
    ],
)
def test_search_matches_common_spellings_exactly(search_addresses, text, expected_labels):
    candidates = search_addresses(text)

    assert [(item["label"], item["isExact"]) for item in candidates] == [
        (label, True) for label in expected_labels
    ]


def test_search_offers_a_longer_name_as_inexact(search_addresses):
    assert search_addresses("7 Birch St") == [
        {"label": "7 Birchwood St", "lat": 43.007, "lng": -89.4, "houseNumber": 7, "isExact": False}
    ]


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("7 Birchwoed St", "7 Birchwood St"),
        ("101 Alm St", "101 Elm St"),
        ("101 Eml St", "101 Elm St"),
        ("12 N Adler Rd", "12 N Alder Rd"),
        ("12 S Aldr Rd", "12 S Alder Rd"),
        ("101 Elm Stret", "101 Elm St"),
        ("40 Norht St", "40 North St"),
    ],
)
def test_search_tolerates_one_wrong_letter(search_addresses, text, expected_label):
    assert search_addresses(text)[0]["label"] == expected_label


@pytest.mark.parametrize("name", ["MINERAL PONT", "MINERALPOINT", "MINERL PT"])
def test_index_finds_misspelled_abbreviated_word_without_scan(context, name):
    assert get_address_index(context).find_names_one_edit_away(name) == {"MINERAL PT"}


def test_index_is_not_rebuilt_when_other_city_data_changes(context):
    index = get_address_index(context)

    with context.begin() as session:
        publish_event(session, "cityData")

    assert get_address_index(context) is index


def test_search_tolerates_two_wrong_letters_in_a_long_name(search_addresses):
    assert search_addresses("7 Burchwoed St")[0]["label"] == "7 Birchwood St"


def test_search_finds_a_street_by_a_later_word_of_its_name(search_addresses):
    assert search_addresses("210 King")[0]["label"] == "210 Martin Luther King Jr Blvd"


def test_search_finds_addresses_published_after_an_earlier_search(ingest_feeds, search_addresses):
    assert search_addresses("601 E Mifflin St") == []

    ingest_feeds("address-points")

    assert search_addresses("601 E Mifflin St")[0]["label"] == "601 E Mifflin St"


def test_search_finds_the_address_after_every_keystroke(search_addresses):
    text = "12 north alder road"

    for length in range(len("12 north a"), len(text) + 1):
        assert search_addresses(text[:length])[0]["label"] == "12 N Alder Rd", text[:length]


def test_search_without_a_number_returns_the_middle_of_the_street(search_addresses):
    assert search_addresses("elm street") == [
        {"label": "Elm St", "lat": 43.108, "lng": -89.4, "houseNumber": None, "isExact": True}
    ]


def test_search_offers_the_closest_number_on_the_same_side_first(search_addresses):
    candidates = search_addresses("109 Elm St")

    assert [(item["label"], item["isExact"]) for item in candidates] == [
        ("111 Elm St", False),
        ("109 Elmwood Ave", False),
    ]


def test_closest_number_keeps_the_typed_direction(search_addresses):
    assert [item["label"] for item in search_addresses("14 S Ald")] == ["12 S Alder Rd"]


@pytest.mark.parametrize("text", ["", "12", "%", "🚗", "12 Zzyzx Rd", "99999999999999999999"])
def test_search_returns_nothing_without_a_known_street(search_addresses, text):
    assert search_addresses(text) == []


def test_search_rejects_text_over_200_characters(client):
    assert client.get("/addresses", query_string={"q": "a" * 201}).status_code == 422
