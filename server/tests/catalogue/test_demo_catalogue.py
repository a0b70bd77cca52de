from itertools import islice

from dev.demo.product_generator import generate_products
from dev.demo.product_images import list_image_paths


def test_generated_products_have_unique_skus_and_every_supplier():
    products = list(islice(generate_products(), 24_000))

    assert len({product.sku for product in products}) == 24_000
    assert len({product.supplier.name for product in products}) == 24


def test_product_image_is_served(app):
    response = app.test_client().get(list_image_paths("toilet", "White")[0])

    assert (response.status_code, response.mimetype) == (200, "image/jpeg")
