from flask import Blueprint

blueprint = Blueprint("purchases", __name__)
