"""The production entry point of the Celery worker and its scheduler."""

from celery.signals import setup_logging

from plomada.production.factory import create_production_app

app = create_production_app().extensions["celery"]


@setup_logging.connect
def keep_logging_configuration(**_arguments: object) -> None:
    """Celery leaves logging alone when this signal has a receiver."""
