import uuid
from http import HTTPStatus

from flask import Blueprint

from plomada.auth.context import get_current_company
from plomada.auth.models import Role
from plomada.clients import service
from plomada.clients.models import Client
from plomada.clients.schemas import ClientRequest, ClientResponse, NewClientRequest
from plomada.core.endpoint import endpoint
from plomada.core.pagination import Page, PageQuery, fetch_page

blueprint = Blueprint("clients", __name__)


@blueprint.get("/clients")
@endpoint(Role.CONTRACTOR)
def list_clients(query: PageQuery) -> Page[ClientResponse]:
    """List the company's clients, newest first."""
    clients = service.select_clients(get_current_company())
    return fetch_page(Page[ClientResponse], clients, query, Client.created_at)


@blueprint.post("/clients")
@endpoint(Role.CONTRACTOR, status=HTTPStatus.CREATED)
def create_client(json: NewClientRequest) -> ClientResponse:
    """Create a client. Repeating `id` returns the stored one."""
    return ClientResponse.model_validate(service.create_client(get_current_company(), json))


@blueprint.put("/clients/<uuid:client_id>")
@endpoint(Role.CONTRACTOR)
def update_client(client_id: uuid.UUID, json: ClientRequest) -> ClientResponse:
    """Replace a client's details."""
    client = service.update_client(get_current_company(), client_id, json)
    return ClientResponse.model_validate(client)
