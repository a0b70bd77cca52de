"""The switches that mute a category's pushes and e-mails. Activity lists everything regardless."""

from sqlalchemy.dialects.postgresql import insert

from plomada.auth.models import Role, User
from plomada.core.database import db
from plomada.notifications.models import NotificationCategory as Category
from plomada.notifications.models import NotificationPreference
from plomada.notifications.schemas import (
    NotificationPreferenceRequest,
    NotificationPreferenceResponse,
)

EMAIL_CATEGORIES = (Category.BUDGET, Category.PAYMENT)
ROLE_CATEGORIES = {
    Role.CONTRACTOR: (Category.MESSAGE, Category.BUDGET, Category.PAYMENT, Category.PROJECT),
    Role.CLIENT: (Category.MESSAGE, Category.REPORT, Category.BUDGET, Category.PAYMENT),
}


def get_preference(user: User, category: Category) -> NotificationPreferenceResponse:
    stored = db.session.get(NotificationPreference, (user.id, category))
    can_email = category in EMAIL_CATEGORIES
    return NotificationPreferenceResponse(
        category=category,
        is_push_enabled=stored is None or stored.is_push_enabled,
        is_email_enabled=can_email and (stored is None or stored.is_email_enabled),
        can_email=can_email,
    )


def list_preferences(user: User) -> list[NotificationPreferenceResponse]:
    return [get_preference(user, category) for category in ROLE_CATEGORIES[user.role]]


def save_preference(user: User, request: NotificationPreferenceRequest) -> None:
    values = request.model_dump()
    db.session.execute(
        insert(NotificationPreference)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=["user_id", "category"], set_=values)
    )
