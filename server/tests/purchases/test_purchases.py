import uuid

import pytest

from plomada.budgets.models import BudgetKind, BudgetState
from tests.budgets.factories import create_budget
from tests.catalogue.factories import create_product, create_supplier
from tests.support.api import send_concurrently


def build_line(product, qty):
    return {"productId": str(product.id), "qty": qty}


def build_purchase(product, qty="10", **fields):
    expense = {"date": "2027-01-12", "amount": "459.80", "vatAmount": "79.80"}
    return expense | {"items": [build_line(product, qty)]} | fields


def post_purchase(api, project, purchase):
    return api.post(f"/projects/{project.id}/purchases", purchase)


def get_orders(api, project):
    return api.get(f"/projects/{project.id}/purchase-list").json["orders"]


def get_remaining_quantities(api, project):
    return [item["remainingQty"] for order in get_orders(api, project) for item in order["items"]]


def get_entries(api, project):
    return api.get(f"/projects/{project.id}/money-entries").json["items"]


@pytest.fixture
def tile(project):
    """A product of which the approved budget needs 10."""
    supplier = create_supplier(name="Cerámica Alcor", conditions="Free delivery over €300.")
    product = create_product(supplier, sku="00123", list_price=50, discount_pct=20)
    lines = [build_line(product, "6"), {}, build_line(product, "4")]
    create_budget(project, BudgetState.APPROVED, lines)
    return product


def test_a_products_lines_are_summed_under_its_supplier(contractor, project, tile):
    [order] = get_orders(contractor, project)

    [item] = order["items"]
    assert (order["supplierName"], order["conditions"]) == (
        "Cerámica Alcor",
        "Free delivery over €300.",
    )
    assert (item["sku"], item["remainingQty"], item["unitCost"]) == ("00123", "10.000", "40.00")


def test_suppliers_are_listed_by_name(contractor, project):
    products = [create_product(create_supplier(name=name)) for name in ("Turia", "Alcor")]
    create_budget(project, BudgetState.APPROVED, [build_line(product, "1") for product in products])

    assert [order["supplierName"] for order in get_orders(contractor, project)] == [
        "Alcor",
        "Turia",
    ]


@pytest.mark.parametrize("state", ["draft", "sent", "rejected", "superseded"])
def test_only_approved_budgets_count(contractor, project, state):
    create_budget(project, state, [build_line(create_product(), "1")])

    assert get_orders(contractor, project) == []


@pytest.mark.parametrize(("qty", "expected"), [("2", ["12.000"]), ("-3", ["7.000"]), ("-10", [])])
def test_an_approved_change_order_adjusts_the_quantity(contractor, project, tile, qty, expected):
    create_budget(project, BudgetState.APPROVED, [build_line(tile, qty)], BudgetKind.CHANGE_ORDER)

    assert get_remaining_quantities(contractor, project) == expected


def test_a_purchase_records_a_materials_expense_at_the_price_paid(contractor, project, tile):
    post_purchase(contractor, project, build_purchase(tile))

    [entry] = get_entries(contractor, project)
    assert (entry["kind"], entry["category"]) == ("expense", "materials")
    assert (entry["amount"], entry["vatAmount"]) == ("459.80", "79.80")


def test_a_partial_purchase_leaves_the_rest_on_the_list(contractor, project, tile):
    post_purchase(contractor, project, build_purchase(tile, "4"))

    assert get_remaining_quantities(contractor, project) == ["6.000"]


def test_a_replayed_purchase_records_nothing(contractor, project, tile):
    purchase = build_purchase(tile, id=str(uuid.uuid4()))

    statuses = [post_purchase(contractor, project, purchase).status_code for _ in range(2)]

    assert (statuses, len(get_entries(contractor, project))) == ([201, 201], 1)


def test_two_phones_cannot_record_the_same_purchase(contractor, project, tile):
    request = (contractor, "POST", f"/projects/{project.id}/purchases", build_purchase(tile))

    statuses = sorted(response.status_code for response in send_concurrently(request, request))

    assert (statuses, len(get_entries(contractor, project))) == ([201, 409], 1)


def test_a_product_outside_the_list_is_refused(contractor, project):
    assert post_purchase(contractor, project, build_purchase(create_product())).status_code == 409


def test_a_product_listed_twice_is_refused(contractor, project, tile):
    purchase = build_purchase(tile, items=[build_line(tile, "10")] * 2)

    assert post_purchase(contractor, project, purchase).status_code == 422


def test_deleting_the_expense_returns_its_products_to_the_list(contractor, project, tile):
    entry_id = str(uuid.uuid4())
    post_purchase(contractor, project, build_purchase(tile, id=entry_id))

    contractor.delete(f"/money-entries/{entry_id}")

    assert get_remaining_quantities(contractor, project) == ["10.000"]


def test_only_the_projects_contractor_reaches_the_list(member, other_contractor, project, tile):
    path = f"/projects/{project.id}/purchase-list"

    assert (member.get(path).status_code, other_contractor.get(path).status_code) == (403, 404)
    assert post_purchase(other_contractor, project, build_purchase(tile)).status_code == 404
