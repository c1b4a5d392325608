"""The routes of briefs."""

from flask_smorest import Blueprint

from gatepost.briefs.routes import history, settings, unsubscribe

blueprint = Blueprint("briefs", __name__)
blueprint.register_blueprint(history.blueprint)
blueprint.register_blueprint(settings.blueprint)
blueprint.register_blueprint(unsubscribe.blueprint)
