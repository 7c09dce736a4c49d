"""A default for every required setting. Environment variables override them."""

import os
from pathlib import Path

from pydantic import AnyUrl, FilePath, HttpUrl, NameEmail, SecretStr, field_validator
from pydantic_settings import SettingsConfigDict

from aplomb.settings import DatabaseSettings, DatabaseUrl, Settings, SmtpUrl

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
PORT_OFFSET = int(os.environ.get("PORT_OFFSET") or 0)


class DevDatabaseSettings(DatabaseSettings):
    model_config = SettingsConfigDict(env_file=None)

    database_url: DatabaseUrl = AnyUrl("postgresql://postgres:postgres@localhost:5432/aplomb")


class DevSettings(Settings, DevDatabaseSettings):
    model_config = SettingsConfigDict(env_file=None)

    database_url: DatabaseUrl = DevDatabaseSettings.model_fields["database_url"].default
    jwt_secret: SecretStr = SecretStr("aplomb-development-secret-not-for-production")
    public_url: HttpUrl = HttpUrl(f"http://localhost:{8000 + PORT_OFFSET}")
    smtp_url: SmtpUrl = AnyUrl(f"smtp://127.0.0.1:{1025 + PORT_OFFSET}")
    mail_from: NameEmail = NameEmail("Aplomb", "hello@example.com")
    photo_directory: Path = REPOSITORY_DIRECTORY / "dev/.data/photos"
    pose_model_path: FilePath = (
        REPOSITORY_DIRECTORY / "node_modules/@mediapipe/pose/pose_landmark_full.tflite"
    )

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, url: HttpUrl) -> HttpUrl:
        """A phone reaches the dev server over http on the LAN."""
        return url
