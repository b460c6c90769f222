from uuid import uuid4

import pytest

from evenside.ingest.registry import list_feeds
from evenside.ingest.runner import run_ingest


@pytest.fixture
def ingest_feeds(context):
    """Run the named feeds, and return the summary lines."""

    def ingest(*names):
        lines = []
        run_ingest(
            context, [feed for feed in list_feeds(context.city) if feed.name in names], lines.append
        )
        return lines

    return ingest


@pytest.fixture
def search_addresses(client):
    def search(text):
        response = client.get("/addresses", query_string={"q": text})
        assert response.status_code == 200
        return response.json["items"]

    return search


@pytest.fixture
def save_home(client, user, search_addresses):
    """Save the best match for `text` as the user's home, with `overrides` applied."""

    def save(text, **overrides):
        match = search_addresses(text)[0]
        body = {"id": str(uuid4()), "kind": "home", **match, **overrides}
        response = client.post("/places", json=body, headers=user.headers)
        assert response.status_code == 201
        return response.json

    return save
