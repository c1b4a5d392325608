"""Every group of routes in the API."""

from gatepost.accounts import routes as account_routes
from gatepost.briefs import routes as brief_routes
from gatepost.families import routes as family_routes
from gatepost.forwarding import routes as forwarding_routes
from gatepost.health import routes as health_routes
from gatepost.items import routes as item_routes
from gatepost.notices import routes as notice_routes
from gatepost.sources import routes as source_routes
from gatepost.subscriptions import routes as subscription_routes
from gatepost.tasks import routes as task_routes
from gatepost.today import routes as today_routes
from gatepost.weather import routes as weather_routes

BLUEPRINTS = (
    account_routes.blueprint,
    brief_routes.blueprint,
    family_routes.blueprint,
    forwarding_routes.blueprint,
    health_routes.blueprint,
    item_routes.blueprint,
    notice_routes.blueprint,
    source_routes.blueprint,
    subscription_routes.blueprint,
    task_routes.blueprint,
    today_routes.blueprint,
    weather_routes.blueprint,
)
