import smtplib

import pytest

from dev.config import FORWARD_DOMAIN, create_dev_config
from dev.fake_billing import FakeBilling
from dev.ports import find_free_ports
from gatepost.ingest.smtp_listener import open_listener
from tests.factories import create_child
from tests.fake_extractor import FakeExtractor
from tests.sources.samples import TRIP_EXTRACTION


@pytest.fixture
def extractor():
    return FakeExtractor(TRIP_EXTRACTION)


@pytest.fixture
def billing(clock):
    return FakeBilling(clock)


@pytest.fixture
def family(session, family):
    create_child(session, family)
    return family


@pytest.fixture
def config(database_url):
    listener_port, catcher_port = find_free_ports(2)
    return create_dev_config(database_url, listener_port=listener_port, catcher_port=catcher_port)


@pytest.fixture
def address(family):
    return f"{family.forward_local_part}@{FORWARD_DOMAIN}"


@pytest.fixture
def smtp_client(runtime, config):
    """An SMTP connection to a real listener on a free loopback port."""
    with open_listener(runtime), smtplib.SMTP("127.0.0.1", config.listener_port) as connection:
        connection.ehlo("localhost")
        yield connection
