"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal

from flask import current_app
from pydantic import Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

API_PREFIX = "/api/v1"
SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://")
    redis_url: str | None = Field(default=None, pattern=r"^rediss?://")
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    content_directory: Path = SERVER_DIRECTORY / "content"
    open_data_directory: Path | None = None
    trusted_proxy_count: int = Field(default=0, ge=0)
    log_format: Literal["json", "text"] = "json"
    translation_url: HttpUrl | None = None
    translation_api_key: SecretStr = SecretStr("")

    mail_sender: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    @property
    def redis_key_prefix(self) -> str:
        """Installations with different databases share no job, event or rate limit."""
        return f"longtail:{self.sqlalchemy_url.database}"


def load_settings() -> Settings:
    """Read the environment; exit with one line that names each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid settings: {'; '.join(problems)}") from None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
