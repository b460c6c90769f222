from dataclasses import replace
from threading import Thread
from urllib.parse import parse_qsl, urlsplit

import pytest
import requests
from bs4 import BeautifulSoup
from flask import Flask
from werkzeug.serving import make_server

from dev.identity_providers import build_local_identity_providers
from dev.routes import oidc
from evenside.clients.identity_providers import build_identity_providers

VERIFIED_CONSENT = {"email": "Pat@Example.test", "verified": "on"}


@pytest.fixture
def provider_server():
    provider_app = Flask(__name__)
    provider_app.register_blueprint(oidc.blueprint)
    server = make_server("127.0.0.1", 0, provider_app)
    Thread(target=server.serve_forever, args=(0.01,)).start()
    yield server
    server.shutdown()
    server.server_close()


@pytest.fixture
def dependencies(dependencies, settings, provider_server):
    provider_url = f"http://127.0.0.1:{provider_server.port}"
    provider_settings = settings.model_copy(update={"public_url": provider_url})
    providers = build_local_identity_providers(provider_settings)
    return replace(dependencies, identity_providers=providers)


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def start_flow(client, provider="google"):
    return client.post("/auth/oauth/start", json={"provider": provider}).json


def submit_consent(flow, consent=VERIFIED_CONSENT):
    """Return the callback request that the provider makes the browser send."""
    response = requests.post(flow["authorizationUrl"], consent, allow_redirects=False, timeout=30)
    if response.is_redirect:
        return {"method": "GET", "query_string": parse_query(response.headers["Location"])}
    inputs = BeautifulSoup(response.text, "html.parser").find_all("input")
    return {"method": "POST", "data": {field["name"]: field["value"] for field in inputs}}


def send_callback(client, callback):
    return client.open("/auth/oauth/callback", **callback).location


def exchange_code(client, flow, return_url):
    body = {"code": parse_query(return_url)["code"], "verifier": flow["verifier"]}
    return client.post("/auth/oauth/token", json=body)


@pytest.mark.parametrize(("provider", "expected_method"), [("google", "GET"), ("apple", "POST")])
def test_verified_email_signs_in_to_the_existing_account(
    client, create_user, provider, expected_method
):
    user = create_user(auth_subject="pat@example.test")
    flow = start_flow(client, provider)
    callback = submit_consent(flow)

    token = exchange_code(client, flow, send_callback(client, callback)).json["token"]

    profile = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json
    assert (callback["method"], profile["id"]) == (expected_method, str(user.id))


@pytest.mark.parametrize("provider", ["google", "apple"])
def test_unverified_email_is_refused(client, provider):
    callback = submit_consent(start_flow(client, provider), {"email": "pat@example.test"})

    assert send_callback(client, callback) == "evenside://oauth?error=unverified_email"


@pytest.mark.parametrize("provider", ["google", "apple"])
def test_cancelled_consent_returns_to_the_app(client, provider):
    callback = submit_consent(start_flow(client, provider), {"cancel": ""})

    assert send_callback(client, callback) == "evenside://oauth?error=cancelled"


def test_state_is_single_use(client):
    callback = submit_consent(start_flow(client))
    send_callback(client, callback)

    assert send_callback(client, callback) == "evenside://oauth?error=expired"


def test_state_expires_after_15_minutes(client, clock):
    callback = submit_consent(start_flow(client))
    clock.advance(minutes=15)

    assert send_callback(client, callback) == "evenside://oauth?error=expired"


def test_provider_code_of_another_flow_fails_pkce(client):
    callback = submit_consent(start_flow(client))
    callback["query_string"]["state"] = parse_query(start_flow(client)["authorizationUrl"])["state"]

    assert send_callback(client, callback) == "evenside://oauth?error=failed"


@pytest.mark.parametrize("parameter", ["nonce", "client_id"])
def test_id_token_with_another_nonce_or_audience_is_refused(client, parameter):
    callback = submit_consent(start_flow(client))
    oidc.grants_by_code[callback["query_string"]["code"]][parameter] = "other"

    assert send_callback(client, callback) == "evenside://oauth?error=failed"


def test_exchange_code_is_single_use(client):
    flow = start_flow(client)
    return_url = send_callback(client, submit_consent(flow))
    exchange_code(client, flow, return_url)

    assert exchange_code(client, flow, return_url).status_code == 422


def test_exchange_requires_the_verifier_of_the_same_flow(client):
    return_url = send_callback(client, submit_consent(start_flow(client)))

    assert exchange_code(client, start_flow(client), return_url).status_code == 422


def test_unreachable_provider_returns_503(client, provider_server):
    provider_server.shutdown()
    provider_server.server_close()

    assert start_flow(client)["message"] == "We can’t reach Google. Use your email instead."


def test_unconfigured_provider_is_not_listed_and_cannot_start(client, dependencies):
    del dependencies.identity_providers["apple"]

    assert client.get("/auth/providers").json == {"items": ["google"]}
    assert start_flow(client, "apple")["code"] == "not_found"


@pytest.mark.parametrize("setting", ["google_client_id", "apple_client_id"])
def test_partly_configured_provider_fails_at_start(settings, setting):
    with pytest.raises(ValueError, match=f"{setting.upper()} requires"):
        build_identity_providers(settings.model_copy(update={setting: "client"}))
