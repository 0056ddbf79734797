"""Configuration read from environment variables. No secret has a default."""

from pathlib import Path
from typing import Annotated, Self

from pydantic import AnyUrl, Field, SecretStr, UrlConstraints, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    # A validation error would otherwise print every other variable, secrets included.
    model_config = SettingsConfigDict(hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str
    lock_timeout_ms: int = 5000


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    session_lifetime_days: int = 180
    codes_per_hour_per_email: int = 5
    codes_per_hour_per_ip: int = 60


class MailSettings(EnvironmentSettings):
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ]
    mail_from: str


class PhotoSettings(EnvironmentSettings):
    photo_directory: Path | None = None
    photo_s3_bucket: str | None = None

    @model_validator(mode="after")
    def require_one_store(self) -> Self:
        if (self.photo_directory is None) == (self.photo_s3_bucket is None):
            raise ValueError("set exactly one of PHOTO_DIRECTORY and PHOTO_S3_BUCKET")
        return self
