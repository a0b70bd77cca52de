from flask import Blueprint

blueprint = Blueprint("budget_pdfs", __name__)
