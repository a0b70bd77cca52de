"""Schemathesis generates valid and invalid requests from `openapi.json`. None may cause a 5xx."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from plomada.app import API_PREFIX
from tests.access.routes import get_signature
from tests.access.table import ROUTES
from tests.support.openapi import OPENAPI_DOCUMENT

EXAMPLE_COUNT = 15

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
OPERATIONS = {
    get_signature(method, path.removeprefix(API_PREFIX)): SCHEMA[path][method]
    for path, methods in OPENAPI_DOCUMENT["paths"].items()
    for method in methods
}
ROUTES_WITH_INPUT = [
    route for route in ROUTES if route.body or list(OPERATIONS[route.signature].query)
]


def list_bodies(generated_body, valid_body):
    """Also put each generated field alone into `valid_body`, to get past the other fields."""
    if not isinstance(generated_body, dict):
        return [generated_body]
    return [*(valid_body | {name: value} for name, value in generated_body.items()), generated_body]


def generate_cases(operation):
    # The test replaces the path, so no example is spent on an invalid ID.
    path_parameters = {
        parameter.name: "00000000-0000-4000-8000-000000000000"
        for parameter in operation.path_parameters
    }
    return st.one_of(
        operation.as_strategy(mode, path_parameters=path_parameters) for mode in GenerationMode
    )


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT, ids=str)
def test_no_request_causes_a_server_error(request, scenario, route, no_rate_limits):
    path, valid_body = scenario.fill_template([route.path, route.body])
    # Requested only now, because building the route's records runs tasks.
    request.getfixturevalue("held_tasks")

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(
        case=generate_cases(OPERATIONS[route.signature]),
        caller=st.sampled_from(route.list_allowed_callers()),
    )
    def check_case(case, caller):
        for body in list_bodies(case.body, valid_body) if valid_body else [None]:
            response = scenario.api_clients[caller].request(
                route.method,
                path,
                data=body if isinstance(body, bytes) else json.dumps(body),
                content_type="application/json",
                query_string=case.query,
            )
            assert response.status_code < 500, body

    check_case()
