import pytest

from plomada.core.rate_limits import limiter
from tests.access.scenario import Scenario


@pytest.fixture
def scenario(app):
    return Scenario(app)


@pytest.fixture
def no_rate_limits(monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)
