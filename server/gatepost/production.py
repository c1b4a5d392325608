"""The production entry point: real services, configured from the environment."""

import sys

from flask import Flask
from pydantic import ValidationError

from gatepost.adapters.gorush import GorushPushSender
from gatepost.adapters.open_meteo import OpenMeteoWeatherProvider
from gatepost.adapters.smtp_sender import SmtpMailSender
from gatepost.adapters.system_clock import SystemClock
from gatepost.app import create_app
from gatepost.config import Config
from gatepost.extractor.grammar import GrammarExtractor
from gatepost.logs import configure_logging
from gatepost.runtime import Runtime
from gatepost.services import Services


def load_config() -> Config:
    """Return the settings, or exit with one line that names each invalid variable."""
    try:
        return Config()
    except ValidationError as error:
        problems = [
            f"{' '.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        sys.exit(f"Invalid settings. {'; '.join(problems)}")


def create_services(config: Config) -> Services:
    gorush_url, open_meteo_url = config.gorush_url, config.open_meteo_url
    return Services(
        clock=SystemClock(),
        extractor=GrammarExtractor(),
        mail_sender=SmtpMailSender(config),
        push_sender=GorushPushSender(gorush_url, config.ios_bundle_id) if gorush_url else None,
        weather_provider=OpenMeteoWeatherProvider(open_meteo_url) if open_meteo_url else None,
    )


def create_production_runtime() -> Runtime:
    configure_logging()
    config = load_config()
    return Runtime(config, create_services(config))


def create_production_app() -> Flask:
    configure_logging()
    config = load_config()
    return create_app(config, create_services(config))
