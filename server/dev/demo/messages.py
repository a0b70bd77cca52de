"""Conversations between the demo contractor and the demo client."""

import uuid
from datetime import timedelta

from dev.demo.firm import DemoFirm, get_time_on
from plomada.auth.models import Role
from plomada.messages.read_marks import advance_read_mark
from plomada.messages.schemas import NewMessageRequest
from plomada.messages.service import send_message

_CONTRACTOR, _CLIENT = Role.CONTRACTOR, Role.CLIENT

# The sender, days ago, hour and minute in UTC, and the text. A reply reads what came before it.
THREADS = {
    "Ruzafa flat": [
        (_CONTRACTOR, 12, 8, 5, "Good morning, Elena. The water will be off until about two, while we connect the new pipes."),
        (_CLIENT, 12, 8, 21, "Thanks for the warning. I have told the neighbour downstairs."),
        (_CLIENT, 6, 17, 40, "The brick wall looks wonderful in the photos!"),
        (_CLIENT, 6, 17, 41, "Will it shed dust?"),
        (_CONTRACTOR, 6, 18, 2, "No, it has two coats of matt sealer. You can wipe it with a damp cloth."),
        (_CONTRACTOR, 1, 9, 12, "The bathroom tiles are up. Do you prefer white or light grey grout?"),
        (_CLIENT, 1, 9, 30, "Light grey, please. It should be easier to keep clean."),
        (_CONTRACTOR, 1, 9, 33, "Good choice. The shower tray goes in on Tuesday."),
        (_CLIENT, 0, 7, 48, "Could I come by on Friday to see it?"),
        (_CLIENT, 0, 7, 49, "Any time after five suits me."),
    ],
    "Malvarrosa bathroom": [
        (_CLIENT, 4, 16, 10, "This one is my mother's flat. Could the shower be level with the floor?"),
        (_CONTRACTOR, 3, 7, 45, "Yes. The budget has a flush tray and a non-slip floor."),
    ],
}  # fmt: skip


def seed_messages(firm: DemoFirm) -> None:
    senders = {_CONTRACTOR: firm.company.owner, _CLIENT: firm.client_user}
    for project, plan in firm.projects:
        for role, days_ago, hour, minute, text in THREADS.get(plan.name, []):
            request = NewMessageRequest(id=uuid.uuid4(), project_id=project.id, text=text)
            message = send_message(senders[role], request)
            message.sent_at = get_time_on(firm.today - timedelta(days=days_ago), hour, minute)
            advance_read_mark(senders[role], project, message.sequence)
