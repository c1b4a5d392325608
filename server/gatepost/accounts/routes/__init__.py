"""The /auth and /me routes."""

from flask_smorest import Blueprint

from gatepost.accounts.routes import auth, me

blueprint = Blueprint("accounts", __name__)
blueprint.register_blueprint(auth.blueprint)
blueprint.register_blueprint(me.blueprint)
