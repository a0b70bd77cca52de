"""Removal of an erased client user from the records that stay with their contractors."""

import uuid
from collections.abc import Sequence

from flask_babel import force_locale
from flask_babel import gettext as _
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from plomada.account.models import DataExport, PendingAnonymization
from plomada.auth.models import User
from plomada.budget_pdfs.models import BudgetPdf
from plomada.budgets.models import ApprovalChannel, Budget
from plomada.clients.models import Client
from plomada.companies.models import Company
from plomada.contracts.models import Mandate, MilestoneEvent
from plomada.core.database import db
from plomada.core.generated_files import delete_generated_files
from plomada.money_entries.models import MoneyExport
from plomada.notifications.models import Notification
from plomada.projects.models import Project, ProjectMember


def _delete_copies(project_ids: list[uuid.UUID]) -> None:
    """Delete the notifications and generated files that may repeat a client's name or words."""
    db.session.execute(delete(Notification).where(Notification.project_id.in_(project_ids)))

    delete_generated_files(select(BudgetPdf).join(Budget).where(Budget.project_id.in_(project_ids)))

    company_ids = select(Project.company_id).where(Project.id.in_(project_ids))
    delete_generated_files(select(MoneyExport).where(MoneyExport.company_id.in_(company_ids)))

    party_ids = select(Company.owner_id).where(Company.id.in_(company_ids))
    member_ids = select(ProjectMember.user_id).where(ProjectMember.project_id.in_(project_ids))
    delete_generated_files(
        select(DataExport).where(DataExport.user_id.in_(party_ids.union(member_ids)))
    )


def remove_client_traces(user: User, projects: Sequence[Project]) -> None:
    """Clear what `user` left on `projects`, and mark their client records for anonymization."""
    db.session.execute(update(Budget).filter_by(approver_id=user.id).values(approver_name=None))
    db.session.execute(update(MilestoneEvent).filter_by(actor_id=user.id).values(reason=None))
    db.session.execute(update(Mandate).filter_by(holder_id=user.id).values(last_digits=""))
    _delete_copies([project.id for project in projects])

    client_ids = {project.client_id for project in projects}
    client_ids.update(db.session.scalars(select(Client.id).where(Client.user_id == user.id)))
    for client_id in client_ids:
        pending = insert(PendingAnonymization).values(client_id=client_id)
        db.session.execute(pending.on_conflict_do_nothing())


def _anonymize_client(client: Client) -> None:
    with force_locale(db.session.get_one(Company, client.company_id).owner.language):
        client.name = _("Deleted client")
    client.phone, client.email = "", None

    project_ids = list(db.session.scalars(select(Project.id).filter_by(client_id=client.id)))
    sent_budgets = update(Budget).where(
        Budget.project_id.in_(project_ids), Budget.sent_at.is_not(None)
    )
    db.session.execute(sent_budgets.values(client_name=client.name, rejection_reason=None))
    approved_in_app = sent_budgets.where(Budget.approval_channel == ApprovalChannel.APP)
    db.session.execute(approved_in_app.values(approver_name=None))
    _delete_copies(project_ids)


def anonymize_pending_clients() -> None:
    client_ids_with_members = select(Project.client_id).join(ProjectMember)
    ready_client_ids = (
        delete(PendingAnonymization)
        .where(PendingAnonymization.client_id.not_in(client_ids_with_members))
        .returning(PendingAnonymization.client_id)
    )
    for client_id in db.session.scalars(ready_client_ids).all():
        _anonymize_client(db.session.get_one(Client, client_id))
