"""Tests run on PostgreSQL, built by the migrations, and on Redis. Each test starts empty."""

import os
import shutil
import socket
import threading

import pytest
from flask_migrate import upgrade
from hypothesis import settings as hypothesis_settings
from pydantic import PostgresDsn, RedisDsn
from sqlalchemy import delete
from werkzeug.serving import make_server

from dev.database import create_database
from dev.factory import create_dev_app
from dev.settings import DevSettings
from plomada.auth.models import Role
from plomada.core.database import db
from plomada.core.redis import get_redis
from tests.support.api import ApiClient
from tests.support.factories import create_member, create_project, create_user
from tests.support.sockets import SocketClient

# Redis database 0 is the dev server's and 1 is Playwright's.
FIRST_REDIS_DATABASE = 2

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def server_socket():
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        yield listening_socket


@pytest.fixture(scope="session")
def settings(server_socket):
    worker_index = int(os.environ.get("PYTEST_XDIST_WORKER", "gw0").removeprefix("gw"))
    defaults = DevSettings()
    redis_server_url = str(defaults.redis_url).rsplit("/", 1)[0]
    return DevSettings(
        database_url=PostgresDsn(f"{defaults.database_url}_test{worker_index}"),
        redis_url=RedisDsn(f"{redis_server_url}/{FIRST_REDIS_DATABASE + worker_index}"),
        api_port=server_socket.getsockname()[1],
    )


@pytest.fixture(scope="session")
def app(settings):
    create_database(settings.database_url, should_replace=True)
    app = create_dev_app(settings)
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        upgrade()
    return app


@pytest.fixture(autouse=True)
def app_context(app, settings):
    with app.app_context():
        yield
        db.session.rollback()
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(delete(table))
        db.session.commit()
        get_redis().flushdb()
    shutil.rmtree(settings.storage_directory, ignore_errors=True)


@pytest.fixture
def held_tasks(app):
    """Tasks go to the broker, where no worker takes them, instead of running after the commit."""
    app.extensions["celery"].conf.task_always_eager = False
    yield
    app.extensions["celery"].conf.task_always_eager = True


@pytest.fixture(scope="session")
def server_url(app, settings, server_socket):
    """The app, served over real HTTP and WebSocket connections."""
    server = make_server("127.0.0.1", 0, app, threaded=True, fd=server_socket.fileno())
    threading.Thread(target=server.serve_forever, daemon=True).start()
    yield settings.api_url
    server.shutdown()


@pytest.fixture
def connect_socket(server_url):
    """A function that connects a `SocketClient` with a token."""
    sockets = []

    def connect(token):
        db.session.commit()
        sockets.append(SocketClient(server_url, token))
        return sockets[-1]

    yield connect
    for connected_socket in sockets:
        connected_socket.close()


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
def contractor(app):
    return ApiClient(app, create_user(Role.CONTRACTOR))


@pytest.fixture
def other_contractor(app):
    return ApiClient(app, create_user(Role.CONTRACTOR))


@pytest.fixture
def project(contractor):
    return create_project(contractor.user.company)


@pytest.fixture
def member(app, project):
    """A client user with access to `project`."""
    return ApiClient(app, create_member(project))


@pytest.fixture
def non_member(app):
    """A client user with no project."""
    return ApiClient(app, create_user(Role.CLIENT))


@pytest.fixture
def operator(app):
    return ApiClient(app, create_user(Role.OPERATOR))
