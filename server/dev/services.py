"""The real extractor and SMTP sender, with stand-ins for push, weather and billing."""

from dev.fake_billing import FakeBilling
from dev.fake_push import FakePushSender
from dev.fake_weather import FakeWeatherProvider
from gatepost.adapters.smtp_sender import SmtpMailSender
from gatepost.config import Config
from gatepost.extractor.grammar import GrammarExtractor
from gatepost.services import Clock, Services


def create_dev_services(config: Config, clock: Clock) -> Services:
    return Services(
        clock=clock,
        extractor=GrammarExtractor(),
        mail_sender=SmtpMailSender(config),
        push_sender=FakePushSender(),
        weather_provider=FakeWeatherProvider(),
        billing=FakeBilling(clock),
    )
