"""Routes."""

from flask_smorest import Blueprint

blueprint = Blueprint("sources", __name__)
