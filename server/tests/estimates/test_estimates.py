import uuid

import pytest

from tests.catalogue.factories import create_product
from tests.support.api import ApiClient
from tests.support.factories import PASSWORD
from tests.support.queries import count_queries

TILE_LINE = {"description": "Floor tile", "unit": "m2", "qtyPerM2": "1.1", "unitPrice": "40"}
TOILET_LINE = {"description": "Toilet", "unit": "ud", "fixedQty": "1", "unitPrice": "310"}


def post_estimate(api, lines=(TILE_LINE, TOILET_LINE), **fields):
    return api.post("/estimates", {"name": "Bathroom", "lines": list(lines)} | fields)


def register_contractor(anonymous, language):
    body = {"name": "Ana", "email": "ana@plomada.example", "password": PASSWORD}
    response = anonymous.post(
        "/auth/register", body | {"role": "contractor"}, headers={"Accept-Language": language}
    )
    return ApiClient(anonymous.app, token=response.json["token"])


def test_a_line_keeps_either_its_quantity_per_square_metre_or_its_fixed_quantity(contractor):
    post_estimate(contractor)

    [estimate] = contractor.get("/estimates").json["items"]

    quantities = [(line["qtyPerM2"], line["fixedQty"]) for line in estimate["lines"]]
    assert quantities == [("1.100", None), (None, "1.000")]


@pytest.mark.parametrize(
    "change",
    [{"fixedQty": "1"}, {"qtyPerM2": None}, {"qtyPerM2": "0"}, {"qtyPerM2": "1.0001"}],
)
def test_a_line_without_exactly_one_valid_quantity_is_refused(contractor, change):
    assert post_estimate(contractor, [TILE_LINE | change]).status_code == 422


def test_more_than_1000_lines_are_refused(contractor):
    response = post_estimate(contractor, [TILE_LINE] * 1001)

    assert (response.status_code, response.json["message"]) == (422, "The limit is 1000 items.")


def test_a_catalogue_line_names_its_supplier(contractor):
    product = create_product()

    response = post_estimate(contractor, [TILE_LINE | {"productId": str(product.id)}])

    assert response.json["lines"][0]["supplierName"] == product.supplier.name


def test_an_unknown_product_is_refused_and_keeps_the_stored_lines(contractor):
    estimate = post_estimate(contractor).json
    lines = [TILE_LINE | {"productId": str(uuid.uuid4())}]

    response = contractor.put(f"/estimates/{estimate['id']}", {"name": "Other", "lines": lines})

    assert response.json["code"] == "unknown_product"
    assert contractor.get("/estimates").json["items"] == [estimate]


def test_a_replayed_create_returns_the_stored_estimate(contractor):
    estimate = post_estimate(contractor).json

    assert post_estimate(contractor, [], id=estimate["id"]).json == estimate


def test_an_update_replaces_the_lines(contractor):
    path = f"/estimates/{post_estimate(contractor).json['id']}"

    response = contractor.put(path, {"name": "Cloakroom", "lines": [TOILET_LINE]})

    assert [line["description"] for line in response.json["lines"]] == ["Toilet"]


def test_a_replayed_delete_succeeds(contractor):
    path = f"/estimates/{post_estimate(contractor).json['id']}"

    assert [contractor.delete(path).status_code for _ in range(2)] == [204, 204]
    assert contractor.get("/estimates").json["items"] == []


def test_another_company_cannot_reach_an_estimate(contractor, other_contractor):
    estimate_id = post_estimate(contractor).json["id"]

    responses = [
        post_estimate(other_contractor, id=estimate_id),
        other_contractor.put(f"/estimates/{estimate_id}", {"name": "Mine", "lines": []}),
        other_contractor.delete(f"/estimates/{estimate_id}"),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]
    assert other_contractor.get("/estimates").json["items"] == []


def test_the_query_count_of_a_save_does_not_grow_with_the_lines(contractor):
    def count_save_queries(product_count):
        lines = [TILE_LINE | {"productId": str(create_product().id)} for _ in range(product_count)]
        return count_queries(lambda: post_estimate(contractor, [*lines, TOILET_LINE] * 3))

    assert count_save_queries(1) == count_save_queries(10)


@pytest.mark.parametrize(
    ("language", "expected_names"),
    [("en", ["Bathroom", "Kitchen", "Painting"]), ("es", ["Baño", "Cocina", "Pintura"])],
)
def test_a_new_company_gets_examples_in_its_language(anonymous, language, expected_names):
    estimates = register_contractor(anonymous, language).get("/estimates").json["items"]

    assert sorted(estimate["name"] for estimate in estimates) == expected_names
    assert all(estimate["isExample"] and estimate["lines"] for estimate in estimates)


def test_an_edited_example_is_no_longer_labelled(anonymous):
    api = register_contractor(anonymous, "en")
    example = api.get("/estimates").json["items"][0]

    assert api.put(f"/estimates/{example['id']}", example).json["isExample"] is False
