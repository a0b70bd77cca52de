"""Requests for a data export. `tasks.build_data_export` writes the file."""

import uuid

from sqlalchemy import select

from plomada.account.models import DataExport
from plomada.auth.models import User
from plomada.core.database import db, get_one
from plomada.core.generated_files import delete_generated_files


def create_data_export(user: User) -> DataExport:
    """Replace the user's earlier export, so that repeated requests store one file."""
    delete_generated_files(select(DataExport).where(DataExport.user_id == user.id))
    export = DataExport(user=user)
    db.session.add(export)
    db.session.flush()
    return export


def get_data_export(user: User, export_id: uuid.UUID) -> DataExport:
    return get_one(select(DataExport).filter_by(id=export_id, user_id=user.id))
