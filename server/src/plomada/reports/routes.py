import uuid
from http import HTTPStatus

from flask import Blueprint

from plomada.auth.context import get_current_user
from plomada.auth.models import Role
from plomada.core.endpoint import endpoint
from plomada.core.pagination import Page, PageQuery, fetch_page
from plomada.projects.access import get_project, lock_project
from plomada.reports import service
from plomada.reports.models import Report
from plomada.reports.schemas import NewReportRequest, ReportResponse

blueprint = Blueprint("reports", __name__)


@blueprint.get("/projects/<uuid:project_id>/reports")
@endpoint(Role.CONTRACTOR, Role.CLIENT)
def list_reports(project_id: uuid.UUID, query: PageQuery) -> Page[ReportResponse]:
    """List a project's reports, newest first."""
    reports = service.select_reports(get_project(get_current_user(), project_id))
    return fetch_page(Page[ReportResponse], reports, query, Report.published_at)


@blueprint.post("/projects/<uuid:project_id>/reports")
@endpoint(Role.CONTRACTOR, status=HTTPStatus.CREATED)
def publish_report(project_id: uuid.UUID, json: NewReportRequest) -> ReportResponse:
    """Publish a report and notify the clients. Repeating `id` returns the stored one."""
    project = lock_project(get_current_user(), project_id)
    return ReportResponse.model_validate(service.publish_report(project, json))


@blueprint.delete("/projects/<uuid:project_id>/reports/<uuid:report_id>")
@endpoint(Role.CONTRACTOR)
def delete_report(project_id: uuid.UUID, report_id: uuid.UUID) -> None:
    """Delete a report with its photos and videos."""
    service.delete_report(lock_project(get_current_user(), project_id), report_id)
