"""The /family and /children routes."""

from flask_smorest import Blueprint

from gatepost.families.routes import children, family, members

blueprint = Blueprint("families", __name__)
blueprint.register_blueprint(children.blueprint)
blueprint.register_blueprint(family.blueprint)
blueprint.register_blueprint(members.blueprint)
