from concurrent.futures import ThreadPoolExecutor
from contextvars import Context
from functools import partialmethod

from sqlalchemy import text

from plomada.app import API_PREFIX
from plomada.auth.sessions import start_session
from plomada.core.database import db
from tests.support.sockets import wait_until


class ApiClient:
    """Calls the API as `user`. Records that the test added to its session are committed first."""

    def __init__(self, app, user=None, token=None):
        self.app = app
        self.user = user
        self.token = token or (start_session(user) if user else None)

    def send(self, method, path, json=None, headers=None, **options):
        """Send a request in an empty context, so that it shares no session with the test."""
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        if json is not None:
            options["json"] = json
        return Context().run(
            self.app.test_client().open,
            API_PREFIX + path,
            method=method,
            headers=authorization | (headers or {}),
            **options,
        )

    def request(self, method, path, json=None, **options):
        db.session.commit()
        return self.send(method, path, json, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    delete = partialmethod(request, "DELETE")


def send_concurrently(*requests):
    """Send each `(client, method, path, json)` from its own thread, and return the responses."""
    db.session.commit()
    with ThreadPoolExecutor(len(requests)) as executor:
        return list(executor.map(lambda request: ApiClient.send(*request), requests))


def _is_blocking_a_query():
    blocked_queries = "SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    return db.session.scalar(text(f"SELECT EXISTS ({blocked_queries})"))


def send_behind_lock(client, method, path, json=None, before_commit=lambda: None):
    """Send a request, and commit the test's transaction once the request waits for its locks."""
    with ThreadPoolExecutor(1) as executor:
        response = executor.submit(client.send, method, path, json)
        try:
            wait_until(_is_blocking_a_query)
            before_commit()
        finally:
            db.session.commit()
        return response.result()
