"""Each signal is sent with the `Budget`, inside the transaction and under the project's lock.

A receiver refuses the change by raising an `ApiError`.
"""

from blinker import Signal

budget_sending = Signal("Sent while the budget is still a draft.")
budget_approved = Signal("Sent once the budget's state is `approved`.")
