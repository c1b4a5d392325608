"""Settings. Each is read from the environment variable of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from email_validator import validate_email
from pydantic import (
    AfterValidator,
    Field,
    FilePath,
    HttpUrl,
    NonNegativeInt,
    SecretStr,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

Port = Annotated[int, Field(ge=1, le=65535)]


def _validate_database_url(url: str) -> str:
    try:
        make_url(url)
    except (ArgumentError, ValueError):
        # The original message can quote the password.
        raise ValueError("not a valid URL") from None
    return url


def _normalize_domain(domain: str) -> str:
    return validate_email(f"family@{domain.strip()}", check_deliverability=False).ascii_domain


def _validate_sender(sender: str) -> str:
    validate_email(sender, check_deliverability=False, allow_display_name=True)
    return sender


class Config(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    # Both SQLAlchemy and libpq parse this.
    database_url: Annotated[
        str, Field(pattern=r"^postgres(ql)?://"), AfterValidator(_validate_database_url)
    ]
    # The API's address as phones and mail clients reach it.
    public_url: HttpUrl
    # Reverse proxies in front of the API whose X-Forwarded-For entries are trusted.
    trusted_proxy_count: NonNegativeInt = 0

    # Inbound mail.
    forward_domain: Annotated[str, AfterValidator(_normalize_domain)]
    listener_host: str = "127.0.0.1"
    listener_port: Port = 2525
    listener_tls_certificate: FilePath | None = None
    listener_tls_key: FilePath | None = None

    # Outbound mail.
    mail_from: Annotated[str, AfterValidator(_validate_sender)]
    smtp_host: str
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")

    # Optional services that the operator runs.
    gorush_url: HttpUrl | None = None
    ios_bundle_id: str | None = None
    open_meteo_url: HttpUrl | None = None

    @field_validator("listener_tls_key")
    @classmethod
    def require_certificate(cls, key_path: Path | None, info: ValidationInfo) -> Path | None:
        """A key alone would leave STARTTLS off with no sign of it."""
        if key_path and not info.data.get("listener_tls_certificate"):
            raise ValueError("requires LISTENER_TLS_CERTIFICATE")
        return key_path

    @field_validator("smtp_username", "smtp_password")
    @classmethod
    def require_ascii(cls, credential: str | SecretStr | None) -> str | SecretStr | None:
        """smtplib can send no other credentials."""
        text = credential.get_secret_value() if isinstance(credential, SecretStr) else credential
        if text and not text.isascii():
            raise ValueError("must contain only ASCII characters")
        return credential
