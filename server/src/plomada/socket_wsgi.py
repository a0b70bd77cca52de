"""The production entry point of the Socket.IO process, for gunicorn's gevent worker."""

from plomada.production.factory import create_production_app
from plomada.sockets import SocketOptions

app = create_production_app(SocketOptions(async_mode="gevent"))
