from flask import Blueprint

blueprint = Blueprint("catalogue_imports", __name__)
