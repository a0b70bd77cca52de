import pytest

from plomada.budgets.models import BudgetState
from tests.budgets.factories import create_budget
from tests.support.factories import create_project

BODY = {"revision": 1, "lines": [], "channel": "paper", "reason": "Too high"}


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/projects/{project_id}/budgets"),
        ("POST", "/projects/{project_id}/budgets"),
        ("GET", "/budgets/{budget_id}"),
        ("PUT", "/budgets/{budget_id}"),
        ("DELETE", "/budgets/{budget_id}"),
        ("POST", "/budgets/{budget_id}/send"),
        ("POST", "/budgets/{budget_id}/record-approval"),
    ],
)
def test_contractor_route_refuses_other_users(other_contractor, member, project, method, path):
    path = path.format(project_id=project.id, budget_id=create_budget(project).id)

    assert other_contractor.request(method, path, BODY).status_code == 404
    assert member.request(method, path, BODY).status_code == 403


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/portal/projects/{project_id}/budgets"),
        ("GET", "/portal/budgets/{budget_id}"),
        ("POST", "/portal/budgets/{budget_id}/approve"),
        ("POST", "/portal/budgets/{budget_id}/reject"),
    ],
)
def test_client_route_refuses_other_users(contractor, non_member, project, method, path):
    path = path.format(project_id=project.id, budget_id=create_budget(project, "sent").id)

    assert non_member.request(method, path, BODY).status_code == 404
    assert contractor.request(method, path, BODY).status_code == 403


def test_replaying_the_id_of_another_company_is_404(contractor, other_contractor, project):
    budget = create_budget(create_project(other_contractor.user.company))

    response = contractor.post(f"/projects/{project.id}/budgets", {"id": str(budget.id)})

    assert response.status_code == 404


def test_client_gets_no_draft(member, project):
    draft = create_budget(project)

    assert member.get(f"/portal/projects/{project.id}/budgets").json["items"] == []
    assert member.get(f"/portal/budgets/{draft.id}").status_code == 404
    assert member.post(f"/portal/budgets/{draft.id}/approve").status_code == 404


def test_client_gets_no_cost_or_supplier_data(member, project):
    line = {"unitCost": "612.34", "cataloguePrice": "598.76", "supplierName": "Cerámica Alcor"}
    budget = create_budget(project, BudgetState.SENT, lines=[line])

    responses = [
        member.get(f"/portal/projects/{project.id}/budgets"),
        member.get(f"/portal/budgets/{budget.id}"),
        member.post(f"/portal/budgets/{budget.id}/approve"),
    ]

    text = "".join(response.text for response in responses).lower()
    assert text.count("1210.00") == len(responses)
    for private_text in ("612.34", "598.76", "alcor", "cost", "product", "supplier"):
        assert private_text not in text


def test_client_socket_hears_of_a_send_but_not_of_a_save(
    contractor, member, project, connect_socket
):
    draft = create_budget(project)
    client_socket = connect_socket(member.token)

    contractor.post(f"/projects/{project.id}/budgets", {})
    contractor.post(f"/budgets/{draft.id}/send", {"revision": 1})

    client_socket.wait_for_event("notification:new")
    assert client_socket.list_payloads("budget:updated") == [{"projectId": str(project.id)}]
