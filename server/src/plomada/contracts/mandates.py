import uuid

from flask_babel import gettext as _

from plomada.auth.models import User
from plomada.contracts.access import find_contract, lock_mandate
from plomada.contracts.collection import (
    is_debit_available,
    select_user_mandate_ids,
    start_collections,
)
from plomada.contracts.gateway import GatewayRefusalError, GatewayUnavailableError, MandateEvent
from plomada.contracts.models import OPEN_MANDATE_STATUSES, Contract, Mandate, MandateStatus
from plomada.contracts.notifications import emit_contract_update, notify_of_mandate_status
from plomada.contracts.schemas import MandateRequest
from plomada.contracts.tasks import cancel_gateway_mandate, get_gateway
from plomada.core.database import db
from plomada.core.errors import ConflictError, InvalidInputError, ServiceUnavailableError
from plomada.core.tasks import enqueue_task
from plomada.projects.models import Project


def _find_open_mandate(contract: Contract, holder: User) -> Mandate | None:
    for mandate in contract.mandates:
        if mandate.holder_id == holder.id and mandate.status in OPEN_MANDATE_STATUSES:
            return mandate
    return None


def create_mandate(contract: Contract, holder: User, request: MandateRequest) -> None:
    """Call the gateway within the request, so that the IBAN is never stored."""
    if not is_debit_available() or contract.project.company.owner.deletion_requested_at:
        raise ConflictError("debit_unavailable", _("Direct debit is not offered. Pay by transfer."))
    if _find_open_mandate(contract, holder):
        raise ConflictError(
            "mandate_exists", _("You already have a direct debit for this project.")
        )

    mandate_id = uuid.uuid4()
    try:
        reference = get_gateway().create_mandate(mandate_id, request.holder_name, request.iban)
    except GatewayRefusalError as error:
        message = _("This account does not accept direct debits. Try another one.")
        raise InvalidInputError("account_refused", message, "iban") from error
    except GatewayUnavailableError as error:
        raise ServiceUnavailableError from error

    contract.mandates.append(
        Mandate(
            id=mandate_id, holder_id=holder.id, reference=reference, last_digits=request.iban[-4:]
        )
    )
    emit_contract_update(contract)


def _change_status(mandate: Mandate, status: MandateStatus) -> bool:
    """Return whether the status changed. `failed` and `cancelled` are final."""
    if mandate.status not in OPEN_MANDATE_STATUSES or mandate.status is status:
        return False
    mandate.status = status
    notify_of_mandate_status(mandate)
    return True


def apply_mandate_event(event: MandateEvent) -> None:
    mandate = lock_mandate(event.mandate_id)
    if _change_status(mandate, MandateStatus(event.status)):
        start_collections(mandate.contract)


def _cancel_mandate(mandate: Mandate) -> None:
    if _change_status(mandate, MandateStatus.CANCELLED):
        enqueue_task(cancel_gateway_mandate, mandate.reference)


def cancel_project_mandate(project: Project, user: User) -> None:
    contract = find_contract(project)
    if contract and (mandate := _find_open_mandate(contract, user)):
        _cancel_mandate(mandate)


def cancel_user_mandates(user: User) -> None:
    """Cancel the mandates that a client holds, or those of a contractor's projects."""
    open_ids = select_user_mandate_ids(user).where(Mandate.status.in_(OPEN_MANDATE_STATUSES))
    # Locking the projects in one order prevents a deadlock between two such calls.
    for mandate_id in db.session.scalars(open_ids.order_by(Contract.project_id)).all():
        _cancel_mandate(lock_mandate(mandate_id))
