from pathlib import Path

from sqlalchemy import select

from plomada.catalogue.models import Product
from plomada.core.database import db
from tests.media.factories import put_file

FIXTURE_DIRECTORY = Path(__file__).with_name("fixtures")
HEADER = "supplier,SKU,name,category,unit,list price,discount %"


def build_csv(*rows, header=HEADER):
    return "\n".join([header, *rows]).encode()


def get_import(operator, job):
    return operator.get(f"/operator/imports/{job['id']}").json


def analyze_import(operator, job, **options):
    operator.post(f"/operator/imports/{job['id']}/analyze", options)
    return get_import(operator, job)


def preview_file(operator, content, **options):
    target = operator.post("/operator/imports", {"fileName": "list.csv", "size": len(content)}).json
    put_file(operator, target, content)
    return analyze_import(operator, target, **options)


def confirm_import(operator, job):
    return operator.post(f"/operator/imports/{job['id']}/confirm", {"revision": job["revision"]})


def import_file(operator, content, **options):
    job = preview_file(operator, content, **options)
    confirm_import(operator, job)
    return get_import(operator, job)


def list_issues(operator, job, **query):
    path = f"/operator/imports/{job['id']}/issues"
    items = operator.get(path, query_string=query).json["items"]
    return [(item["line"], item["issue"]) for item in items]


def list_products():
    db.session.commit()
    return db.session.scalars(select(Product).order_by(Product.sku)).all()


def describe_products():
    return [
        (
            product.supplier.name,
            product.sku,
            product.name,
            product.category,
            product.unit,
            str(product.list_price),
            str(product.discount_pct),
        )
        for product in list_products()
    ]
