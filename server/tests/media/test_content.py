import io

import av
import pytest
from PIL import ExifTags, Image, ImageCms

from tests.media.factories import (
    VIDEO_LOCATION,
    build_photo,
    build_video,
    encode_image,
    request_storage,
    upload_file,
)

ROTATE_CLOCKWISE_ORIENTATION = 6


@pytest.fixture
def store_file(app, contractor):
    """A function that uploads a file, and returns its description and the content served."""

    def store(content, content_type="image/jpeg"):
        response = upload_file(contractor, content, content_type)
        assert response.status_code == 200, response.json
        return response.json, request_storage(app, "GET", response.json["url"]).data

    return store


def test_rotated_photo_is_stored_upright(store_file):
    image = Image.new("RGB", (80, 40), "white")
    image.paste("black", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE_ORIENTATION

    media, content = store_file(encode_image(image, exif=exif))

    stored_image = Image.open(io.BytesIO(content)).convert("L")
    assert stored_image.size == (media["width"], media["height"]) == (40, 80)
    assert stored_image.getpixel((20, 10)) < 10
    assert stored_image.getpixel((20, 70)) > 245


def test_photo_loses_its_location_in_exif_xmp_and_comment(store_file):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = b"Ruzafa"
    original = encode_image(
        Image.new("RGB", (40, 40)), exif=exif, xmp=b"<city>Ruzafa</city>", comment="Ruzafa"
    )

    _, content = store_file(original)

    assert original.count(b"Ruzafa") == 3
    assert b"Ruzafa" not in content
    assert not Image.open(io.BytesIO(content)).getexif()


@pytest.mark.parametrize(
    ("size", "expected_size"), [((3000, 1500), (2048, 1024)), ((2, 30000), (1, 2048))]
)
def test_photo_is_resized_to_a_2048_pixel_long_edge(store_file, size, expected_size):
    _, content = store_file(build_photo(size=size))

    assert Image.open(io.BytesIO(content)).size == expected_size


def test_photo_keeps_its_colour_profile(store_file):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    _, content = store_file(encode_image(Image.new("RGB", (8, 8)), icc_profile=profile))

    assert Image.open(io.BytesIO(content)).info["icc_profile"] == profile


def test_transparent_png_becomes_a_jpeg_on_white(store_file):
    _, content = store_file(encode_image(Image.new("RGBA", (8, 8)), "PNG"), "image/png")

    stored_image = Image.open(io.BytesIO(content))
    assert (stored_image.format, stored_image.getpixel((4, 4))) == ("JPEG", (255, 255, 255))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"%PDF-1.7 not a photo", id="other file"),
        pytest.param(encode_image(Image.effect_noise((200, 200), 64))[:5000], id="truncated"),
        pytest.param(encode_image(Image.new("RGB", (8, 8)), "TIFF"), id="other image format"),
    ],
)
def test_file_that_is_not_a_whole_photo_is_refused(contractor, content):
    response = upload_file(contractor, content)

    assert (response.status_code, response.json["code"]) == (422, "invalid_photo")


@pytest.mark.parametrize("edge", [6000, 15000])
def test_decompression_bomb_is_refused(contractor, edge):
    content = encode_image(Image.new("1", (edge, edge)), "PNG")

    response = upload_file(contractor, content, "image/png")

    assert response.status_code == 422
    assert response.json["message"] == "This photo has too many pixels. The limit is 25 megapixels."


def test_video_loses_its_location(store_file):
    original = build_video()

    _, content = store_file(original, "video/quicktime")

    assert av.open(io.BytesIO(original)).metadata["location"] == VIDEO_LOCATION
    assert "location" not in av.open(io.BytesIO(content)).metadata
    assert VIDEO_LOCATION.encode() not in content


def test_video_keeps_its_frames_and_sound(store_file):
    _, content = store_file(build_video(duration_seconds=3), "video/quicktime")

    container = av.open(io.BytesIO(content))
    assert [stream.type for stream in container.streams] == ["video", "audio"]
    assert len(list(container.decode(video=0))) == 3


def test_portrait_video_keeps_its_rotation(store_file):
    media, content = store_file(build_video(rotation=-90), "video/quicktime")

    assert (media["width"], media["height"]) == (48, 64)
    assert next(av.open(io.BytesIO(content)).decode(video=0)).rotation == -90


def test_hevc_video_keeps_the_tag_that_ios_plays(store_file):
    _, content = store_file(build_video(codec="libx265", codec_tag="hvc1"), "video/quicktime")

    assert av.open(io.BytesIO(content)).streams.video[0].cctx.codec_tag == "hvc1"


def test_video_of_60_seconds_is_accepted(store_file):
    media, _ = store_file(build_video(duration_seconds=60), "video/mp4")

    assert media["durationSeconds"] == 60


def test_video_of_61_seconds_is_refused(contractor):
    response = upload_file(contractor, build_video(duration_seconds=61), "video/mp4")

    assert response.status_code == 422
    assert response.json["message"] == "A video can last up to 60 seconds."


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_photo(), id="photo"),
        pytest.param(build_video()[:600], id="truncated"),
        pytest.param(build_video(codec="mpeg4"), id="unsupported codec"),
    ],
)
def test_file_that_is_not_a_playable_video_is_refused(contractor, content):
    response = upload_file(contractor, content, "video/mp4")

    assert (response.status_code, response.json["code"]) == (422, "invalid_video")
