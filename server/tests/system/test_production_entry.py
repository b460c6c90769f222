import json
import subprocess
import sys
from uuid import uuid4

import pytest

from dev.processes import SERVER_DIRECTORY, build_production_environment
from tests.route_examples import build_photo_form, create_rows


def run_production_python(code, environment):
    return subprocess.run(
        [sys.executable, "-c", f"import sys, evenside.wsgi; {code}"],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL"])
def test_start_fails_and_names_missing_setting(settings, name):
    environment = build_production_environment(settings)
    del environment[name]

    result = run_production_python("", environment)

    assert (result.returncode, result.stderr) == (
        1,
        f"Invalid configuration. {name}: Field required\n",
    )


def test_start_imports_nothing_from_dev(settings):
    code = "print([name for name in sys.modules if name.split('.')[0] == 'dev'])"

    assert run_production_python(code, build_production_environment(settings)).stdout == "[]\n"


def test_dev_routes_return_404(api):
    responses = [
        api.send("POST", "/dev/token", json={"email": "driver@example.test"}),
        api.send("POST", "/dev/reset"),
        api.send("GET", "/dev/inbox?to=driver@example.test"),
        api.send("GET", "/dev/basemap"),
    ]

    assert [response.status_code for response in responses] == [404] * 4


def test_development_login_cannot_sign_in_without_mailed_code(api):
    body = {"email": "moderator@example.test", "code": "000000"}

    assert api.send("POST", "/auth/verify", json=body).status_code == 422


def test_local_identity_providers_are_not_offered(api):
    assert api.send("GET", "/auth/providers").json() == {"items": []}


def test_preview_origin_gets_no_cors_header(api):
    response = api.send("GET", "/health", headers={"Origin": "http://localhost:8082"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_request_is_logged_as_json_under_its_id(api):
    response = api.send("GET", "/addresses?q=2501+coolidge")

    record = json.loads(api.log_path.read_text().splitlines()[-1])
    assert (record["request_id"], record["route"], record["status"]) == (
        response.headers["X-Request-Id"],
        "/addresses",
        200,
    )


def test_log_holds_no_token_code_email_address_or_coordinate(api, user):
    place = {
        "id": str(user.id),
        "kind": "home",
        "label": "Coolidge",
        "lat": 43.10922,
        "lng": -89.35,
    }
    api.send("POST", "/places", json=place, headers=user.headers)
    api.send("GET", "/addresses?q=Coolidge")
    # The SMTP port is closed, so this request also logs a failure.
    api.send("POST", "/auth/code", json={"email": "pat@example.test"})
    api.send("POST", "/auth/verify", json={"email": "pat@example.test", "code": "493 817"})

    log = api.log_path.read_text()
    secrets = [user.headers["Authorization"][-20:], "pat@", "493 817", "Coolidge", "43.10922"]
    assert [secret for secret in secrets if secret in log] == []


def test_fake_receipt_is_refused(api, user):
    body = {"receipt": f"fake/{user.id}/2099-01-01T00:00:00Z"}

    response = api.send("POST", "/premium/receipts", json=body, headers=user.headers)

    assert (response.status_code, response.json()["code"]) == (422, "receipt_invalid")
    assert api.send("GET", "/me", headers=user.headers).json()["isPremium"] is False


@pytest.mark.usefixtures("sample_district")
def test_photo_thread_returns_results_and_errors_to_the_request(api, client, user):
    _, path_values = create_rows(client, user)
    path = f"/tickets/{path_values['ticket_id']}/photos"

    def upload(content):
        form = {"data": {"id": str(uuid4())}, "files": {"file": ("photo.jpg", content)}}
        return api.send("POST", path, headers=user.headers, **form).status_code

    assert [upload(build_photo_form()["file"][0]), upload(b"text")] == [201, 422]
