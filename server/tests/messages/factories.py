import uuid

from plomada.core.database import db
from plomada.core.transaction import commit_transaction
from plomada.messages.schemas import NewMessageRequest
from plomada.messages.service import send_message


def create_message(project, sender, text="Hello"):
    request = NewMessageRequest(id=uuid.uuid4(), project_id=project.id, text=text)
    message = send_message(sender, request)
    commit_transaction()
    return message


def build_payload(project, text="Hello"):
    return {"id": str(uuid.uuid4()), "projectId": str(project.id), "text": text}


def emit_message(socket, payload):
    """Send `message:send` and return its acknowledgement."""
    db.session.commit()
    return socket.client.call("message:send", payload, timeout=20)


def list_texts(caller, project, **query):
    page = caller.get(f"/projects/{project.id}/messages", query_string=query).json
    return [message["text"] for message in page["items"]]
