from pydantic import HttpUrl

from dev.config import create_dev_config
from gatepost.adapters.gorush import GorushPushSender
from gatepost.adapters.open_meteo import OpenMeteoWeatherProvider
from gatepost.production import create_services


def create_services_with_url(url):
    config = create_dev_config("postgresql:///unused")
    return create_services(config.model_copy(update={"gorush_url": url, "open_meteo_url": url}))


def test_unconfigured_adapters_are_absent():
    services = create_services_with_url(None)

    assert (services.push_sender, services.weather_provider) == (None, None)


def test_configured_adapters_are_present(httpserver):
    services = create_services_with_url(HttpUrl(httpserver.url_for("/")))

    assert isinstance(services.push_sender, GorushPushSender)
    assert isinstance(services.weather_provider, OpenMeteoWeatherProvider)
