"""Each signal is sent inside the transaction, with the locked `Project` as its sender."""

from blinker import Signal

project_cancelled = Signal()
member_removed = Signal("Carries the `user` who lost access.")
