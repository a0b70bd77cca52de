from flask import Blueprint

from plomada.training import models

blueprint = Blueprint("training", __name__)

__all__ = ["blueprint", "models"]
