"""Properties of every read route at once."""

from functools import partial

from tests.access.records import OWNER_TEXT, PARTY_TEXT, UNIT_COST, add_list_rows
from tests.access.scenario import Caller
from tests.access.table import READ_ROUTES
from tests.support.queries import count_queries


def find_readers(scenario, *texts):
    """Map each of `texts` to the callers who receive it from any read route."""
    bodies = {
        caller: "".join(route.send_request(scenario, caller).text for route in READ_ROUTES)
        for caller in Caller
    }
    return {text: {caller for caller in Caller if text in bodies[caller]} for text in texts}


def count_read_queries(scenario):
    counts = {}
    for route in READ_ROUTES:
        path = scenario.fill_template(route.path)
        for caller in route.list_allowed_callers():
            request = partial(scenario.api_clients[caller].get, path)
            counts[str(route), caller] = count_queries(request)
    return counts


def test_private_text_reaches_only_its_readers(scenario):
    add_list_rows(scenario)
    project_id = str(scenario.project.id)

    assert find_readers(scenario, OWNER_TEXT, UNIT_COST, PARTY_TEXT, project_id) == {
        OWNER_TEXT: {Caller.OWNER},
        UNIT_COST: {Caller.OWNER},
        PARTY_TEXT: {Caller.OWNER, Caller.OWN_CLIENT},
        project_id: {Caller.OWNER, Caller.OWN_CLIENT},
    }


def test_no_query_count_grows_with_the_rows(scenario):
    add_list_rows(scenario)
    initial_counts = count_read_queries(scenario)

    add_list_rows(scenario)

    assert count_read_queries(scenario) == initial_counts
