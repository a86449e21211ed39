from pathlib import Path
from typing import Annotated

from flask import current_app
from limits import parse_many
from pydantic import AfterValidator, BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_commas(value: str | list[str]) -> list[str]:
    items = value.split(",") if isinstance(value, str) else value
    return [item.strip() for item in items if item.strip()]


def validate_rate_limit(value: str) -> str:
    parse_many(value)
    return value


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_commas)]
RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    redis_url: SecretStr | None = None
    public_url: str = Field(pattern=r"^https?://")
    trusted_proxy_count: int = Field(default=0, ge=0)
    cors_origins: CommaSeparated = []

    oidc_issuer: str = Field(pattern=r"^https?://")
    oidc_client_id: str
    oidc_client_secret: SecretStr
    app_redirect_uris: CommaSeparated = Field(["app.roamink.journal://sign-in"], min_length=1)

    media_directory: Path = Path(__file__).parents[1] / "instance" / "media"
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None

    support_email: str
    mail_sender: str
    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None

    auth_rate_limit: RateLimit = "60/minute"
    geo_rate_limit: RateLimit = "12000/minute"
    media_rate_limit: RateLimit = "6000/minute"
    support_rate_limit: RateLimit = "10/hour"
    sync_rate_limit: RateLimit = "1200/minute"


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
