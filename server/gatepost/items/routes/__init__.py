"""The routes for items, the review of a source, and sender mappings."""

from flask_smorest import Blueprint

from gatepost.items.routes import items, review, senders

blueprint = Blueprint("items", __name__)
blueprint.register_blueprint(items.blueprint)
blueprint.register_blueprint(review.blueprint)
blueprint.register_blueprint(senders.blueprint)
