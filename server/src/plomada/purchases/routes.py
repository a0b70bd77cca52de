import uuid
from http import HTTPStatus

from flask import Blueprint

from plomada.auth.context import get_current_user
from plomada.auth.models import Role
from plomada.core.endpoint import endpoint
from plomada.projects.access import get_project, lock_project
from plomada.purchases import service
from plomada.purchases.schemas import PurchaseListResponse, PurchaseRequest

blueprint = Blueprint("purchases", __name__)


@blueprint.get("/projects/<uuid:project_id>/purchase-list")
@endpoint(Role.CONTRACTOR)
def get_purchase_list(project_id: uuid.UUID) -> PurchaseListResponse:
    """List the project's approved catalogue products, grouped by supplier."""
    project = get_project(get_current_user(), project_id)
    return PurchaseListResponse(orders=service.list_supplier_orders(project))


@blueprint.post("/projects/<uuid:project_id>/purchases")
@endpoint(Role.CONTRACTOR, status=HTTPStatus.CREATED)
def record_purchase(project_id: uuid.UUID, json: PurchaseRequest) -> PurchaseListResponse:
    """Mark products as purchased and record the expense. Repeating `id` records nothing."""
    project = lock_project(get_current_user(), project_id)
    service.record_purchase(project, json)
    return PurchaseListResponse(orders=service.list_supplier_orders(project))
