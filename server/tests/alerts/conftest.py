from datetime import timedelta
from uuid import uuid4

import pytest

from dev.feeds.adapter import FeedResponse, build_json_response
from dev.feeds.alert_formats import build_weather_document, build_weather_feature


@pytest.fixture
def poll_weather(ingest_response):
    def poll(*features, response=None):
        response = response or build_json_response(build_weather_document(list(features)))
        return ingest_response("weather-alerts", response)

    return poll


@pytest.fixture
def poll_news(ingest_response):
    return lambda *articles: ingest_response(
        "city-notices", FeedResponse("".join(articles), content_type="text/html")
    )


@pytest.fixture
def build_feature(clock):
    def build(message_id="A", replaces=None, **fields):
        if replaces:
            fields = {"messageType": "Update", "references": [{"identifier": replaces}], **fields}
        feature = build_weather_feature(message_id, clock(), clock() + timedelta(hours=6))
        feature["geometry"] = fields.pop("geometry", None)
        feature["properties"].update(fields)
        return feature

    return build


@pytest.fixture
def get_alerts(client):
    return lambda: client.get("/alerts").json["items"]


@pytest.fixture
def gateway(dependencies):
    return dependencies.push_gateway


@pytest.fixture
def create_recipient(client, create_user, clock):
    def create(token=None, is_premium=False):
        user = create_user(premium_until=clock() + timedelta(days=30) if is_premium else None)
        body = {"token": token or uuid4().hex, "platform": "ios"}
        assert client.post("/push-tokens", json=body, headers=user.headers).status_code == 204
        return user

    return create
