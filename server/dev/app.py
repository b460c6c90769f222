"""Builds the application with stand-ins."""

from collections.abc import Iterable
from ipaddress import ip_address
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import requests
from apiflask import APIFlask
from flask_cors import CORS
from werkzeug.exceptions import NotFound

from dev.feeds.adapter import FeedAdapter, FeedSource, create_feed_session
from dev.feeds.registry import build_responders
from dev.identity_providers import build_local_identity_providers
from dev.push_gateway import FakePushGateway
from dev.receipt_verifier import FakeReceiptVerifier
from dev.routes import alerts, basemap, inbox, logins, oidc
from dev.settings import DevelopmentSettings
from evenside.app import create_app
from evenside.cities.city import load_city
from evenside.clock import Clock
from evenside.dependencies import Dependencies


def build_dependencies(settings: DevelopmentSettings, clock: Clock) -> Dependencies:
    if settings.feed_source == "live":
        feed_session = requests.Session()
    else:
        source = FeedSource(load_city(settings.city), clock, settings.snapshot_directory)
        feed_session = create_feed_session(FeedAdapter(build_responders(source)))
    return Dependencies(
        clock=clock,
        feed_session=feed_session,
        identity_providers=build_local_identity_providers(settings),
        push_gateway=FakePushGateway(),
        receipt_verifier=FakeReceiptVerifier(),
        is_sample_data=settings.is_sample_data,
    )


def create_development_app(settings: DevelopmentSettings, clock: Clock) -> APIFlask:
    app = create_app(settings, build_dependencies(settings, clock))
    CORS(app, origins=[settings.preview_url], max_age=600)
    app.wsgi_app = restrict_dev_routes_to_loopback(app.wsgi_app)  # type: ignore[method-assign,assignment]
    for module in (alerts, basemap, inbox, logins, oidc):
        app.register_blueprint(module.blueprint)
    return app


def restrict_dev_routes_to_loopback(application: WSGIApplication) -> WSGIApplication:
    """A middleware, because a cached response does not reach Flask's hooks."""

    def dispatch(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        is_dev_route = environ["PATH_INFO"].lstrip("/").startswith("dev/")
        if is_dev_route and not ip_address(environ["REMOTE_ADDR"]).is_loopback:
            return NotFound()(environ, start_response)
        return application(environ, start_response)

    return dispatch
