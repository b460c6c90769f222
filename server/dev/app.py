"""Builds the application with stand-ins."""

from ipaddress import ip_address

import requests
from apiflask import APIFlask
from flask import abort, request
from flask_cors import CORS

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
    app.before_request(restrict_dev_routes_to_loopback)
    for module in (alerts, basemap, inbox, logins, oidc):
        app.register_blueprint(module.blueprint)
    return app


def restrict_dev_routes_to_loopback() -> None:
    if request.path.startswith("/dev/") and not ip_address(str(request.remote_addr)).is_loopback:
        abort(404)
