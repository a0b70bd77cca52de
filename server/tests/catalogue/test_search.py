from decimal import Decimal

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import text

from plomada.catalogue.search_terms import build_vector_sql, split_terms
from plomada.core.database import db
from tests.catalogue.factories import create_product, create_supplier
from tests.support.queries import count_queries

TILE, TAP = "Gres porcelánico 60×60 arena", "Grifo de baño 1/2"
PANEL, LIGHT, TOILET = "Panel 7,5x30 8mm", "Luz LED 80 mm", "Rimless toilet"


def search(client, **parameters):
    return client.get("/products", query_string=parameters).json


def search_names(client, **parameters):
    return [product["name"] for product in search(client, **parameters)["items"]]


@pytest.fixture
def products():
    create_product(create_supplier(name="Cerámica Alcor"), name=TILE, sku="AL-204")
    supplier = create_supplier(name="Mirta")
    for sku, name in [("00123", TAP), ("P", PANEL), ("L", LIGHT), ("W", TOILET)]:
        create_product(supplier, name=name, sku=sku)


@pytest.mark.usefixtures("products")
@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("PORCELANICO", TILE),
        ("porc are", TILE),
        ("60x60", TILE),
        ("60 x 60", TILE),
        ("60 x", TILE),
        ("al204", TILE),
        ("AL-204", TILE),
        ("porcelanco", TILE),
        ("alcor gres", TILE),
        ("cerámica alcor", TILE),
        ("00123", TAP),
        ("grifos para baños", TAP),
        ("grifo para", TAP),
        ("gifro bano", TAP),
        ("paneles", PANEL),
        ("7.5×30", PANEL),
        ("8 mm", PANEL),
        ("luces", LIGHT),
        ("toilets", TOILET),
        ("tiolet", TOILET),
    ],
)
def test_query_finds_only_its_product(contractor, query, expected_name):
    assert search_names(contractor, query=query) == [expected_name]


@pytest.mark.usefixtures("products")
@pytest.mark.parametrize("query", ["submarine", "alcor grifo", "'&|!:*", "瓷砖", "99999"])
def test_unrelated_query_finds_nothing(contractor, query):
    assert search_names(contractor, query=query) == []


@pytest.mark.usefixtures("products")
def test_corrected_query_is_reported(contractor):
    assert search(contractor, query="rimless tolet")["correctedQuery"] == "rimless toilet"


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.text("aZñÁü²×x*/-.,' 0169", max_size=30))
def test_postgresql_and_python_split_text_alike(sample):
    statement = text(f"SELECT tsvector_to_array({build_vector_sql(':sample', 'A')})")

    assert set(db.session.scalar(statement, {"sample": sample})) == set(split_terms(sample))


def test_whole_word_in_the_name_ranks_first(contractor):
    create_product(name="Masking tape")
    create_product(name="Shower hose", category="Tap parts")
    create_product(name="Basin tap")

    assert search_names(contractor, query="tap") == ["Basin tap", "Shower hose", "Masking tape"]


def test_pages_hold_30_products_and_do_not_overlap(contractor):
    supplier = create_supplier()
    expected_ids = {str(create_product(supplier).id) for _ in range(31)}

    first_page = search(contractor, query="porcelian")
    last_page = search(contractor, query="porcelian", cursor=first_page["nextCursor"])

    assert (len(first_page["items"]), last_page["nextCursor"]) == (30, None)
    assert {item["id"] for item in first_page["items"] + last_page["items"]} == expected_ids


def test_filters_combine(contractor):
    supplier = create_supplier()
    create_product(supplier, name="Match", category="Floors", finish="Matt")
    create_product(supplier, category="Floors", finish="Gloss")
    create_product(supplier, category="Walls", finish="Matt")
    create_product(category="Floors", finish="Matt")

    names = search_names(contractor, supplierId=supplier.id, category="Floors", finish="Matt")

    assert names == ["Match"]


def test_price_order_uses_the_discounted_price(contractor):
    create_product(name="45", list_price=Decimal(45), discount_pct=Decimal(0))
    create_product(name="40", list_price=Decimal(50), discount_pct=Decimal(20))

    assert search_names(contractor, sort="lowest_price") == ["40", "45"]


def test_inactive_products_and_suppliers_leave_the_search(contractor):
    create_product(active=False)
    create_product(create_supplier(active=False))

    assert search_names(contractor) == []


def test_query_count_does_not_grow_with_the_page(contractor):
    create_product()
    baseline_count = count_queries(lambda: contractor.get("/products?query=tile"))
    for _ in range(5):
        create_product()

    assert count_queries(lambda: contractor.get("/products?query=tile")) == baseline_count


@pytest.mark.parametrize("parameters", [{"cursor": "-1"}, {"query": "a" * 251}, {"query": "\0"}])
def test_invalid_parameters_are_refused(contractor, parameters):
    assert contractor.get("/products", query_string=parameters).status_code == 422
