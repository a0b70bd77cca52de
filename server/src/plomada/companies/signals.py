from blinker import Signal

company_created = Signal("Sent with the new `Company`, inside its transaction.")
