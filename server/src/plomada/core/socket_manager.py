"""The Redis message queue that carries Socket.IO events between processes."""

import logging
from collections.abc import Iterator
from urllib.parse import urlsplit

from redis import RedisError
from redis import TimeoutError as RedisTimeoutError
from redis.client import PubSub

from plomada.core.redis import REDIS_TIMEOUTS, create_redis_client
from socketio import RedisManager

IDLE_TIMEOUT_SECONDS = 5
RESUBSCRIBE_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


def _receive_message(subscription: PubSub) -> dict[str, str]:
    """Return the next message of any type. Raises if an idle connection ignores a ping."""
    message: dict[str, str] | None = subscription.get_message(timeout=IDLE_TIMEOUT_SECONDS)
    if message is None:
        subscription.ping()
        message = subscription.get_message(timeout=IDLE_TIMEOUT_SECONDS)
    if message is None:
        raise RedisTimeoutError(f"No reply to PING in {IDLE_TIMEOUT_SECONDS} s")
    return message


class SocketManager(RedisManager):
    """Disconnects this process's sockets whenever they may have missed an event.

    The app then reconnects and refetches. `RedisManager` would keep them connected and silent.
    """

    def __init__(self, redis_url: str) -> None:
        # Redis pub/sub ignores database numbers, so the channel carries it.
        channel = f"socketio{urlsplit(redis_url).path}"
        super().__init__(redis_url, channel=channel, redis_options=REDIS_TIMEOUTS)

    def _disconnect_local_sockets(self) -> None:
        for socket_id, _engine_id in self.get_participants("/", None):
            # One task each, because the disconnect handler waits for Redis.
            self.server.start_background_task(self.server.disconnect, socket_id, ignore_queue=True)

    def _listen(self) -> Iterator[str]:
        redis = create_redis_client(self.redis_url)
        has_subscribed = False
        while True:
            try:
                with redis.pubsub() as subscription:
                    subscription.subscribe(self.channel)
                    while True:
                        message = _receive_message(subscription)
                        if message["type"] == "message":
                            yield message["data"]
                        elif message["type"] == "subscribe":
                            # redis-py can also resubscribe by itself, without an error.
                            if has_subscribed:
                                self._disconnect_local_sockets()
                            has_subscribed = True
            except RedisError as error:
                logger.error("The subscription to %s is lost: %s", self.channel, error)
                self._disconnect_local_sockets()
                self.server.sleep(RESUBSCRIBE_DELAY_SECONDS)
