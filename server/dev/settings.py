"""Development defaults for the settings that production requires."""

from pathlib import Path
from typing import Literal

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from evenside.settings import Settings

REPOSITORY_ROOT = Path(__file__).parents[2]
INSTANCE_DIRECTORY = REPOSITORY_ROOT / "server" / "instance"


class DevelopmentSettings(Settings):
    model_config = SettingsConfigDict(env_file=REPOSITORY_ROOT / ".env", extra="ignore")

    database_url: str = "postgresql:///evenside"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    public_url: str = "http://localhost:8000"
    trusted_proxy_count: int = 0
    photo_directory: Path = INSTANCE_DIRECTORY / "photos"
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 8025
    smtp_use_tls: bool = False
    mail_sender: str = "Evenside <sign-in@evenside.test>"
    contact_email: str = "developers@evenside.test"
    afdc_api_key: SecretStr = SecretStr("DEMO_KEY")

    preview_url: str = "http://localhost:8082"
    feed_source: Literal["sample", "live"] = "sample"
    feed_snapshot_dir: Path | None = None

    @property
    def snapshot_directory(self) -> Path | None:
        return self.feed_snapshot_dir and (REPOSITORY_ROOT / self.feed_snapshot_dir).resolve()

    @property
    def is_sample_data(self) -> bool:
        return self.feed_source == "sample" and self.feed_snapshot_dir is None
