"""A short animation for the demo lesson about setting a tile."""

import io

import av
from PIL import Image

from dev.demo.training_diagrams import STEEL, Diagram

FRAME_RATE = 12
FRAME_SIZE = (720, 450)
STEP_LABELS = ["1. Set the tile", "2. Slide it across the ridges", "3. Full contact, no voids"]
FRAMES_PER_STEP = 2 * FRAME_RATE


def _render_frame(background: Image.Image, frame_index: int) -> Image.Image:
    time_in_steps = frame_index / FRAMES_PER_STEP
    descent, collapse = min(time_in_steps, 1), min(max(time_in_steps - 1, 0), 1)
    ridge_top, tile_left = 520 + 50 * collapse, 200 + 60 * collapse
    tile_bottom = ridge_top - 160 * (1 - descent)

    diagram = Diagram()
    diagram.image.paste(background)
    for x in range(260, 1160, 100):
        diagram.draw.rectangle((x, ridge_top, x + 50 + 50 * collapse, 620), fill=STEEL)
    diagram.draw.rectangle((tile_left, tile_bottom - 70, tile_left + 900, tile_bottom), "#d6c7ae")
    diagram.draw_label(STEP_LABELS[int(time_in_steps)], (720, 150))
    return diagram.image.resize(FRAME_SIZE, Image.Resampling.BOX)


def render_tile_setting_video() -> io.BytesIO:
    background = Diagram()
    background.fill_texture("concrete", (0, 620, 1440, 900))
    content = io.BytesIO()
    with av.open(content, "w", format="mp4") as container:
        stream = container.add_stream("libx264", FRAME_RATE, {"preset": "veryfast"})
        stream.cctx.width, stream.cctx.height = FRAME_SIZE
        for frame_index in range(len(STEP_LABELS) * FRAMES_PER_STEP):
            image = _render_frame(background.image, frame_index)
            container.mux(stream.encode(av.VideoFrame.from_image(image)))
        container.mux(stream.encode())
    content.seek(0)
    return content
