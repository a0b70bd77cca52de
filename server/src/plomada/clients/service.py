import uuid

from sqlalchemy import Select, select

from plomada.clients.models import Client
from plomada.clients.schemas import ClientRequest, NewClientRequest
from plomada.companies.models import Company
from plomada.core.database import assign_fields, db, get_one
from plomada.core.idempotency import find_replayed_record


def select_clients(company: Company) -> Select[Client]:
    return select(Client).where(Client.company_id == company.id)


def get_client(company: Company, client_id: uuid.UUID) -> Client:
    return get_one(select_clients(company).where(Client.id == client_id))


def create_client(company: Company, request: NewClientRequest) -> Client:
    if stored_client := find_replayed_record(select_clients(company), request.id):
        return stored_client
    client = Client(company_id=company.id, **request.model_dump())
    db.session.add(client)
    db.session.flush()
    return client


def update_client(company: Company, client_id: uuid.UUID, request: ClientRequest) -> Client:
    client = get_client(company, client_id)
    assign_fields(client, request.model_dump())
    return client
