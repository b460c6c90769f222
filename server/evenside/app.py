"""The composition root."""

from apiflask import APIFlask
from flask import Response, abort, request
from werkzeug.middleware.proxy_fix import ProxyFix

from evenside.api.cached_responses import CachedResponseMiddleware
from evenside.api.error_handlers import register_error_handlers
from evenside.api.json_provider import PydanticJsonProvider
from evenside.api.openapi import configure_openapi
from evenside.api.registry import BLUEPRINTS
from evenside.api.request_log import register_request_log
from evenside.cities.city import load_city
from evenside.cli.registry import COMMANDS
from evenside.clients.mail import register_mail_extension
from evenside.context import EXTENSION_NAME, Context
from evenside.database import create_database_engine
from evenside.dependencies import Dependencies
from evenside.realtime.socket_server import attach_socket_server
from evenside.settings import Settings

# The photo route raises this limit for its own requests.
MAX_BODY_BYTES = 64 * 1024


def create_app(settings: Settings, dependencies: Dependencies) -> APIFlask:
    app = APIFlask(
        "evenside",
        title="Evenside API",
        version="1.2.0",
        spec_path=None,
        docs_path=None,
    )
    app.json = PydanticJsonProvider(app)
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.extensions[EXTENSION_NAME] = Context(
        settings=settings,
        dependencies=dependencies,
        city=load_city(settings.city),
        engine=create_database_engine(settings.database_url, settings.database_pool_size),
    )
    configure_openapi(app)
    register_error_handlers(app)
    register_request_log(app)
    register_mail_extension(app)
    app.before_request(reject_nul_in_path)
    app.after_request(disable_caching_by_default)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command in COMMANDS:
        app.cli.add_command(command)
    attach_socket_server(app)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    app.wsgi_app = CachedResponseMiddleware(app)  # type: ignore[method-assign]
    return app


def reject_nul_in_path() -> None:
    """No stored id contains U+0000, and PostgreSQL rejects it as a parameter."""
    if "\x00" in request.path:
        abort(404)


def disable_caching_by_default(response: Response) -> Response:
    """A phone's HTTP cache is on disk, where a private response would outlive signing out."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response
