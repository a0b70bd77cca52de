from decimal import Decimal

import pytest

from plomada.training.models import Course, Lesson
from tests.catalogue.factories import create_product, create_supplier
from tests.support.factories import save_record


def create_course(is_published=True):
    lesson = Lesson(title="Substrate", body="Level it.", is_published=is_published)
    return save_record(Course(title="Laying tile", lessons=[lesson]))


def test_detail_has_the_rounded_price_and_the_conditions(contractor):
    supplier = create_supplier(conditions="Free delivery.")
    product = create_product(supplier, list_price=Decimal("6.35"), discount_pct=Decimal("12.5"))

    detail = contractor.get(f"/products/{product.id}").json

    assert detail["product"]["discountedPrice"] == "5.56"
    assert detail["supplierConditions"] == "Free delivery."


def test_withdrawn_product_stays_readable(contractor):
    product = create_product(active=False)

    assert contractor.get(f"/products/{product.id}").json["isAvailable"] is False


@pytest.mark.parametrize("is_published", [True, False])
def test_course_is_linked_only_once_published(contractor, is_published):
    product = create_product(training_id=create_course(is_published).id)

    assert bool(contractor.get(f"/products/{product.id}").json["training"]) is is_published


def test_products_are_listed_by_course(contractor):
    product = create_product(training_id=create_course().id)
    create_product()

    items = contractor.get(f"/products?trainingId={product.training_id}").json["items"]

    assert [item["id"] for item in items] == [str(product.id)]


def test_each_facet_is_counted_under_the_other_filters(contractor):
    for category, finish in [("Floors", "Matt"), ("Floors", None), ("Taps", "Chrome")]:
        create_product(category=category, finish=finish)

    facets = contractor.get("/product-facets?category=Floors").json

    assert facets["productCount"] == 2
    assert [option["label"] for option in facets["categories"]] == ["Floors", "Taps"]
    assert facets["finishes"] == [{"value": "Matt", "label": "Matt", "productCount": 1}]


def test_category_takes_the_image_of_a_product_that_has_one(contractor):
    create_product(category="Taps")
    create_product(category="Taps", image_urls=["https://plomada.example/tap.jpg"])

    assert contractor.get("/product-categories").json["items"] == [
        {"name": "Taps", "productCount": 2, "imageUrl": "https://plomada.example/tap.jpg"}
    ]
