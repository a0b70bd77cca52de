"""Progress reports, with generated photos and a generated video."""

import io
from dataclasses import dataclass
from datetime import timedelta
from functools import cache

import av
from PIL import Image

from dev.demo.firm import DemoFirm, ProjectPlan, get_time_on
from dev.demo.textures import render_texture
from dev.media import store_photo, store_video
from plomada.auth.models import User
from plomada.core.database import db
from plomada.media.models import Media, MediaPurpose
from plomada.projects.models import Project, ProjectStatus
from plomada.reports.models import Report
from plomada.reports.service import add_report_media

PHOTO_SIZE = (960, 720)
VIDEO_WIDTH, VIDEO_HEIGHT = 640, 480
VIDEO_FRAME_RATE, VIDEO_SECONDS = 20, 4


@dataclass(frozen=True)
class Stage:
    percent_complete: int
    text: str
    photo_textures: tuple[str, ...] = ()
    video_texture: str | None = None


STAGES = {
    "flat": [
        Stage(8, "Demolition is finished and the rubble has gone. The lift and the stairs are clean again.", ("concrete",)),
        Stage(20, "The new partitions are up. Come by this week if you want to move any socket: it is easy now."),
        Stage(35, "Plumbing and wiring passed their tests, and the plaster is drying. Here is a look at the hall floor.", ("plaster", "concrete", "marble", "white_tile"), "oak_plank"),
        Stage(48, "The original brick wall is cleaned and sealed.", ("brick", "oak_plank")),
        Stage(62, "Bathroom walls are tiled. We grout tomorrow and fit the shower tray on Tuesday.", ("sage_tile", "sand_tile", "slate_tile")),
        Stage(100, "The floors are oiled and the flat is clean. The keys are ready for you.", ("oak_plank",)),
    ],
    "kitchen": [
        Stage(10, "The old units are out, and water and gas are capped."),
        Stage(55, "The floor is laid. Please do not walk on it until tomorrow.", ("slate_tile",)),
        Stage(85, "The worktop and the splashback are in. Only the appliances are left.", ("marble", "white_tile")),
        Stage(100, "The appliances are connected and tested. Their manuals are in the top drawer."),
    ],
    "bathroom": [
        Stage(45, "The shower is waterproofed and held water for 24 hours."),
        Stage(100, "The screen and the basin are fitted. Let the silicone cure overnight.", ("sand_tile",)),
    ],
    "painting": [
        Stage(15, "The furniture is covered and the cracks are filled."),
        Stage(40, "The ceilings have two coats, and the walls are primed.", ("plaster",)),
        Stage(100, "Every room is painted. The leftover tins are labelled for touch-ups."),
    ],
}  # fmt: skip


@cache
def _render_photo(texture: str) -> bytes:
    content = io.BytesIO()
    render_texture(texture, PHOTO_SIZE).save(content, "JPEG", quality=90)
    return content.getvalue()


def _store_panning_video(owner: User, texture: str) -> Media:
    surface, content = Image.open(io.BytesIO(_render_photo(texture))), io.BytesIO()
    with av.open(content, "w", format="mp4") as container:
        stream = container.add_stream("h264", VIDEO_FRAME_RATE, {"preset": "ultrafast"})
        stream.cctx.width, stream.cctx.height = VIDEO_WIDTH, VIDEO_HEIGHT
        for index in range(VIDEO_FRAME_RATE * VIDEO_SECONDS):
            view = surface.crop((index * 3, 0, index * 3 + VIDEO_WIDTH, VIDEO_HEIGHT))
            container.mux(stream.encode(av.VideoFrame.from_image(view)))
        container.mux(stream.encode())
    return store_video(owner, MediaPurpose.REPORT, content)


def _store_stage_media(owner: User, stage: Stage) -> list[Media]:
    videos = [_store_panning_video(owner, stage.video_texture)] if stage.video_texture else []
    photos = map(_render_photo, stage.photo_textures)
    return videos + [store_photo(owner, MediaPurpose.REPORT, photo) for photo in photos]


def _seed_project_reports(firm: DemoFirm, project: Project, plan: ProjectPlan) -> None:
    stages = [s for s in STAGES[plan.job_type] if s.percent_complete <= plan.percent_complete]
    if plan.status is ProjectStatus.FINISHED:
        stages = stages[-2:]
    worked_days = min(plan.start_days_ago - 1, plan.duration_days)
    for stage in stages:
        elapsed_days = worked_days * stage.percent_complete // plan.percent_complete
        day = project.start_date + timedelta(days=elapsed_days)
        report = Report(
            project_id=project.id,
            text=stage.text,
            percent_complete=stage.percent_complete,
            published_at=get_time_on(day, 16, stage.percent_complete % 60),
        )
        db.session.add(report)
        db.session.flush()
        add_report_media(report, _store_stage_media(firm.company.owner, stage))


def seed_reports(firm: DemoFirm) -> None:
    for project, plan in firm.projects:
        _seed_project_reports(firm, project, plan)
