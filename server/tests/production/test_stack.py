"""The production entry points, installed from the wheel and started as the Procfile lists them."""

import io
import json
import subprocess

import requests
from pypdf import PdfReader

from dev.production_stack import wait_until
from tests.production.http_client import HttpClient
from tests.support.sockets import SocketClient


def find_message_to(stack, email):
    return next((message for message in stack.smtp_server.messages if message["To"] == email), None)


def test_processes_import_the_wheel(stack, wheel_directory):
    script = "import plomada; print(plomada.__file__)"

    path = subprocess.check_output(
        ["python", "-c", script], cwd=stack.directory, env=stack.environment, text=True
    )

    assert path.startswith(str(wheel_directory))


def test_main_job_across_two_api_processes(stack):
    contractor = HttpClient(stack).register("contractor")
    socket = SocketClient(stack.get_url("sockets"), contractor.token)
    project_id = contractor.create_project()
    budget_id = contractor.send_budget(project_id)
    code = contractor.call("POST", f"/projects/{project_id}/invites")["code"]

    client = HttpClient(stack).register("client", inviteCode=code)
    client.call("POST", f"/portal/budgets/{budget_id}/approve")
    for kind, amount in [("income", "2000"), ("expense", "1500")]:
        entry = {"kind": kind, "date": "2027-01-12", "amount": amount, "category": "other"}
        contractor.call("POST", f"/projects/{project_id}/money-entries", entry)

    (project,) = contractor.call("GET", "/projects")["items"]
    assert (project["status"], project["marginPct"]) == ("in_progress", "25.0")
    assert wait_until(
        lambda: (
            budget_id in [push["subjectId"] for push in socket.list_payloads("notification:push")]
        )
    )
    socket.close()


def test_worker_renders_a_pdf_into_the_bucket(stack):
    contractor = HttpClient(stack).register("contractor")
    path = f"/budgets/{contractor.send_budget(contractor.create_project())}/pdfs"

    url = wait_until(lambda: contractor.call("POST", path, {"language": "es"})["url"])

    pdf = PdfReader(io.BytesIO(requests.get(url, timeout=60).content))
    assert "242,00" in pdf.pages[0].extract_text()


def test_rate_limit_holds_across_processes(stack):
    visitor = HttpClient(stack)
    body = {"email": visitor.email, "password": "wrong"}

    statuses = [visitor.request("POST", "/auth/login", body).status_code for _ in range(11)]

    assert statuses == [422] * 10 + [429]


def test_request_log_carries_the_id_of_the_response(stack):
    response = requests.get(f"{stack.get_url('api1')}/api/v1/health", timeout=60)

    request_id = response.headers["X-Request-ID"]
    (line,) = [line for line in stack.read_log("api1").splitlines() if request_id in line]
    assert json.loads(line)["route"] == "/api/v1/health"


def test_dev_routes_do_not_exist(stack):
    assert requests.get(f"{stack.get_url('api1')}/dev/outbox", timeout=60).status_code == 404


def test_mail_is_delivered_after_an_smtp_outage(stack):
    stack.smtp_server.stop()
    contractor = HttpClient(stack).register("contractor")
    wait_until(lambda: "ConnectionRefusedError" in stack.read_log("worker"))

    stack.smtp_server.start()

    assert wait_until(lambda: find_message_to(stack, contractor.email))


def test_storage_outage_is_a_503(stack):
    contractor = HttpClient(stack).register("contractor")
    upload = {"purpose": "logo", "contentType": "image/jpeg", "size": 10}
    upload_id = "7b0e5b0c-55a4-4a55-9a39-3f1f5a0c9d11"
    contractor.call("POST", "/uploads", upload | {"id": upload_id})

    stack.stop_process("s3")
    response = contractor.request("POST", f"/uploads/{upload_id}/complete")
    stack.start_processes("s3")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_pdf_that_failed_in_a_storage_outage_renders_on_the_next_request(stack):
    contractor = HttpClient(stack).register("contractor")
    path = f"/budgets/{contractor.send_budget(contractor.create_project())}/pdfs"
    stack.stop_process("s3")
    pdf_id = contractor.call("POST", path, {"language": "en"})["id"]
    wait_until(lambda: contractor.call("GET", f"{path}/{pdf_id}")["state"] == "failed")

    stack.start_processes("s3")

    assert wait_until(lambda: contractor.call("POST", path, {"language": "en"})["url"])


def test_write_during_a_redis_outage_is_kept_and_its_task_resumes(stack):
    stack.stop_process("redis")
    contractor = HttpClient(stack).register("contractor")
    contractor.create_project()

    stack.start_processes("redis")

    assert len(contractor.call("GET", "/projects")["items"]) == 1
    assert wait_until(lambda: find_message_to(stack, contractor.email), timeout_seconds=180)


def test_logs_hold_no_personal_data(stack):
    contractor = HttpClient(stack).register("contractor")
    contractor.call("GET", "/products?query=Albiol")
    wait_until(lambda: find_message_to(stack, contractor.email))

    logs = "".join(stack.read_log(name) for name in ("api1", "api2", "sockets", "worker"))

    assert [text for text in ("@plomada.example", "Albiol", contractor.token) if text in logs] == []
