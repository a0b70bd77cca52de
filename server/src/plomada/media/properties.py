from dataclasses import dataclass


@dataclass(frozen=True)
class MediaProperties:
    """What validation measured. `width` and `height` are those of the upright picture."""

    width: int
    height: int
    duration_seconds: int | None = None
