import pytest

from gatepost.production import load_config

REQUIRED_SETTINGS = {
    "DATABASE_URL": "postgresql:///unused",
    "PUBLIC_URL": "https://api.gatepost.example",
    "FORWARD_DOMAIN": "In.Gatepost.example",
    "MAIL_FROM": "Gatepost <briefs@gatepost.example>",
    "SMTP_HOST": "relay.gatepost.example",
}


@pytest.fixture(autouse=True)
def set_required_settings(monkeypatch):
    for name, value in REQUIRED_SETTINGS.items():
        monkeypatch.setenv(name, value)


def test_forward_domain_is_loaded_in_lower_case():
    assert load_config().forward_domain == "in.gatepost.example"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "dbname=gatepost"),
        ("DATABASE_URL", "postgresql+psycopg:///gatepost"),
        ("FORWARD_DOMAIN", "@in.gatepost.example"),
        ("FORWARD_DOMAIN", "in.gatepost.example."),
        ("MAIL_FROM", "Gatepost"),
        ("PUBLIC_URL", "api.gatepost.example"),
        ("SMTP_HOST", ""),
    ],
)
def test_invalid_setting_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_config()
