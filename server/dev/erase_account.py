"""Erases an account that requested its deletion, without the scheduled task's wait."""

import click
from sqlalchemy import select

from dev.app import app
from plomada.account.deletion import erase_user
from plomada.auth.models import User
from plomada.core.database import db
from plomada.core.transaction import commit_transaction


@click.command()
@click.argument("email")
def erase_account(email: str) -> None:
    with app.app_context():
        user = db.session.scalar(select(User).filter_by(email=email))
        if user is None or user.deletion_requested_at is None:
            raise click.ClickException(f"No account with email {email} has requested deletion.")
        erase_user(user)
        commit_transaction()


if __name__ == "__main__":
    erase_account()
