"""Local addresses and secrets. The environment overrides each of them."""

from pathlib import Path
from typing import Annotated

from pydantic import Field, PostgresDsn, RedisDsn, SecretStr

from plomada.settings import Settings

OUTPUT_DIRECTORY = Path(__file__).resolve().parents[2] / "out"


class DevSettings(Settings):
    database_url: PostgresDsn = PostgresDsn("postgresql://localhost/plomada_dev")
    redis_url: RedisDsn = RedisDsn("redis://localhost:6379/0")
    secret_key: Annotated[SecretStr, Field(min_length=32)] = SecretStr(
        "development-only-secret-never-deployed"
    )
    app_download_url: str = "https://plomada.example/app"
    mail_sender: str = "Plomada <no-reply@plomada.example>"
    bcrypt_rounds: int = 4
    address_rate_limit: str = "600/minute"
    api_port: int = 8000
    metro_port: int = 8081

    @property
    def api_url(self) -> str:
        return f"http://localhost:{self.api_port}"

    @property
    def preview_origin(self) -> str:
        return f"http://localhost:{self.metro_port}"

    @property
    def storage_directory(self) -> Path:
        return OUTPUT_DIRECTORY / "storage" / str(self.database_url.path).lstrip("/")
