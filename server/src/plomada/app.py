"""The application factory, shared by the API, the socket process, the worker and the scheduler."""

from collections.abc import Mapping
from importlib import import_module
from pathlib import Path
from typing import Any

from flask import Flask
from flask_babel import Babel
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from flask_migrate import Migrate
from sqlalchemy import make_url

from plomada.auth.sessions import TOKEN_LIFETIME
from plomada.core import health, openapi
from plomada.core.database import db
from plomada.core.error_handlers import register_error_handlers
from plomada.core.json_provider import JsonProvider
from plomada.core.localization import get_request_language
from plomada.core.rate_limits import limiter
from plomada.core.redis import REDIS_TIMEOUTS, create_redis_client
from plomada.core.tasks import create_celery_app
from plomada.services import Services
from plomada.settings import Settings
from plomada.sockets import SocketOptions, init_sockets

API_PREFIX = "/api/v1"
MAX_BODY_BYTES = 4 * 1024 * 1024

# Each package has a `routes` module with a `blueprint`, and may have a `tasks` module.
FEATURE_PACKAGES = [
    "plomada.account",
    "plomada.auth",
    "plomada.budget_pdfs",
    "plomada.budgets",
    "plomada.catalogue",
    "plomada.catalogue_imports",
    "plomada.clients",
    "plomada.companies",
    "plomada.contracts",
    "plomada.dashboard",
    "plomada.estimates",
    "plomada.media",
    "plomada.messages",
    "plomada.money_entries",
    "plomada.notifications",
    "plomada.portal",
    "plomada.projects",
    "plomada.purchases",
    "plomada.reports",
    "plomada.training",
]


def _build_config(settings: Settings) -> dict[str, Any]:
    database_url = make_url(str(settings.database_url)).set(drivername="postgresql+psycopg2")
    return {
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MAX_CONTENT_LENGTH": MAX_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "connect_args": {"options": "-c timezone=UTC"},
            "hide_parameters": True,
        },
        "JWT_ACCESS_TOKEN_EXPIRES": TOKEN_LIFETIME,
        "MAIL_DEFAULT_SENDER": settings.mail_sender,
        "RATELIMIT_STORAGE_URI": str(settings.redis_url),
        "RATELIMIT_STORAGE_OPTIONS": REDIS_TIMEOUTS,
    }


def create_app(
    settings: Settings,
    services: Services,
    socket_options: SocketOptions | None = None,
    extra_config: Mapping[str, Any] | None = None,
) -> Flask:
    app = Flask("plomada", static_folder=None)
    app.json = JsonProvider(app)
    app.config.update(_build_config(settings), **(extra_config or {}))
    redis_url = str(settings.redis_url)
    app.extensions.update(
        settings=settings, services=services, redis=create_redis_client(redis_url)
    )

    db.init_app(app)
    Migrate(app, db, directory=str(Path(app.root_path, "migrations")))
    Babel(app, locale_selector=get_request_language)
    JWTManager(app)
    Mail(app)
    limiter.init_app(app)
    register_error_handlers(app)

    app.register_blueprint(openapi.blueprint)
    app.register_blueprint(health.blueprint, url_prefix=API_PREFIX)
    for package in FEATURE_PACKAGES:
        app.register_blueprint(import_module(f"{package}.routes").blueprint, url_prefix=API_PREFIX)

    init_sockets(app, redis_url, socket_options or SocketOptions())
    app.extensions["celery"] = create_celery_app(app, redis_url, FEATURE_PACKAGES)
    return app
