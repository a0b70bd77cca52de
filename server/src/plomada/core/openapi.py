"""Request validation and the OpenAPI document, both through SpecTree."""

import json

import click
from flask import Blueprint, current_app
from pydantic import ValidationError
from spectree import SpecTree

from plomada.core.schemas import ErrorResponse
from plomada.core.validation import convert_validation_error

blueprint = Blueprint("spec", __name__, cli_group=None)


def _raise_validation_error(
    _request: object, _response: object, error: Exception | None, *_: object
) -> None:
    if isinstance(error, ValidationError):
        raise convert_validation_error(error)


spectree = SpecTree(
    "flask",
    title="Plomada API",
    version="1",
    mode="strict",
    annotations=True,
    before=_raise_validation_error,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
    security_schemes=[{"name": "bearer", "data": {"type": "http", "scheme": "bearer"}}],
)


@blueprint.cli.command("openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    spectree.app = current_app
    click.echo(json.dumps(spectree.spec, indent=2, sort_keys=True))
