from decimal import Decimal

from plomada.catalogue.suppliers import lock_catalogue
from plomada.core.database import db
from tests.catalogue.factories import create_product, create_supplier

SUPPLIER = {"name": "Baños Mirta", "conditions": "", "defaultDiscountPct": "10", "active": True}


def test_new_default_discount_skips_products_with_their_own(operator):
    supplier = create_supplier()
    following_product = create_product(supplier, has_own_discount=False)
    own_product = create_product(supplier, discount_pct=Decimal(20))

    operator.put(f"/operator/suppliers/{supplier.id}", SUPPLIER)

    assert (following_product.discount_pct, own_product.discount_pct) == (10, 20)


def test_inactive_supplier_is_listed_only_for_the_operator(operator, contractor):
    operator.post("/operator/suppliers", SUPPLIER | {"active": False})

    assert contractor.get("/suppliers").json["items"] == []
    assert operator.get("/operator/suppliers").json["items"][0]["name"] == "Baños Mirta"


def test_name_that_differs_only_in_case_and_accents_is_refused(operator):
    create_supplier(name="BANOS MIRTA")

    response = operator.post("/operator/suppliers", SUPPLIER)

    assert response.json["fieldErrors"] == {"name": "Another supplier has this name."}


def test_save_during_an_import_is_refused_without_waiting(operator):
    db.session.commit()
    lock_catalogue()

    assert operator.send("POST", "/operator/suppliers", SUPPLIER).json["code"] == "catalogue_busy"
