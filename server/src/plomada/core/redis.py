from typing import cast

from flask import current_app
from redis import Redis

# Without timeouts, a frozen Redis blocks every request that touches it.
REDIS_TIMEOUTS = {"socket_timeout": 2, "socket_connect_timeout": 2}


def create_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(redis_url, decode_responses=True, **REDIS_TIMEOUTS)


def get_redis() -> Redis:
    return cast(Redis, current_app.extensions["redis"])
