"""Routes."""

from flask_smorest import Blueprint

blueprint = Blueprint("notices", __name__)
