"""Runs a `SocketManager` whose Redis is behind a proxy that the test can break."""

import socket
import threading
from contextlib import suppress
from unittest.mock import Mock
from urllib.parse import urlsplit

import pytest

from plomada.core import socket_manager
from plomada.core.redis import get_redis
from plomada.core.socket_manager import SocketManager
from tests.support.sockets import wait_until


class RedisProxy:
    def __init__(self, redis_url):
        self.redis_url = urlsplit(redis_url)
        self.listener = socket.create_server(("127.0.0.1", 0))
        self.url = f"redis://127.0.0.1:{self.listener.getsockname()[1]}/15"
        self.connections = []
        self.is_frozen = False
        threading.Thread(target=self.accept_connections, daemon=True).start()

    def accept_connections(self):
        with suppress(OSError):
            while True:
                client, _address = self.listener.accept()
                server = socket.create_connection((self.redis_url.hostname, self.redis_url.port))
                self.connections += [client, server]
                for pair in ((client, server), (server, client)):
                    threading.Thread(target=self.forward_bytes, args=pair, daemon=True).start()

    def forward_bytes(self, source, destination):
        with suppress(OSError), source:
            while data := source.recv(4096):
                if not self.is_frozen:
                    destination.sendall(data)

    def close_connections(self):
        for connection in list(self.connections):
            with suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)


class ListenerStoppedError(Exception):
    pass


@pytest.fixture
def proxy(settings):
    proxy = RedisProxy(str(settings.redis_url))
    with proxy.listener:
        yield proxy


@pytest.fixture
def manager(proxy, monkeypatch):
    """A subscribed manager with one socket. `payloads` holds what it has received."""
    monkeypatch.setattr(socket_manager, "IDLE_TIMEOUT_SECONDS", 1)
    manager = SocketManager(proxy.url)
    manager.channel, manager.payloads = proxy.url, []
    manager.set_server(Mock())
    manager.basic_enter_room("socket-id", "/", None, eio_sid="engine-id")

    def receive_payloads():
        with suppress(ListenerStoppedError):
            manager.payloads.extend(manager._listen())

    thread = threading.Thread(target=receive_payloads, daemon=True)
    thread.start()
    wait_until(lambda: get_redis().publish(manager.channel, "subscribed") and manager.payloads)
    yield manager
    manager.server.sleep.side_effect = ListenerStoppedError
    proxy.is_frozen = True
    proxy.close_connections()
    thread.join()


def wait_for_disconnected_id(manager):
    call = wait_until(lambda: manager.server.start_background_task.call_args)
    assert call.args[0] is manager.server.disconnect
    return call.args[1]


def test_closed_connection_disconnects_the_sockets(proxy, manager):
    proxy.close_connections()

    assert wait_for_disconnected_id(manager) == "socket-id"


def test_frozen_redis_disconnects_the_sockets(proxy, manager):
    proxy.is_frozen = True

    assert wait_for_disconnected_id(manager) == "socket-id"


def test_events_resume_after_an_outage(proxy, manager):
    proxy.close_connections()
    wait_for_disconnected_id(manager)

    assert wait_until(
        lambda: get_redis().publish(manager.channel, "resumed") and "resumed" in manager.payloads
    )
