"""The dev entry point of the API (`app`) and of the worker with its scheduler (`celery_app`)."""

from dev.factory import create_dev_app
from dev.settings import DevSettings

app = create_dev_app(DevSettings())
celery_app = app.extensions["celery"]
