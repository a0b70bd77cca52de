import pytest

from tests.contracts.factories import create_contract, create_mandate
from tests.contracts.support import start_debit


@pytest.fixture
def contract(project):
    """Two milestones, of 400.00 and 600.00."""
    return create_contract(project)


@pytest.fixture
def milestone(contract):
    return contract.milestones[0]


@pytest.fixture
def mandate(contract, member):
    return create_mandate(contract, member.user)


@pytest.fixture
def attempt(contractor, member, milestone, mandate):
    """A debit of `milestone` that awaits its outcome."""
    return start_debit(contractor, member, milestone)
