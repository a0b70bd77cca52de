from flask import Blueprint

blueprint = Blueprint("money_entries", __name__)
