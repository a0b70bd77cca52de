import textwrap
import uuid
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta

from flask_babel import gettext as _
from flask_babel import lazy_gettext
from sqlalchemy import Select, delete, func, select
from sqlalchemy.orm import selectinload

from plomada.auth.models import User
from plomada.core.database import db, get_current_time, get_one
from plomada.core.errors import InvalidInputError
from plomada.core.idempotency import find_replayed_record
from plomada.core.realtime import emit_to_project
from plomada.media.models import Media, MediaPurpose, MediaType
from plomada.media.service import attach_media, delete_media
from plomada.notifications.models import Notification, NotificationCategory
from plomada.notifications.service import notify_members
from plomada.projects.models import Project
from plomada.reports.models import Report, ReportMedia
from plomada.reports.schemas import NewReportRequest

NOTIFICATION_BODY_LENGTH = 140
MAX_BACKDATING = timedelta(days=30)


def select_reports(project: Project) -> Select[Report]:
    return select(Report).where(Report.project_id == project.id).options(selectinload(Report.media))


def add_report_media(report: Report, media_items: Iterable[Media]) -> None:
    db.session.add_all(
        ReportMedia(report_id=report.id, media_id=media.id, position=position)
        for position, media in enumerate(media_items)
    )
    db.session.flush()


def _attach_unused_media(user: User, media_ids: list[uuid.UUID]) -> list[Media]:
    media_items = [attach_media(user, media_id, MediaPurpose.REPORT) for media_id in media_ids]
    used_count = db.session.scalar(select(func.count()).where(ReportMedia.media_id.in_(media_ids)))
    if used_count or len(set(media_ids)) < len(media_ids):
        message = _("A photo or video can be used only once.")
        raise InvalidInputError("media_in_use", message, "mediaIds")
    return media_items


def _resolve_publication_time(phone_time: datetime | None) -> datetime:
    """Trust the phone's clock within limits, so that queued reports keep their day and order."""
    now = get_current_time()
    if phone_time and now - MAX_BACKDATING <= phone_time <= now:
        return phone_time.astimezone(UTC)
    return now


def _update_progress(project: Project) -> None:
    percentages = select(Report.percent_complete).where(Report.project_id == project.id)
    newest_first = percentages.order_by(Report.published_at.desc(), Report.id.desc())
    project.percent_complete = db.session.scalar(newest_first.limit(1)) or 0


def _notify_of_report(project: Project, report: Report) -> None:
    title = lazy_gettext(
        "%(project)s is %(percent)d%% complete",
        project=project.name,
        percent=project.percent_complete,
    )
    summary = textwrap.shorten(report.text, NOTIFICATION_BODY_LENGTH, placeholder="…")
    body = summary or lazy_gettext("See the latest photos and videos of the work.")
    notify_members(project, NotificationCategory.REPORT, title, body, report.id)


def publish_report(project: Project, request: NewReportRequest) -> Report:
    if stored_report := find_replayed_record(select_reports(project), request.id):
        return stored_report
    if not request.text and not request.media_ids:
        raise InvalidInputError("empty_report", _("Write a few words or add a photo."), "text")

    media_items = _attach_unused_media(project.company.owner, request.media_ids)
    report = Report(
        id=request.id,
        project_id=project.id,
        text=request.text,
        percent_complete=request.percent_complete,
        published_at=_resolve_publication_time(request.published_at),
    )
    db.session.add(report)
    db.session.flush()
    add_report_media(report, media_items)

    _update_progress(project)
    emit_to_project(project.id, "report:published")
    _notify_of_report(project, report)
    return report


def delete_report(project: Project, report_id: uuid.UUID) -> None:
    """Delete the report with its media and notifications, and restore the previous progress."""
    report = get_one(select_reports(project).where(Report.id == report_id))
    for media in report.media:
        delete_media(media)
    db.session.delete(report)
    db.session.execute(
        delete(Notification).where(
            Notification.project_id == project.id, Notification.subject_id == report_id
        )
    )

    _update_progress(project)
    emit_to_project(project.id, "report:deleted")


def get_latest_photos(project_ids: Iterable[uuid.UUID]) -> dict[uuid.UUID, Media]:
    """Map each project to the first photo of its newest report that has one, in one query."""
    latest_photo_id = (
        select(ReportMedia.media_id)
        .join(Report)
        .join(Media)
        .where(Report.project_id == Project.id, Media.type == MediaType.PHOTO)
        .order_by(Report.published_at.desc(), ReportMedia.position)
        .limit(1)
        .correlate(Project)
        .scalar_subquery()
    )
    photos = select(Project.id, Media).join_from(Project, Media, Media.id == latest_photo_id)
    return dict(db.session.execute(photos.where(Project.id.in_(project_ids))).all())
