from evenside.app import create_app


def test_health_returns_200_when_database_answers(client):
    assert client.get("/health").json == {"status": "ok"}


def test_health_returns_503_when_database_is_unreachable(settings, dependencies, tmp_path):
    missing_socket_url = f"postgresql:///evenside?host={tmp_path}"
    app = create_app(settings.model_copy(update={"database_url": missing_socket_url}), dependencies)

    response = app.test_client().get("/health")

    assert (response.status_code, response.json["code"]) == (503, "unavailable")


def test_unknown_route_returns_error_shape(client):
    assert client.get("/missing").json == {"code": "not_found", "message": "We couldn’t find that."}
