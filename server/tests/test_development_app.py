import pytest

from dev.app import create_development_app
from evenside.context import get_context


@pytest.fixture
def client(app, settings, clock):
    development_app = create_development_app(settings, clock)
    yield development_app.test_client()
    get_context(development_app).engine.dispose()


@pytest.mark.parametrize("path", ["/dev/basemap", "//dev/basemap", "/dev/inbox"])
def test_dev_route_answers_only_loopback_callers_even_when_cached(client, path):
    assert client.get("/dev/basemap").status_code == 200

    response = client.get(environ_overrides={"PATH_INFO": path, "REMOTE_ADDR": "192.0.2.1"})

    assert response.status_code == 404
