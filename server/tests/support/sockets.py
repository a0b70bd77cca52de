import time

import socketio


def wait_until(predicate, timeout_seconds=10):
    """Return the first true result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"No true result in {timeout_seconds} s"
        time.sleep(0.02)
    return result


class SocketClient:
    """A real Socket.IO client that records every event as `(name, payload)`."""

    def __init__(self, server_url, token):
        self.events = []
        self.client = socketio.Client(reconnection=False)
        self.client.on("*", lambda name, payload: self.events.append((name, payload)))
        self.client.connect(
            server_url, auth={"token": token}, transports=["websocket"], wait_timeout=10
        )

    def list_payloads(self, event_name):
        return [payload for name, payload in self.events if name == event_name]

    def wait_for_event(self, event_name):
        return wait_until(lambda: self.list_payloads(event_name))[0]

    def wait_for_disconnect(self):
        return wait_until(lambda: not self.client.connected)

    def close(self):
        self.client.disconnect()
