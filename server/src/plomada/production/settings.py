from typing import Annotated

from pydantic import Field, SecretStr, field_validator

from plomada.settings import Settings

MIN_DISTINCT_SECRET_CHARACTERS = 12
PLACEHOLDER_WORDS = ("secret", "password", "change", "example")


class ProductionSettings(Settings):
    bcrypt_rounds: Annotated[int, Field(ge=12, le=31)] = 12
    # No default is safe: too few makes all users share a rate limit, too many lets one evade it.
    proxy_count: Annotated[int, Field(ge=0)]
    smtp_host: str
    smtp_port: int = 587
    smtp_use_tls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    @field_validator("secret_key")
    @classmethod
    def refuse_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value().lower()
        if len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS or any(
            word in value for word in PLACEHOLDER_WORDS
        ):
            raise ValueError("SECRET_KEY is weak; generate one with `openssl rand -hex 32`")
        return secret_key
