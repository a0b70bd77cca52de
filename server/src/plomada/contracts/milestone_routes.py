import uuid

from flask import Blueprint

from plomada.auth.context import get_current_user
from plomada.auth.models import Role
from plomada.contracts import milestones, payments
from plomada.contracts.access import lock_milestone
from plomada.contracts.responses import describe_milestone
from plomada.contracts.schemas import (
    DisputeRequest,
    MilestoneApprovalQuery,
    MilestoneResponse,
    RecordPaymentRequest,
)
from plomada.core.endpoint import endpoint

blueprint = Blueprint("milestones", __name__, url_prefix="/milestones/<uuid:milestone_id>")


@blueprint.post("/request")
@endpoint(Role.CONTRACTOR)
def request_milestone(milestone_id: uuid.UUID) -> MilestoneResponse:
    """Ask the client to approve the milestone's balance."""
    user = get_current_user()
    milestone = lock_milestone(user, milestone_id)
    milestones.request_milestone(milestone, user)
    return describe_milestone(milestone, user)


@blueprint.post("/cancel-request")
@endpoint(Role.CONTRACTOR)
def cancel_milestone_request(milestone_id: uuid.UUID) -> MilestoneResponse:
    """Return the milestone to pending."""
    user = get_current_user()
    milestone = lock_milestone(user, milestone_id)
    milestones.cancel_request(milestone, user)
    return describe_milestone(milestone, user)


@blueprint.post("/approve")
@endpoint(Role.CLIENT)
def approve_milestone(milestone_id: uuid.UUID, query: MilestoneApprovalQuery) -> MilestoneResponse:
    """Approve the balance, which is debited if the caller's mandate is active."""
    user = get_current_user()
    milestone = lock_milestone(user, milestone_id)
    milestones.approve_milestone(milestone, user, query.expected_balance)
    return describe_milestone(milestone, user)


@blueprint.post("/dispute")
@endpoint(Role.CLIENT)
def dispute_milestone(milestone_id: uuid.UUID, json: DisputeRequest) -> MilestoneResponse:
    """Dispute a request, with a reason. Nothing is collected."""
    user = get_current_user()
    milestone = lock_milestone(user, milestone_id)
    milestones.dispute_milestone(milestone, user, json.reason)
    return describe_milestone(milestone, user)


@blueprint.post("/payments")
@endpoint(Role.CONTRACTOR)
def record_payment(milestone_id: uuid.UUID, json: RecordPaymentRequest) -> MilestoneResponse:
    """Record a whole or partial payment. Repeating `id` records nothing more."""
    user = get_current_user()
    milestone = lock_milestone(user, milestone_id)
    payments.record_payment(milestone, user, json)
    return describe_milestone(milestone, user)


@blueprint.post("/payments/<uuid:payment_id>/reverse")
@endpoint(Role.CONTRACTOR)
def reverse_payment(milestone_id: uuid.UUID, payment_id: uuid.UUID) -> MilestoneResponse:
    """Reverse a recorded payment with a negative income entry."""
    user = get_current_user()
    milestone = lock_milestone(user, milestone_id)
    payments.reverse_payment(milestone, user, payment_id)
    return describe_milestone(milestone, user)
