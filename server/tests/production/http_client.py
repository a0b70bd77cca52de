import uuid
from itertools import cycle

import requests

from plomada.app import API_PREFIX

PASSWORD = "long enough"


class HttpClient:
    """Sends each request to the other API process, as a load balancer might."""

    def __init__(self, stack):
        self.origins = cycle([stack.get_url("api1"), stack.get_url("api2")])
        self.email = f"{uuid.uuid4().hex}@plomada.example"
        self.token = None

    def request(self, method, path, json=None):
        url = next(self.origins) + API_PREFIX + path
        headers = {"Authorization": f"Bearer {self.token}"}
        return requests.request(method, url, json=json, headers=headers, timeout=60)

    def call(self, method, path, json=None):
        response = self.request(method, path, json)
        assert response.ok, response.text
        return response.json() if response.content else None

    def register(self, role, **fields):
        body = {"name": "Vicent Albiol", "email": self.email, "password": PASSWORD, "role": role}
        self.token = self.call("POST", "/auth/register", body | fields)["token"]
        return self

    def create_project(self):
        client = self.call("POST", "/clients", {"name": "Elena Soler", "phone": "612345678"})
        body = {
            "clientId": client["id"],
            "name": "Ruzafa flat",
            "address": "C. de Cádiz 42",
            "startDate": "2027-01-11",
            "plannedEndDate": "2027-02-26",
        }
        return self.call("POST", "/projects", body)["id"]

    def send_budget(self, project_id):
        company = {
            "name": "Reformas Albiol",
            "taxId": "B12345674",
            "address": "C. de Sueca 31",
            "phone": "963000000",
            "terms": "Permits are not included.",
        }
        self.call("PUT", "/company", self.call("GET", "/company") | company | {"logoId": None})
        line = {
            "description": "Tiling",
            "unit": "m2",
            "qty": "10",
            "unitPrice": "20",
            "vatPct": "21",
        }
        draft = self.call("POST", f"/projects/{project_id}/budgets", {"lines": [line]})
        self.call("POST", f"/budgets/{draft['id']}/send", {"revision": draft["revision"]})
        return draft["id"]
