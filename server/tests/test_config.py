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
        ("DATABASE_URL", "postgresql://database.example:port/gatepost"),
        ("FORWARD_DOMAIN", "@in.gatepost.example"),
        ("FORWARD_DOMAIN", "in.gatepost.example."),
        ("LISTENER_PORT", "70000"),
        ("MAIL_FROM", "Gatepost"),
        ("PUBLIC_URL", "api.gatepost.example"),
        ("SMTP_HOST", ""),
        ("SMTP_PASSWORD", "pa£sword"),
        ("SMTP_PORT", "70000"),
        ("SMTP_USERNAME", "zoë"),
    ],
)
def test_invalid_setting_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_config()


def test_tls_key_requires_a_certificate(monkeypatch, tmp_path):
    key_path = tmp_path / "privkey.pem"
    key_path.touch()
    monkeypatch.setenv("LISTENER_TLS_KEY", str(key_path))

    with pytest.raises(SystemExit, match="LISTENER_TLS_CERTIFICATE"):
        load_config()
