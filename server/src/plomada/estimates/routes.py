from flask import Blueprint

blueprint = Blueprint("estimates", __name__)
