"""A default for every required setting. Environment variables override them."""

import os
from pathlib import Path
from typing import Any

from pydantic import AnyUrl, Field, FilePath, HttpUrl, NameEmail, SecretStr, field_validator
from pydantic_settings import SettingsConfigDict

from aplomb.settings import DatabaseSettings, DatabaseUrl, Settings, SmtpUrl, is_loopback_host

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
DEFAULT_DATABASE_URL = AnyUrl("postgresql://postgres:postgres@localhost:5432/aplomb")
PORT_OFFSET = int(os.environ.get("PORT_OFFSET") or 0)


def choose_app_link_prefix(settings: dict[str, Any]) -> str:
    """On loopback, e-mail buttons lead to the browser preview; on the LAN, to the app on a phone."""
    is_preview = is_loopback_host(settings["public_url"].host)
    return f"http://localhost:{8081 + PORT_OFFSET}/" if is_preview else "aplomb://"


class DevDatabaseSettings(DatabaseSettings):
    model_config = SettingsConfigDict(env_file=None)

    database_url: DatabaseUrl = DEFAULT_DATABASE_URL


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=None)

    database_url: DatabaseUrl = DEFAULT_DATABASE_URL
    jwt_secret: SecretStr = SecretStr("aplomb-development-secret-not-for-production")
    public_url: HttpUrl = HttpUrl(f"http://localhost:{8000 + PORT_OFFSET}")
    smtp_url: SmtpUrl = AnyUrl(f"smtp://127.0.0.1:{1025 + PORT_OFFSET}")
    mail_from: NameEmail = NameEmail("Aplomb", "hello@example.com")
    photo_directory: Path = REPOSITORY_DIRECTORY / "dev/.data/photos"
    pose_model_path: FilePath = (
        REPOSITORY_DIRECTORY / "node_modules/@mediapipe/pose/pose_landmark_full.tflite"
    )
    app_link_prefix: str = Field(default_factory=choose_app_link_prefix)

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, url: HttpUrl) -> HttpUrl:
        """A phone reaches the dev server over http on the LAN."""
        return url
