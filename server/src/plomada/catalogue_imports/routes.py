import uuid
from http import HTTPStatus

from flask import Blueprint
from sqlalchemy import select

from plomada.auth.models import Role
from plomada.catalogue_imports import service
from plomada.catalogue_imports.models import CatalogueImport, ImportState
from plomada.catalogue_imports.schemas import (
    CatalogueImportResponse,
    ImportConfirmationRequest,
    ImportIssueQuery,
    ImportIssueResponse,
    ImportOptions,
    ImportUploadResponse,
    NewImportRequest,
)
from plomada.core.endpoint import endpoint
from plomada.core.pagination import Page, PageQuery, fetch_page

blueprint = Blueprint("catalogue_imports", __name__)


@blueprint.get("/operator/imports")
@endpoint(Role.OPERATOR)
def list_imports(query: PageQuery) -> Page[CatalogueImportResponse]:
    """List the imports whose file arrived, newest first."""
    imports = select(CatalogueImport).where(CatalogueImport.state != ImportState.UPLOADING)
    return fetch_page(Page[CatalogueImportResponse], imports, query, CatalogueImport.created_at)


@blueprint.post("/operator/imports")
@endpoint(Role.OPERATOR, status=HTTPStatus.CREATED)
def create_import(json: NewImportRequest) -> ImportUploadResponse:
    """Create an import, and get the URL and headers with which to PUT its file."""
    return service.create_import(json)


@blueprint.get("/operator/imports/<uuid:import_id>")
@endpoint(Role.OPERATOR)
def get_import(import_id: uuid.UUID) -> CatalogueImportResponse:
    """Get an import's state and progress, with its preview or result."""
    return service.describe_import(service.get_import(import_id))


@blueprint.post("/operator/imports/<uuid:import_id>/analyze")
@endpoint(Role.OPERATOR, status=HTTPStatus.ACCEPTED)
def analyze_import(import_id: uuid.UUID, json: ImportOptions) -> CatalogueImportResponse:
    """Read the file with these options and build a preview. No product changes."""
    return service.describe_import(service.start_analysis(import_id, json))


@blueprint.post("/operator/imports/<uuid:import_id>/confirm")
@endpoint(Role.OPERATOR, status=HTTPStatus.ACCEPTED)
def confirm_import(
    import_id: uuid.UUID, json: ImportConfirmationRequest
) -> CatalogueImportResponse:
    """Apply the preview of `revision` to the catalogue."""
    return service.describe_import(service.confirm_import(import_id, json.revision))


@blueprint.delete("/operator/imports/<uuid:import_id>")
@endpoint(Role.OPERATOR)
def discard_import(import_id: uuid.UUID) -> None:
    """Delete an import that is neither running nor applied."""
    service.discard_import(import_id)


@blueprint.get("/operator/imports/<uuid:import_id>/issues")
@endpoint(Role.OPERATOR)
def list_import_issues(import_id: uuid.UUID, query: ImportIssueQuery) -> Page[ImportIssueResponse]:
    """List the refused rows, or the skipped section headings, in line order."""
    return service.list_issues(import_id, query)
