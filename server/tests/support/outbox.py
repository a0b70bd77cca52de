import re

from dev.fakes.mail import list_sent_messages


def list_messages_to(email):
    return [message for message in list_sent_messages() if message["to"] == email]


def get_latest_code(email):
    return re.search(r"\b\d{6}\b", list_messages_to(email)[0]["body"]).group()
