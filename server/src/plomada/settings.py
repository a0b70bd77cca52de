"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated

from pydantic import Field, PostgresDsn, RedisDsn, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    model_config = {"hide_input_in_errors": True}

    database_url: PostgresDsn
    redis_url: RedisDsn
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    app_download_url: str
    mail_sender: str
    bcrypt_rounds: int = 12
    address_rate_limit: str = "30/minute"
    contract_retention_years: int = 6
