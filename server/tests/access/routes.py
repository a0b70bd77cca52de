"""A row of the access table, and the answers that rows share."""

import re
from dataclasses import dataclass

from tests.access.scenario import Caller

OK = "2xx"


def summarize_status(status):
    return OK if 200 <= status < 300 else status


def build_policy(*statuses):
    return dict(zip(Caller, statuses, strict=True))


# In order: anonymous, other company, other client, own client, owner, operator.
PUBLIC = build_policy(OK, OK, OK, OK, OK, OK)
ANY_USER = build_policy(401, OK, OK, OK, OK, OK)
ANY_PARTY = build_policy(401, OK, OK, OK, OK, 403)
ANY_CONTRACTOR = build_policy(401, OK, 403, 403, OK, 403)
ANY_CLIENT = build_policy(401, 403, OK, OK, 403, 403)
OWNER = build_policy(401, 404, 403, 403, OK, 403)
OWN_CLIENT = build_policy(401, 403, 404, OK, 403, 403)
OWN_PARTIES = build_policy(401, 404, 404, OK, OK, 403)
OPERATOR = build_policy(401, 403, 403, 403, 403, OK)

PATH_PARAMETER = re.compile(r"\{.+?\}|<.+?>")


def get_signature(method, path):
    """Return the same text for a row, a Flask rule and an OpenAPI path of one route."""
    return f"{method.upper()} {PATH_PARAMETER.sub('{}', path)}"


@dataclass(frozen=True)
class Route:
    """`path` and the strings of `body` name attributes of `Scenario` in braces."""

    policy: dict[Caller, int | str]
    method: str
    path: str
    body: dict[str, object] | None = None
    is_webhook: bool = False

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def signature(self):
        return get_signature(self.method, self.path)

    def list_allowed_callers(self):
        return [caller for caller, status in self.policy.items() if status == OK]

    def send_request(self, scenario, caller):
        path, body = scenario.fill_template([self.path, self.body])
        options = scenario.webhook if self.is_webhook else {}
        return scenario.api_clients[caller].request(self.method, path, body, **options)
