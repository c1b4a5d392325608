"""Settings. Each is read from the environment variable of the same name in upper case."""

from typing import Literal

from pydantic import FilePath, HttpUrl, NonNegativeInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Config(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    # The API's address as phones and mail clients reach it.
    public_url: HttpUrl
    # Reverse proxies in front of the API whose X-Forwarded-For entries are trusted.
    trusted_proxy_count: NonNegativeInt = 0

    # Inbound mail.
    forward_domain: str
    listener_host: str = "127.0.0.1"
    listener_port: int = 2525
    listener_tls_certificate: FilePath | None = None
    listener_tls_key: FilePath | None = None

    # Outbound mail.
    mail_from: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")

    # Optional services that the operator runs.
    gorush_url: HttpUrl | None = None
    ios_bundle_id: str | None = None
    open_meteo_url: HttpUrl | None = None
