import secrets

import pytest
from pydantic import ValidationError

from dev.settings import DevSettings
from plomada.production.settings import ProductionSettings

VALID_SETTINGS = {
    "database_url": "postgresql://localhost/plomada",
    "redis_url": "redis://localhost",
    "app_download_url": "https://plomada.example/app",
    "mail_sender": "no-reply@plomada.example",
    "proxy_count": 1,
    "smtp_host": "localhost",
}


def test_missing_secret_is_refused(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        ProductionSettings(**VALID_SETTINGS)


@pytest.mark.parametrize("secret_key", ["short", "ab" * 32, DevSettings().secret_key])
def test_weak_secret_is_refused(secret_key):
    with pytest.raises(ValidationError, match="secret_key"):
        ProductionSettings(**VALID_SETTINGS, secret_key=secret_key)


def test_random_secret_is_accepted():
    secret_key = secrets.token_hex(32)

    settings = ProductionSettings(**VALID_SETTINGS, secret_key=secret_key)

    assert settings.secret_key.get_secret_value() == secret_key
