"""Routes."""

from flask_smorest import Blueprint

blueprint = Blueprint("today", __name__)
