import uuid
from datetime import timedelta

from celery import shared_task
from flask_babel import force_locale
from flask_babel import gettext as _
from flask_mail import Message
from sqlalchemy import delete

from plomada.auth.codes import issue_code
from plomada.auth.models import CodePurpose, EmailCode, User, UserSession
from plomada.auth.sessions import TOKEN_LIFETIME
from plomada.core.database import db, get_current_time
from plomada.core.tasks import periodic_task
from plomada.core.transaction import commit_transaction
from plomada.services import get_services


def _compose_code_message(user: User, purpose: CodePurpose, code: str) -> Message:
    if purpose is CodePurpose.RESET_PASSWORD:
        subject = _("Reset your Plomada password")
        instruction = _("Enter this code in the app within 15 minutes to choose a new password:")
    else:
        subject = _("Confirm your e-mail address for Plomada")
        instruction = _("Enter this code in the app to confirm your e-mail address:")
    footer = _("If you did not ask for it, ignore this message.")
    return Message(subject, [user.email], body=f"{instruction}\n\n{code}\n\n{footer}")


@shared_task(autoretry_for=(OSError,), retry_backoff=True, max_retries=12)
def send_email_code(user_id: str, purpose_name: str) -> None:
    user, purpose = db.session.get(User, uuid.UUID(user_id)), CodePurpose(purpose_name)
    if user is None:
        return
    with force_locale(user.language):
        message = _compose_code_message(user, purpose, issue_code(user, purpose))
    commit_transaction()
    get_services().mailer.send_message(message)


@periodic_task(timedelta(hours=1))
def purge_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(UserSession).where(UserSession.renewed_at < now - TOKEN_LIFETIME))
    db.session.execute(delete(EmailCode).where(EmailCode.expires_at < now))
