"""Generated photos and videos, and the phone's three upload steps."""

import io
import uuid
from contextvars import Context

import av
from PIL import Image

from dev.media import store_photo
from plomada.media.models import MediaPurpose

VIDEO_LOCATION = "+39.4699-000.3763/"


def encode_image(image, image_format="JPEG", **options):
    content = io.BytesIO()
    image.save(content, image_format, **options)
    return content.getvalue()


def build_photo(size=(64, 48), color="teal"):
    return encode_image(Image.new("RGB", size, color))


def build_video(duration_seconds=2, codec="libx264", codec_tag=None, rotation=0):
    """Return a 64×48 video with sound, one frame a second, tagged with `VIDEO_LOCATION`."""
    content = io.BytesIO()
    with av.open(content, "w", format="mov") as container:
        container.metadata["location"] = VIDEO_LOCATION
        video = container.add_stream(codec, rate=1, width=64, height=48, pix_fmt="yuv420p")
        video.set_display_rotation(rotation)
        if codec_tag:
            video.cctx.codec_tag = codec_tag
        audio = container.add_stream("aac", rate=8000, layout="mono")
        for _ in range(duration_seconds):
            frame = av.VideoFrame.from_image(Image.new("RGB", (64, 48), "teal"))
            container.mux(video.encode(frame))
        silence = av.AudioFrame(format="s16", layout="mono", samples=8000)
        silence.planes[0].update(bytes(silence.planes[0].buffer_size))
        silence.sample_rate = 8000
        container.mux([*video.encode(), *audio.encode(silence), *audio.encode()])
    return content.getvalue()


def create_photo(user, purpose=MediaPurpose.REPORT):
    return store_photo(user, purpose, build_photo())


def request_storage(app, method, url, **options):
    return Context().run(app.test_client().open, url, method=method, buffered=True, **options)


def request_target(api, content, content_type="image/jpeg", purpose="report", **fields):
    defaults = {"id": str(uuid.uuid4()), "purpose": purpose, "contentType": content_type}
    return api.post("/uploads", defaults | {"size": len(content)} | fields)


def put_file(api, target, content):
    response = request_storage(
        api.app, "PUT", target["url"], data=content, headers=target["headers"]
    )
    assert response.status_code == 200


def upload_file(api, content, content_type="image/jpeg", purpose="report"):
    """Upload `content` as the phone does, and return the response of the last step."""
    upload_id = str(uuid.uuid4())
    put_file(api, request_target(api, content, content_type, purpose, id=upload_id).json, content)
    return api.post(f"/uploads/{upload_id}/complete")


def list_stored_files(settings):
    return sorted(path for path in settings.storage_directory.rglob("*") if path.is_file())
