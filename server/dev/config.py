"""Settings for development, tests and benchmarks."""

from pydantic import HttpUrl

from gatepost.config import Config

DEFAULT_API_PORT = 8400
DEFAULT_LISTENER_PORT = 2525
DEFAULT_CATCHER_PORT = 2526
FORWARD_DOMAIN = "in.gatepost.example"
MAIL_FROM = "Gatepost <briefs@gatepost.example>"


def create_dev_config(
    database_url: str,
    *,
    api_port: int = DEFAULT_API_PORT,
    listener_port: int = DEFAULT_LISTENER_PORT,
    catcher_port: int = DEFAULT_CATCHER_PORT,
) -> Config:
    """Return settings under which all mail stays on this machine."""
    return Config(
        database_url=database_url,
        public_url=HttpUrl(f"http://127.0.0.1:{api_port}"),
        forward_domain=FORWARD_DOMAIN,
        listener_host="127.0.0.1",
        listener_port=listener_port,
        mail_from=MAIL_FROM,
        smtp_host="127.0.0.1",
        smtp_port=catcher_port,
        smtp_security="none",
        smtp_username=None,
    )
