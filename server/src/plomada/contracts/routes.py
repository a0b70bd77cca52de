import uuid
from http import HTTPStatus

from flask import Blueprint, request
from flask_babel import gettext as _

from plomada.auth.context import get_current_user
from plomada.auth.models import Role
from plomada.budgets.signals import budget_approved, budget_sending
from plomada.contracts import (
    access,
    change_orders,
    deposits,
    mandates,
    milestone_routes,
    milestones,
    service,
)
from plomada.contracts.attempts import apply_payment_event
from plomada.contracts.collection import is_debit_available
from plomada.contracts.gateway import InvalidWebhookError, MandateEvent, PaymentEvent
from plomada.contracts.responses import describe_contract
from plomada.contracts.schemas import (
    ContractBasisResponse,
    ContractResponse,
    MandateRequest,
    MilestonePlanRequest,
    NewContractRequest,
)
from plomada.contracts.tasks import get_gateway
from plomada.core.endpoint import endpoint, public_endpoint
from plomada.core.errors import ApiError, NotFoundError
from plomada.projects.access import get_project, lock_project
from plomada.projects.signals import member_removed, project_cancelled

blueprint = Blueprint("contracts", __name__)
blueprint.register_blueprint(milestone_routes.blueprint)

budget_sending.connect(change_orders.check_deduction)
budget_approved.connect(change_orders.apply_change_order)
member_removed.connect(mandates.cancel_project_mandate)
project_cancelled.connect(milestones.cancel_open_requests)


@blueprint.get("/projects/<uuid:project_id>/contract-basis")
@endpoint(Role.CONTRACTOR)
def get_contract_basis(project_id: uuid.UUID) -> ContractBasisResponse:
    """Give the approved total and the deposits from which a contract would be created."""
    project = get_project(get_current_user(), project_id)
    budget = service.find_approved_budget(project)
    return ContractBasisResponse(
        approved_total=budget.total if budget else None,
        deposit_total=deposits.sum_deposits(deposits.list_deposit_entries(project)),
    )


@blueprint.get("/projects/<uuid:project_id>/contract")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def get_contract(project_id: uuid.UUID) -> ContractResponse:
    """Get the contract, or a 404 with the code `no_contract`."""
    user = get_current_user()
    return describe_contract(access.get_contract(get_project(user, project_id)), user)


@blueprint.post("/projects/<uuid:project_id>/contract")
@endpoint(Role.CONTRACTOR, status=HTTPStatus.CREATED)
def create_contract(project_id: uuid.UUID, json: NewContractRequest) -> ContractResponse:
    """Create the contract from the approved budget, whose total the milestones must equal."""
    user = get_current_user()
    return describe_contract(service.create_contract(lock_project(user, project_id), json), user)


@blueprint.put("/projects/<uuid:project_id>/contract")
@endpoint(Role.CONTRACTOR)
def replace_milestones(project_id: uuid.UUID, json: MilestonePlanRequest) -> ContractResponse:
    """Replace the milestones. Only pending ones with no payment may change."""
    user = get_current_user()
    contract = access.get_contract(lock_project(user, project_id))
    service.replace_milestones(contract, json.milestones)
    return describe_contract(contract, user)


@blueprint.post("/projects/<uuid:project_id>/mandate")
@endpoint(Role.CLIENT, status=HTTPStatus.CREATED)
def create_mandate(project_id: uuid.UUID, json: MandateRequest) -> ContractResponse:
    """Authorise debits of the milestones that the caller approves."""
    user = get_current_user()
    contract = access.get_contract(lock_project(user, project_id))
    mandates.create_mandate(contract, user, json)
    return describe_contract(contract, user)


@blueprint.delete("/projects/<uuid:project_id>/mandate")
@endpoint(Role.CLIENT)
def cancel_mandate(project_id: uuid.UUID) -> None:
    """Cancel the caller's mandate. A debit in flight still settles."""
    user = get_current_user()
    mandates.cancel_project_mandate(lock_project(user, project_id), user)


@blueprint.post("/payment-webhooks")
@public_endpoint()
def receive_payment_webhook() -> None:
    """Apply a signed event from the payment gateway. Events may repeat and arrive in any order."""
    if not is_debit_available():
        raise NotFoundError
    try:
        event = get_gateway().parse_webhook(request.get_data(), request.headers)
    except InvalidWebhookError as error:
        message = _("The signature or the event is not valid.")
        raise ApiError(HTTPStatus.BAD_REQUEST, "invalid_webhook", message) from error
    match event:
        case PaymentEvent():
            apply_payment_event(event)
        case MandateEvent():
            mandates.apply_mandate_event(event)
