"""Routes."""

from flask_smorest import Blueprint

blueprint = Blueprint("tasks", __name__)
