"""Typed settings, read from the environment or from `.env` in the working directory."""

from ipaddress import ip_address
from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import (
    AnyUrl,
    Field,
    FilePath,
    HttpUrl,
    NameEmail,
    SecretStr,
    UrlConstraints,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

DatabaseUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["postgresql", "postgres"], host_required=True)
]
SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


def is_loopback_host(host: str | None) -> bool:
    try:
        return host == "localhost" or ip_address((host or "").strip("[]")).is_loopback
    except ValueError:
        return False


class DatabaseSettings(BaseSettings):
    """The only setting that migrations and the operator CLI need."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    smtp_url: SmtpUrl
    mail_from: NameEmail
    photo_directory: Path
    pose_model_path: FilePath

    apple_bundle_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key_path: FilePath | None = None
    android_package_name: str | None = None
    android_certificate_sha256: str | None = None
    app_link_prefix: str = "aplomb://"
    run_scheduled_jobs: bool = True

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, url: HttpUrl) -> HttpUrl:
        if url.scheme != "https" and not is_loopback_host(url.host):
            raise ValueError("must use https unless the host is a loopback address")
        return url

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Exit with one line per missing or invalid setting. Values are omitted, as they may be secrets."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"Invalid setting {str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None
