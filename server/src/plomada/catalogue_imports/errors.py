MAX_QUOTED_LENGTH = 40


class UnreadableFileError(Exception):
    """The whole file is refused. The message is for the operator."""


class InvalidRowError(Exception):
    """One row is left out. The message is for the operator."""


def shorten_value(text: str) -> str:
    return text if len(text) <= MAX_QUOTED_LENGTH else f"{text[:MAX_QUOTED_LENGTH]}…"
