import pytest

from plomada.app import API_PREFIX
from tests.access.routes import OK, get_signature, summarize_status
from tests.access.scenario import Caller
from tests.access.table import ROUTES


def test_table_lists_every_route(app):
    signatures = {
        get_signature(method, rule.rule.removeprefix(API_PREFIX))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if not rule.rule.startswith("/dev/")
    }

    assert {route.signature for route in ROUTES} == signatures


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_each_caller_gets_the_stated_status(scenario, route):
    # Refused callers go first, while the record is still in the state that the request needs.
    callers = sorted(Caller, key=lambda caller: route.policy[caller] == OK)

    responses = {caller: route.send_request(scenario, caller) for caller in callers}

    statuses = {caller: summarize_status(item.status_code) for caller, item in responses.items()}
    assert statuses == route.policy, {caller: item.text for caller, item in responses.items()}
