"""The processes of the Procfile on loopback, with local S3, SMTP and Redis servers of their own."""

import email.policy
import os
import secrets
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from contextlib import ExitStack
from email import message_from_bytes
from email.message import EmailMessage
from pathlib import Path
from typing import Self, TypeVar

import requests
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope
from pydantic import PostgresDsn

from dev.database import create_database
from plomada.app import API_PREFIX

HOST = "127.0.0.1"
PROCFILE_PATH = Path(__file__).resolve().parents[1] / "Procfile"
PROCESS_COMMANDS = dict(line.split(": ", 1) for line in PROCFILE_PATH.read_text().splitlines())

ResultT = TypeVar("ResultT")


def wait_until(get_result: Callable[[], ResultT | None], timeout_seconds: float = 120) -> ResultT:
    """Return the first true result of `get_result`. A connection error counts as a false one."""
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        try:
            if result := get_result():
                return result
        except OSError:
            pass
        time.sleep(0.05)
    raise TimeoutError(f"No true result in {timeout_seconds} s")


def _find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return int(server.getsockname()[1])


def _is_listening(port: int) -> bool:
    socket.create_connection((HOST, port)).close()
    return True


class SmtpServer:
    """Keeps the messages that it receives."""

    def __init__(self) -> None:
        self.port = _find_free_port()
        self.messages: list[EmailMessage] = []

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=email.policy.default))
        return "250 OK"

    def start(self) -> None:
        self.controller = Controller(self, hostname=HOST, port=self.port, ready_timeout=30)
        self.controller.start()

    def stop(self) -> None:
        self.controller.stop()


class ProductionStack:
    """A context manager. Each process runs in `directory` and logs to `<name>.log` there."""

    def __init__(
        self,
        database_url: PostgresDsn,
        directory: Path,
        extra_environment: dict[str, str] | None = None,
    ) -> None:
        self.database_url = database_url
        self.directory = directory
        self.smtp_server = SmtpServer()
        self.ports = {
            name: _find_free_port() for name in ("redis", "s3", "api1", "api2", "sockets")
        }
        self.processes: dict[str, subprocess.Popen[bytes]] = {}
        self.environment = {
            **os.environ,
            "PATH": f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}",
            "DATABASE_URL": str(database_url),
            "REDIS_URL": f"redis://{HOST}:{self.ports['redis']}/0",
            "SECRET_KEY": secrets.token_hex(32),
            "APP_DOWNLOAD_URL": "https://plomada.example/app",
            "PROXY_COUNT": "0",
            "MAIL_SENDER": "no-reply@plomada.example",
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(self.smtp_server.port),
            "SMTP_USE_TLS": "false",
            "S3_ENDPOINT_URL": self.get_url("s3"),
            "S3_REGION": "us-east-1",
            "S3_BUCKET": "plomada",
            "S3_ACCESS_KEY_ID": "test",
            "S3_SECRET_ACCESS_KEY": "test",
            **(extra_environment or {}),
        }
        self.commands = {
            "redis": f"redis-server --bind {HOST} --port $PORT --save '' --appendonly yes",
            "s3": f"moto_server --host {HOST} --port $PORT",
            "api1": PROCESS_COMMANDS["api"],
            "api2": PROCESS_COMMANDS["api"],
            **{name: PROCESS_COMMANDS[name] for name in ("sockets", "worker", "scheduler")},
        }

    def get_url(self, name: str) -> str:
        return f"http://{HOST}:{self.ports[name]}"

    def read_log(self, name: str) -> str:
        return (self.directory / f"{name}.log").read_text()

    def start_processes(self, *names: str) -> None:
        """Start the processes, and wait until those with a port answer."""
        for name in names:
            with (self.directory / f"{name}.log").open("ab") as log_file:
                self.processes[name] = subprocess.Popen(
                    f"exec {self.commands[name]}",
                    shell=True,
                    cwd=self.directory,
                    env=self.environment | {"PORT": str(self.ports.get(name))},
                    stdout=log_file,
                    stderr=log_file,
                    start_new_session=True,
                )
        for name in names:
            self._wait_for_process(name)

    def stop_process(self, name: str) -> None:
        process = self.processes.pop(name)
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    def _wait_for_process(self, name: str) -> None:
        if name in ("api1", "api2", "sockets"):
            wait_until(lambda: requests.get(f"{self.get_url(name)}{API_PREFIX}/health", timeout=60))
        elif name in self.ports:
            wait_until(lambda: _is_listening(self.ports[name]))
        if name == "s3":
            requests.put(f"{self.get_url(name)}/plomada", timeout=60).raise_for_status()

    def _stop_all_processes(self) -> None:
        for name in list(self.processes):
            self.stop_process(name)

    def __enter__(self) -> Self:
        create_database(self.database_url, should_replace=True)
        with ExitStack() as cleanup:
            cleanup.callback(self._stop_all_processes)
            self.smtp_server.start()
            cleanup.callback(self.smtp_server.stop)
            release_command = PROCESS_COMMANDS["release"]
            subprocess.run(
                release_command, shell=True, check=True, cwd=self.directory, env=self.environment
            )
            self.start_processes("redis", "s3")
            self.start_processes("api1", "api2", "sockets", "worker", "scheduler")
            self._cleanup = cleanup.pop_all()
        return self

    def __exit__(self, *_exception: object) -> None:
        self._cleanup.close()
