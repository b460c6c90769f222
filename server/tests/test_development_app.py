import pytest

from dev.app import create_development_app


@pytest.mark.parametrize("path", ["/dev/basemap", "//dev/basemap", "/dev/inbox"])
def test_dev_route_answers_only_loopback_callers_even_when_cached(app, settings, clock, path):
    client = create_development_app(settings, clock).test_client()
    assert client.get("/dev/basemap").status_code == 200

    response = client.get(environ_overrides={"PATH_INFO": path, "REMOTE_ADDR": "192.0.2.1"})

    assert response.status_code == 404
