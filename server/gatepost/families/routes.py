"""Routes."""

from flask_smorest import Blueprint

blueprint = Blueprint("families", __name__)
