"""Routes."""

from flask_smorest import Blueprint

blueprint = Blueprint("items", __name__)
