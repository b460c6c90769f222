import pytest
import requests

from dev.feeds.adapter import FeedAdapter, FeedResponse, build_json_response, create_feed_session
from dev.feeds.arcgis import build_error_response, build_feature, build_layer_responder
from evenside.clients import http
from evenside.clients.arcgis import ArcGisLayer, fetch_features
from evenside.clients.http import FeedError, fetch_text

URL = "https://gis.example.test/MapServer/1"
LAYER = ArcGisLayer(
    title="Layer", url=URL, fields={"name": "segment_name"}, optional_fields={"note": "Note"}
)


def build_layer(row_count=5, field_name="segment_name", point=(-89.4, 43.1)):
    features = [build_feature("Point", point, **{field_name: index}) for index in range(row_count)]
    return build_layer_responder(features, max_record_count=2)


def create_session(responder):
    return create_feed_session(FeedAdapter({URL: responder}))


def fetch_layer(responder):
    return list(fetch_features(create_session(responder), LAYER))


def replace_page(offset, *responses):
    """Answer the page at `offset` from `responses` until they run out."""
    layer, pending = build_layer(), list(responses)

    def respond(request):
        if request.parameters.get("resultOffset") != str(offset) or not pending:
            return layer(request)
        if isinstance(response := pending.pop(0), Exception):
            raise response
        return response

    return respond


def test_fetch_features_reads_every_page():
    assert [feature.attributes["name"] for feature in fetch_layer(build_layer())] == [0, 1, 2, 3, 4]


def test_fetch_features_advances_by_the_rows_that_a_capped_page_holds():
    page = {"features": [{"attributes": {"segment_name": 0}}], "exceededTransferLimit": True}

    features = fetch_layer(replace_page(0, build_json_response(page)))

    assert [feature.attributes["name"] for feature in features] == [0, 1, 2, 3, 4]


@pytest.mark.parametrize("field_name", ["SEGMENT_NAME", "segment_na"])
def test_field_names_match_in_any_case_and_truncated(field_name):
    assert fetch_layer(build_layer(1, field_name))[0].attributes == {"name": 0, "note": None}


def test_missing_required_field_fails_the_layer():
    with pytest.raises(FeedError, match=r"lacks the fields \['segment_name'\]; it has \['road'\]"):
        fetch_layer(build_layer(field_name="road"))


def test_error_inside_http_200_fails_the_layer():
    with pytest.raises(FeedError, match="Invalid URL"):
        fetch_layer(replace_page(2, build_error_response(400, "Invalid URL")))


def test_layer_that_ends_early_fails():
    with pytest.raises(FeedError, match="returned 2 of 5 rows"):
        fetch_layer(replace_page(2, build_json_response({"features": []})))


def test_server_that_ignores_the_offset_fails():
    layer = build_layer()

    def respond(request):
        request.parameters["resultOffset"] = "0"
        return layer(request)

    with pytest.raises(FeedError, match="returned 6 of 5 rows"):
        fetch_layer(respond)


def test_truncated_json_fails_the_layer():
    with pytest.raises(FeedError, match="invalid JSON"):
        fetch_layer(replace_page(2, FeedResponse('{"features": [')))


@pytest.mark.parametrize(
    "failure", [FeedResponse("", 503), build_error_response(500, ""), requests.ReadTimeout()]
)
def test_transient_failure_is_retried_twice(failure):
    assert len(fetch_layer(replace_page(2, failure, failure))) == 5


def test_third_transient_failure_fails_the_layer():
    with pytest.raises(FeedError, match="HTTP 503"):
        fetch_layer(replace_page(2, *[FeedResponse("", 503)] * 3))


@pytest.mark.parametrize("point", [("NaN", "NaN"), (822426.79, 482552.17), (None, None)])
def test_coordinates_that_are_not_degrees_yield_no_geometry(point):
    assert fetch_layer(build_layer(1, point=point))[0].geometry is None


def test_oversized_response_fails(monkeypatch):
    monkeypatch.setattr(http, "MAX_RESPONSE_BYTES", 10)

    with pytest.raises(FeedError, match="over 10 bytes"):
        fetch_text(create_session(lambda _: FeedResponse("x" * 11)), URL)


def test_error_message_omits_the_query_string():
    def respond(request):
        raise requests.ConnectionError(request.url)

    with pytest.raises(FeedError, match=rf"^{URL} failed: ConnectionError$"):
        fetch_text(create_session(respond), URL, {"api_key": "secret"})
