import zipfile
from contextlib import chdir

import pytest
from poetry.core.masonry.api import build_wheel
from pydantic import PostgresDsn

from dev.production_stack import PROCFILE_PATH, ProductionStack


@pytest.fixture(scope="session")
def wheel_directory(tmp_path_factory):
    """The built wheel, unpacked outside the checkout."""
    directory = tmp_path_factory.mktemp("wheel")
    with chdir(PROCFILE_PATH.parent):
        wheel_name = build_wheel(str(directory))
    with zipfile.ZipFile(directory / wheel_name) as wheel:
        wheel.extractall(directory / "site")
    return directory / "site"


@pytest.fixture(scope="module")
def stack(settings, wheel_directory, tmp_path_factory):
    with ProductionStack(
        PostgresDsn(f"{settings.database_url}_production"),
        tmp_path_factory.mktemp("stack"),
        {"PYTHONPATH": str(wheel_directory), "ADDRESS_RATE_LIMIT": "1000/minute"},
    ) as running_stack:
        yield running_stack
