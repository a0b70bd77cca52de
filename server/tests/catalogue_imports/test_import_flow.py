from datetime import timedelta
from decimal import Decimal

import pytest
import time_machine

from plomada.catalogue_imports import applying, tasks
from plomada.core.database import db, get_current_time
from plomada.training.models import Course
from tests.budgets.factories import create_budget
from tests.catalogue.factories import create_product, create_supplier
from tests.catalogue_imports.support import (
    HEADER,
    analyze_import,
    build_csv,
    confirm_import,
    describe_products,
    get_import,
    import_file,
    list_issues,
    list_products,
    preview_file,
)
from tests.support.factories import save_record

TILE, SKIRTING = "Alcor,A1,Gres,Floors,m2,50,20", "Alcor,A2,Skirting,Floors,ml,6,10"
DEARER_TILE = "Alcor,A1,Gres,Floors,m2,80,20"


def test_preview_changes_nothing(operator):
    job = preview_file(operator, build_csv(TILE))

    assert (job["state"], job["summary"]["newSuppliers"]) == ("ready", ["Alcor"])
    assert list_products() == operator.get("/operator/suppliers").json["items"] == []


def test_preview_counts_added_changed_and_unchanged(operator):
    import_file(operator, build_csv(TILE, SKIRTING))

    content = build_csv(DEARER_TILE, SKIRTING, "Alcor,A3,Grout,Floors,kg,2,0")
    summary = preview_file(operator, content)["summary"]

    assert [summary[f"{kind}Count"] for kind in ("added", "changed", "unchanged")] == [1, 1, 1]


def test_preview_lists_large_price_moves(operator):
    import_file(operator, build_csv(TILE, SKIRTING))

    content = build_csv(DEARER_TILE, "Alcor,A2,Skirting,Floors,ml,7,10")
    [move] = preview_file(operator, content)["summary"]["priceMoves"]

    assert (move["sku"], move["previousPrice"], move["price"]) == ("A1", "40.00", "64.00")


def test_reimport_changes_the_price_of_the_same_product(operator):
    product = create_product(create_supplier(name="ALCOR"), sku="A1")

    import_file(operator, build_csv(DEARER_TILE))

    assert [(item.id, item.list_price) for item in list_products()] == [(product.id, 80)]


def test_reimport_changes_no_existing_budget(operator, contractor, project):
    product = create_product(create_supplier(name="Alcor"), sku="A1")
    budget = create_budget(project, lines=[{"productId": product.id, "unitPrice": "40"}])

    import_file(operator, build_csv(DEARER_TILE))

    assert product.discounted_price == 64
    assert contractor.get(f"/budgets/{budget.id}").json["subtotal"] == "40.00"


def test_imported_product_is_found_despite_a_typo(operator, contractor):
    import_file(operator, build_csv(SKIRTING))

    assert contractor.get("/products?query=skriting").json["items"][0]["sku"] == "A2"


def test_absent_columns_keep_stored_values(operator):
    product = create_product(create_supplier(name="Alcor"), sku="A1", finish="Matt")
    defaults = {"defaultSupplier": "Alcor", "defaultCategory": "Other", "defaultUnit": "ud"}

    import_file(operator, build_csv("A1,Gres,60", header="SKU,name,price"), **defaults)

    assert describe_products() == [("Alcor", "A1", "Gres", "Materials", "m2", "60.00", "20.00")]
    assert product.finish == "Matt"


def test_blank_discount_takes_the_default_and_a_given_one_does_not_stack(operator):
    create_supplier(name="Alcor", default_discount_pct=Decimal(15))

    import_file(operator, build_csv("Alcor,A1,Gres,Floors,m2,50,", SKIRTING))

    assert [product.discount_pct for product in list_products()] == [15, 10]


def test_optional_columns_are_imported(operator):
    course = save_record(Course(title="Laying tile"))
    urls = ["https://plomada.example/1.jpg", "https://plomada.example/2.jpg"]
    row = f"{TILE},Matt,{' | '.join(urls)},Thickness: 9 mm,laying TILE"

    import_file(operator, build_csv(row, header=f"{HEADER},finish,image URLs,specs,training"))

    [product] = list_products()
    assert (product.finish, product.image_urls, product.training_id) == ("Matt", urls, course.id)
    assert product.specs == [{"name": "Thickness", "value": "9 mm"}]


@pytest.mark.parametrize("is_full_list", [True, False])
def test_only_a_full_list_deactivates_and_only_its_suppliers_products(operator, is_full_list):
    import_file(operator, build_csv(TILE, SKIRTING, "Mirta,M1,Tap,Taps,ud,90,0"))

    import_file(operator, build_csv(TILE), isFullList=is_full_list)

    assert [product.active for product in list_products()] == [True, not is_full_list, True]


def test_full_list_keeps_the_product_of_a_refused_row(operator):
    import_file(operator, build_csv(TILE, SKIRTING))

    import_file(operator, build_csv(TILE, "Alcor,A2,Skirting,Floors,ml,?,10"), isFullList=True)

    assert [product.active for product in list_products()] == [True, True]


def test_listed_product_is_reactivated(operator):
    create_product(create_supplier(name="Alcor"), sku="A1", active=False)

    import_file(operator, build_csv(TILE))

    assert [product.active for product in list_products()] == [True]


def test_crash_leaves_the_old_catalogue_whole(operator, monkeypatch):
    import_file(operator, build_csv(TILE))
    expected_products = describe_products()
    job = preview_file(operator, build_csv(DEARER_TILE, "Mirta,M1,Tap,Taps,ud,90,0"))
    monkeypatch.setattr(applying, "refresh_search_index", lambda _: 1 / 0)

    confirm_import(operator, job)

    assert describe_products() == expected_products
    assert get_import(operator, job)["state"] == "failed"


def test_redelivered_task_applies_nothing_again(operator):
    job = import_file(operator, build_csv(TILE))

    tasks.apply_import(job["id"])

    assert get_import(operator, job) == job


def test_supplier_created_after_the_preview_is_reused(operator):
    job = preview_file(operator, build_csv(TILE))
    supplier = create_supplier(name="ALCOR")

    confirm_import(operator, job)

    assert [product.supplier_id for product in list_products()] == [supplier.id]


def test_confirming_an_outdated_preview_is_refused(operator):
    job = preview_file(operator, build_csv(TILE))
    analyze_import(operator, job, isFullList=True)

    assert confirm_import(operator, job).status_code == 409


def test_applied_import_cannot_be_discarded(operator):
    job = import_file(operator, build_csv(TILE))

    assert operator.delete(f"/operator/imports/{job['id']}").status_code == 409


def test_issues_continue_on_the_next_page(operator):
    job = preview_file(operator, build_csv(*["Alcor,A1,Gres,Floors,m2,?,0"] * 51))

    cursor = operator.get(f"/operator/imports/{job['id']}/issues").json["nextCursor"]

    assert [line for line, _ in list_issues(operator, job, cursor=cursor)] == [52]


def test_purge_keeps_only_applied_imports(operator):
    applied_job = import_file(operator, build_csv(TILE))
    preview_file(operator, build_csv(SKIRTING))
    db.session.commit()

    with time_machine.travel(get_current_time() + timedelta(days=8)):
        tasks.purge_abandoned_imports()

    assert operator.get("/operator/imports").json["items"] == [applied_job]
