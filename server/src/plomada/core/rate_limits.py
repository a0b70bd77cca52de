"""Rate limits, counted in Redis so that they hold across processes."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from plomada.services import get_settings

limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)

limit_by_address = limiter.limit(lambda: get_settings().address_rate_limit)
