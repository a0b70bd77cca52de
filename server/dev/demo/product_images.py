from flask import Blueprint

blueprint = Blueprint("product_images", __name__)
