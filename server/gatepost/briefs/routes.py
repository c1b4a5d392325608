"""Routes."""

from flask_smorest import Blueprint

blueprint = Blueprint("briefs", __name__)
