import click
from flask import Blueprint
from pydantic import ValidationError

from plomada.auth.models import Role
from plomada.auth.schemas import NewPassword
from plomada.auth.service import create_user
from plomada.core.errors import ApiError
from plomada.core.fields import Email, Name
from plomada.core.schemas import RequestSchema
from plomada.core.transaction import commit_transaction
from plomada.core.validation import convert_validation_error

blueprint = Blueprint("commands", __name__, cli_group=None)


class OperatorOptions(RequestSchema):
    name: Name
    email: Email
    password: NewPassword


@blueprint.cli.command("create-operator")
@click.option("--name", prompt=True)
@click.option("--email", prompt=True)
@click.password_option()
def create_operator(name: str, email: str, password: str) -> None:
    """Create a marketplace operator's account."""
    try:
        options = OperatorOptions(name=name, email=email, password=password)
        operator = create_user(Role.OPERATOR, options.name, options.email, options.password)
    except ValidationError as error:
        raise click.ClickException(convert_validation_error(error).message) from error
    except ApiError as error:
        raise click.ClickException(error.message) from error
    operator.is_email_confirmed = True
    commit_transaction()
    click.echo(f"Created operator {options.email}.")
