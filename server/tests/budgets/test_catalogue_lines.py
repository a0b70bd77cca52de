from decimal import Decimal

import pytest

from tests.budgets.factories import create_budget
from tests.catalogue.factories import create_product, create_supplier
from tests.support.factories import create_project
from tests.support.queries import count_queries


@pytest.fixture
def product():
    supplier = create_supplier(name="Cerámica Alcor")
    return create_product(supplier, list_price=Decimal(50), discount_pct=Decimal(20))


def get_first_line(contractor, budget):
    return contractor.get(f"/budgets/{budget.id}").json["lines"][0]


def list_suggested_prices(contractor):
    suggestions = contractor.get("/budget-line-suggestions").json["items"]
    return [(line["description"], line["unitPrice"]) for line in suggestions]


def test_catalogue_line_snapshots_the_supplier_and_price(contractor, project, product):
    line = get_first_line(contractor, create_budget(project, lines=[{"productId": product.id}]))

    assert (line["supplierName"], line["cataloguePrice"]) == ("Cerámica Alcor", "40.00")


def test_price_change_is_reported_but_changes_no_line(contractor, project, product):
    budget = create_budget(project, lines=[{"productId": product.id, "unitPrice": "40"}])
    product.list_price = Decimal(60)

    line = get_first_line(contractor, budget)

    assert (line["unitPrice"], line["cataloguePrice"]) == ("40.00", "40.00")
    assert line["product"]["listPrice"] == "60.00"


def test_save_keeps_the_snapshot_that_the_phone_took(contractor, project, product):
    budget = create_budget(project, lines=[{"productId": product.id, "cataloguePrice": "38"}])

    assert get_first_line(contractor, budget)["cataloguePrice"] == "38.00"


def test_reading_takes_a_constant_number_of_queries(contractor, project, product):
    paths = [
        f"/budgets/{create_budget(project, lines=[{'productId': product.id}] * line_count).id}"
        for line_count in (1, 100)
    ]

    small_count = count_queries(lambda: contractor.get(paths[0]))
    large_count = count_queries(lambda: contractor.get(paths[1]))

    assert large_count == small_count


def test_suggestion_has_the_last_price(contractor, project):
    create_budget(project, lines=[{"description": "tiling", "unitPrice": "22"}])
    create_budget(project, lines=[{"description": "Tiling", "unitPrice": "24"}])

    assert list_suggested_prices(contractor) == [("Tiling", "24.00")]


def test_catalogue_lines_are_not_suggested(contractor, project, product):
    create_budget(project, lines=[{"productId": product.id}])

    assert list_suggested_prices(contractor) == []


def test_lines_of_other_companies_are_not_suggested(contractor, other_contractor):
    create_budget(create_project(other_contractor.user.company))

    assert list_suggested_prices(contractor) == []
