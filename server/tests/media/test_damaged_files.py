"""Whatever bytes are damaged, a file is either refused or stored readable."""

import io

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from plomada.core.errors import InvalidInputError
from plomada.media.photos import decode_photo, sanitize_photo
from plomada.media.videos import decode_first_frame, sanitize_video
from tests.media.factories import build_video, encode_image


def build_tagged_photo(image_format):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Phone"})
    exif[ExifTags.Base.XResolution] = 72
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (39, 28, 12)
    return encode_image(Image.new("RGB", (16, 8)), image_format, exif=exif)


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize(
    ("content", "sanitize", "decode"),
    [
        pytest.param(build_tagged_photo("JPEG"), sanitize_photo, decode_photo, id="jpeg"),
        pytest.param(build_tagged_photo("PNG"), sanitize_photo, decode_photo, id="png"),
        pytest.param(build_tagged_photo("WEBP"), sanitize_photo, decode_photo, id="webp"),
        pytest.param(build_video(), sanitize_video, decode_first_frame, id="video"),
    ],
)
@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(data=st.data())
def test_damaged_file_is_refused_or_readable(content, sanitize, decode, data):
    damaged_content, destination = bytearray(content), io.BytesIO()
    changes = st.tuples(st.integers(0, len(content) - 1), st.integers(0, 255))
    for index, value in data.draw(st.lists(changes, min_size=1, max_size=4)):
        damaged_content[index] = value

    try:
        properties = sanitize(io.BytesIO(damaged_content), destination)
    except InvalidInputError:
        return

    assert decode(destination).size == (properties.width, properties.height)
