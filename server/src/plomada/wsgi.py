"""The production entry point of the HTTP API and of Flask commands."""

from plomada.production.factory import create_production_app

app = create_production_app()
