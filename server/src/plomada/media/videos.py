"""Validation of untrusted videos, and remuxing without their metadata."""

import math
from typing import IO

import av
from av.container import InputContainer
from av.stream import Stream
from flask_babel import gettext as _
from PIL import Image

from plomada.core.errors import InvalidInputError
from plomada.media.properties import MediaProperties

MAX_VIDEO_SECONDS = 60
MAX_FRAME_PIXELS = 4096 * 2304
VIDEO_CODECS = ("h264", "hevc", "vp9", "av1")
AUDIO_CODEC = "aac"


def _create_invalid_video_error() -> InvalidInputError:
    message = _("This file is not a video, or it is damaged. Choose another one.")
    return InvalidInputError("invalid_video", message)


def _open_video(source: IO[bytes]) -> InputContainer:
    # The MP4 demuxer also reads QuickTime. Without `format`, a JPEG would open as a video.
    source.seek(0)
    return av.open(source, "r", format="mp4")


def _get_codec_name(stream: Stream) -> str | None:
    """Return None for a codec that FFmpeg has no decoder for."""
    return stream.cctx.codec.canonical_name if stream.cctx else None


def _get_video_stream(container: InputContainer) -> av.VideoStream:
    stream = next(iter(container.streams.video), None)
    if stream is None or _get_codec_name(stream) not in VIDEO_CODECS:
        raise _create_invalid_video_error()
    if stream.cctx.width * stream.cctx.height > MAX_FRAME_PIXELS:
        message = _("This video's resolution is too high. The limit is 4K.")
        raise InvalidInputError("video_too_many_pixels", message)
    return stream


def decode_first_frame(source: IO[bytes]) -> Image.Image:
    """Return the first frame of the video in `source`, upright."""
    with _open_video(source) as container:
        frame = next(container.decode(_get_video_stream(container)), None)
        if frame is None:
            raise _create_invalid_video_error()
        image: Image.Image = frame.to_image()
        return image.rotate(frame.rotation, expand=True)


def _remux_video(source: IO[bytes], destination: IO[bytes]) -> int:
    """Copy the picture and the sound, and return the duration in whole seconds.

    Tags and timed metadata tracks, where phones record the location, are left behind.
    """
    duration_seconds = 0
    with _open_video(source) as container, av.open(destination, "w", format="mp4") as output:
        video = _get_video_stream(container)
        output_video = output.add_stream_from_template(video, opaque=True)
        # FFmpeg would retag HEVC as `hev1`, which iOS does not play.
        output_video.cctx.codec_tag = video.cctx.codec_tag
        output_streams: dict[int, Stream] = {video.index: output_video}
        for audio in container.streams.audio:
            if _get_codec_name(audio) == AUDIO_CODEC:
                output_streams[audio.index] = output.add_stream_from_template(audio, opaque=True)
                break

        for packet in container.demux(tuple(container.streams[i] for i in output_streams)):
            if packet.pts is None or not packet.time_base:
                continue
            if packet.is_corrupt:
                raise _create_invalid_video_error()
            # Rounded down, since a camera stops a few frames after its limit.
            end_time = (packet.pts + (packet.duration or 0)) * packet.time_base
            duration_seconds = max(duration_seconds, math.floor(end_time))
            if duration_seconds > MAX_VIDEO_SECONDS:
                message = _("A video can last up to %(limit)d seconds.", limit=MAX_VIDEO_SECONDS)
                raise InvalidInputError("video_too_long", message)
            packet.stream = output_streams[packet.stream_index]
            output.mux(packet)
    return duration_seconds


def sanitize_video(source: IO[bytes], destination: IO[bytes]) -> MediaProperties:
    try:
        frame = decode_first_frame(source)
        return MediaProperties(frame.width, frame.height, _remux_video(source, destination))
    except (av.FFmpegError, OSError, ValueError) as error:
        raise _create_invalid_video_error() from error
