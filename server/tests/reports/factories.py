from plomada.reports.models import Report
from plomada.reports.service import add_report_media
from tests.support.factories import save_record


def create_report(project, media=(), **fields):
    defaults = {"text": "The walls are tiled.", "percent_complete": 40}
    report = save_record(Report(project_id=project.id, **defaults | fields))
    add_report_media(report, media)
    return report


def publish_report(api, project, media=(), **fields):
    body = {
        "text": "The walls are tiled.",
        "percentComplete": 62,
        "mediaIds": [str(item.id) for item in media],
    }
    return api.post(f"/projects/{project.id}/reports", body | fields)
