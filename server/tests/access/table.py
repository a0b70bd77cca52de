"""Who may call each route, with a request that succeeds for them."""

from tests.access.routes import (
    ANY_CLIENT,
    ANY_CONTRACTOR,
    ANY_PARTY,
    ANY_USER,
    OK,
    OPERATOR,
    OWN_CLIENT,
    OWN_PARTIES,
    OWNER,
    PUBLIC,
    Route,
    build_policy,
)
from tests.budgets.factories import LINE
from tests.contracts.support import IBAN
from tests.support.factories import PASSWORD

# These routes take several roles, but their record belongs to one user.
CODE_RECIPIENT = build_policy(401, 422, 422, 422, OK, 422)
EXPORT_OWNER = build_policy(401, 404, 404, 404, OK, 404)
UPLOAD_OWNER = build_policy(401, 404, 403, 403, OK, 404)
NOTIFIED_CLIENT = build_policy(401, 404, 404, OK, 404, 403)
DRAFT_OWNER = build_policy(401, 404, 404, 404, OK, 403)
# The other company has no entries to export.
ENTRY_OWNER = build_policy(401, 422, 403, 403, OK, 403)
NOBODY_IN_PORTAL = build_policy(401, 403, 404, 404, 403, 403)

DAY = "2026-03-02"
REGISTRATION = {"name": "Ana", "email": "{unused_email}", "password": PASSWORD, "role": "client"}
LOGIN = {"email": "{unrelated_user.email}", "password": PASSWORD}
COMPANY = {
    **dict.fromkeys(["taxId", "address", "phone", "iban", "logoId"]),
    "name": "Reformas Ana",
    "terms": "",
    "defaultVatPct": "21",
    "timeZone": "Europe/Madrid",
}
CLIENT = {"name": "Elena Soler", "phone": "612345678"}
PROJECT = {
    "clientId": "{client.id}",
    "name": "Flat",
    "address": "",
    "startDate": DAY,
    "plannedEndDate": DAY,
}
INVITE = {"inviteCode": "{invite.code}"}
ESTIMATE = {"name": "Hall", "lines": [{"description": "Paint", "qtyPerM2": "1", "unitPrice": "7"}]}
MILESTONES = {"milestones": [{"title": "All the work", "amount": "1000"}]}
MANDATE = {"holderName": "Elena Soler", "iban": IBAN}
PAYMENT = {"amount": "100", "date": DAY, "method": "cash"}
ENTRY = {"kind": "expense", "date": DAY, "amount": "50", "category": "materials"}
PURCHASE = ENTRY | {"items": [{"productId": "{approved_product.id}", "qty": "1"}]}
PERIOD = {"period": "custom", "startDate": "{expense.date}", "endDate": "{expense.date}"}
UPLOAD = {"id": "{unused_id}", "purpose": "report", "contentType": "image/jpeg", "size": 100}
PREFERENCE = {"category": "budget", "isPushEnabled": True, "isEmailEnabled": False}
SUPPLIER = {"name": "Cerámica Sur", "conditions": "", "defaultDiscountPct": "5", "active": True}
LESSON = {"title": "Grouting", "body": "Wait a day."}
REASON = {"reason": "Not as agreed."}

ROUTES = [
    Route(PUBLIC, "GET", "/health"),
    Route(PUBLIC, "POST", "/auth/register", REGISTRATION),
    Route(PUBLIC, "POST", "/auth/login", LOGIN),
    Route(PUBLIC, "POST", "/auth/reset-code", {"email": "{unused_email}"}),
    Route(PUBLIC, "POST", "/auth/reset-password", LOGIN | {"code": "{reset_code}"}),
    Route(ANY_USER, "POST", "/auth/refresh"),
    Route(ANY_USER, "POST", "/auth/logout"),
    Route(ANY_USER, "POST", "/auth/confirmation-code"),
    Route(CODE_RECIPIENT, "POST", "/auth/confirm-email", {"code": "{owner_confirmation_code}"}),
    Route(ANY_USER, "PUT", "/account/profile", {"name": "Ana"}),
    Route(ANY_USER, "PUT", "/account/email", {"email": "{unused_email}", "password": PASSWORD}),
    Route(ANY_USER, "PUT", "/account/password", {"password": PASSWORD, "newPassword": PASSWORD}),
    Route(ANY_USER, "POST", "/account/exports"),
    Route(EXPORT_OWNER, "GET", "/account/exports/{data_export.id}"),
    Route(ANY_USER, "GET", "/account/deletion-terms"),
    Route(ANY_USER, "POST", "/account/deletion", {"password": PASSWORD}),
    Route(ANY_PARTY, "GET", "/account/retained-contracts"),
    Route(ANY_CONTRACTOR, "GET", "/company"),
    Route(ANY_CONTRACTOR, "PUT", "/company", COMPANY),
    Route(ANY_CONTRACTOR, "GET", "/clients"),
    Route(ANY_CONTRACTOR, "POST", "/clients", CLIENT),
    Route(OWNER, "POST", "/clients", CLIENT | {"id": "{client.id}"}),
    Route(OWNER, "PUT", "/clients/{client.id}", CLIENT),
    Route(ANY_CONTRACTOR, "GET", "/projects"),
    Route(OWNER, "POST", "/projects", PROJECT),
    Route(OWNER, "PUT", "/projects/{project.id}", PROJECT),
    Route(OWNER, "POST", "/projects/{project.id}/finish"),
    Route(OWNER, "POST", "/projects/{project.id}/cancel"),
    Route(OWNER, "POST", "/projects/{finished_project.id}/reopen"),
    Route(OWNER, "POST", "/projects/{project.id}/invites"),
    Route(PUBLIC, "POST", "/invites/check", INVITE),
    Route(ANY_CLIENT, "POST", "/invites/redeem", INVITE),
    Route(OWNER, "GET", "/projects/{project.id}/members"),
    Route(OWNER, "DELETE", "/projects/{project.id}/members/{member.id}"),
    Route(OWNER, "GET", "/projects/{project.id}/budgets"),
    Route(OWNER, "POST", "/projects/{project.id}/budgets", {"lines": [LINE]}),
    Route(OWNER, "GET", "/budgets/{draft.id}"),
    Route(OWNER, "PUT", "/budgets/{draft.id}", {"revision": 1, "lines": [LINE]}),
    Route(OWNER, "DELETE", "/budgets/{draft.id}"),
    Route(OWNER, "POST", "/budgets/{draft.id}/send", {"revision": 1}),
    Route(OWNER, "POST", "/budgets/{sent_budget.id}/record-approval", {"channel": "paper"}),
    Route(ANY_CONTRACTOR, "GET", "/budget-line-suggestions"),
    Route(OWN_PARTIES, "POST", "/budgets/{sent_budget.id}/pdfs", {"language": "en"}),
    Route(DRAFT_OWNER, "POST", "/budgets/{draft.id}/pdfs", {"language": "en"}),
    Route(OWN_PARTIES, "GET", "/budgets/{sent_budget.id}/pdfs/{pdf_id}"),
    Route(ANY_CLIENT, "GET", "/portal/projects"),
    Route(OWN_CLIENT, "GET", "/portal/projects/{project.id}/budgets"),
    Route(OWN_CLIENT, "GET", "/portal/budgets/{sent_budget.id}"),
    Route(NOBODY_IN_PORTAL, "GET", "/portal/budgets/{draft.id}"),
    Route(OWN_CLIENT, "POST", "/portal/budgets/{sent_budget.id}/approve"),
    Route(NOBODY_IN_PORTAL, "POST", "/portal/budgets/{draft.id}/approve"),
    Route(OWN_CLIENT, "POST", "/portal/budgets/{sent_budget.id}/reject", REASON),
    Route(ANY_CONTRACTOR, "GET", "/estimates"),
    Route(ANY_CONTRACTOR, "POST", "/estimates", ESTIMATE),
    Route(OWNER, "POST", "/estimates", ESTIMATE | {"id": "{estimate.id}"}),
    Route(OWNER, "PUT", "/estimates/{estimate.id}", ESTIMATE),
    Route(OWNER, "DELETE", "/estimates/{estimate.id}"),
    Route(OWNER, "GET", "/projects/{project.id}/purchase-list"),
    Route(OWNER, "POST", "/projects/{project.id}/purchases", PURCHASE),
    Route(OWNER, "GET", "/projects/{project.id}/contract-basis"),
    Route(OWNER, "POST", "/projects/{approved_budget.project_id}/contract", MILESTONES),
    Route(OWN_PARTIES, "GET", "/projects/{contract.project_id}/contract"),
    Route(OWNER, "PUT", "/projects/{contract.project_id}/contract", MILESTONES),
    Route(OWN_CLIENT, "POST", "/projects/{contract.project_id}/mandate", MANDATE),
    Route(OWN_CLIENT, "DELETE", "/projects/{mandate.contract.project_id}/mandate"),
    Route(OWNER, "POST", "/milestones/{milestone.id}/request"),
    Route(OWNER, "POST", "/milestones/{requested_milestone.id}/cancel-request"),
    Route(OWN_CLIENT, "POST", "/milestones/{requested_milestone.id}/approve"),
    Route(OWN_CLIENT, "POST", "/milestones/{requested_milestone.id}/dispute", REASON),
    Route(OWNER, "POST", "/milestones/{milestone.id}/payments", PAYMENT),
    Route(OWNER, "POST", "/milestones/{milestone.id}/payments/{payment_id}/reverse"),
    Route(PUBLIC, "POST", "/payment-webhooks", is_webhook=True),
    Route(OWNER, "GET", "/projects/{project.id}/money-entries"),
    Route(OWNER, "POST", "/projects/{project.id}/money-entries", ENTRY),
    Route(OWNER, "PUT", "/money-entries/{expense.id}", ENTRY),
    Route(OWNER, "DELETE", "/money-entries/{expense.id}"),
    Route(OWNER, "GET", "/projects/{project.id}/cost-plan"),
    Route(ANY_CONTRACTOR, "GET", "/money-entries"),
    Route(ENTRY_OWNER, "POST", "/money-exports", PERIOD),
    Route(OWNER, "GET", "/money-exports/{money_export_id}"),
    Route(ANY_CONTRACTOR, "GET", "/dashboard"),
    Route(ANY_CONTRACTOR, "GET", "/dashboard/project-ranking"),
    Route(ANY_CONTRACTOR, "POST", "/uploads", UPLOAD),
    Route(OPERATOR, "POST", "/uploads", UPLOAD | {"purpose": "lesson"}),
    Route(UPLOAD_OWNER, "POST", "/uploads/{upload_id}/complete"),
    Route(OWN_PARTIES, "GET", "/projects/{project.id}/reports"),
    Route(OWNER, "POST", "/projects/{project.id}/reports", {"text": "Tiled", "percentComplete": 5}),
    Route(OWNER, "DELETE", "/projects/{project.id}/reports/{report.id}"),
    Route(OWN_PARTIES, "GET", "/projects/{project.id}/messages"),
    Route(OWN_PARTIES, "GET", "/projects/{project.id}/participants"),
    Route(OWN_PARTIES, "PUT", "/projects/{project.id}/read-mark", {"sequence": 1}),
    Route(ANY_PARTY, "GET", "/messages/unread-counts"),
    Route(ANY_PARTY, "GET", "/notifications"),
    Route(ANY_PARTY, "GET", "/notifications/unread-count"),
    Route(NOTIFIED_CLIENT, "POST", "/notifications/{member_notification.id}/read"),
    Route(ANY_PARTY, "POST", "/notifications/read-all"),
    Route(ANY_PARTY, "GET", "/notification-preferences"),
    Route(ANY_PARTY, "PUT", "/notification-preferences", PREFERENCE),
    Route(ANY_CONTRACTOR, "GET", "/products"),
    Route(ANY_CONTRACTOR, "GET", "/products/{product.id}"),
    Route(ANY_CONTRACTOR, "GET", "/product-facets"),
    Route(ANY_CONTRACTOR, "GET", "/product-categories"),
    Route(ANY_CONTRACTOR, "GET", "/suppliers"),
    Route(ANY_CONTRACTOR, "GET", "/courses"),
    Route(ANY_CONTRACTOR, "GET", "/lessons/{lesson.id}"),
    Route(ANY_CONTRACTOR, "GET", "/lesson-progress"),
    Route(ANY_CONTRACTOR, "PUT", "/lessons/{lesson.id}/progress", {"isDone": True}),
    Route(OPERATOR, "GET", "/operator/suppliers"),
    Route(OPERATOR, "POST", "/operator/suppliers", SUPPLIER),
    Route(OPERATOR, "PUT", "/operator/suppliers/{product.supplier_id}", SUPPLIER),
    Route(OPERATOR, "GET", "/operator/imports"),
    Route(OPERATOR, "POST", "/operator/imports", {"fileName": "list.csv", "size": 100}),
    Route(OPERATOR, "GET", "/operator/imports/{import_id}"),
    Route(OPERATOR, "DELETE", "/operator/imports/{import_id}"),
    Route(OPERATOR, "GET", "/operator/imports/{import_id}/issues"),
    Route(OPERATOR, "POST", "/operator/imports/{import_id}/analyze", {"isFullList": True}),
    Route(OPERATOR, "POST", "/operator/imports/{import_id}/confirm", {"revision": 1}),
    Route(OPERATOR, "GET", "/operator/courses"),
    Route(OPERATOR, "POST", "/operator/courses", {"title": "Tiles"}),
    Route(OPERATOR, "PUT", "/operator/courses/{lesson.course_id}", {"title": "Tiles"}),
    Route(OPERATOR, "DELETE", "/operator/courses/{lesson.course_id}"),
    Route(OPERATOR, "POST", "/operator/courses/{lesson.course_id}/lessons", LESSON),
    Route(
        OPERATOR,
        "PUT",
        "/operator/courses/{lesson.course_id}/lesson-order",
        {"lessonIds": ["{lesson.id}"]},
    ),
    Route(OPERATOR, "GET", "/operator/lessons/{lesson.id}"),
    Route(OPERATOR, "PUT", "/operator/lessons/{lesson.id}", LESSON),
    Route(OPERATOR, "DELETE", "/operator/lessons/{lesson.id}"),
    Route(OPERATOR, "PUT", "/operator/lessons/{lesson.id}/publication", {"isPublished": False}),
]

READ_ROUTES = [route for route in ROUTES if route.method == "GET"]

# A refused handshake counts as 401, since it leaves no socket to send from.
SOCKET_EVENTS = {
    "message:send": (
        build_policy(401, 404, 404, OK, OK, 404),
        {"id": "{unused_id}", "projectId": "{project.id}", "text": "Hello"},
    ),
}
