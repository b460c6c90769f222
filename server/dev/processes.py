"""Runs the production entry point as gunicorn would in a deployment, on loopback."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Any

import requests

from dev.settings import REPOSITORY_ROOT
from evenside.settings import Settings

SERVER_DIRECTORY = REPOSITORY_ROOT / "server"
TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() >= deadline:
            raise TimeoutError(f"condition is false after {TIMEOUT_SECONDS} s")
        time.sleep(0.05)


def build_production_environment(settings: Settings) -> dict[str, str]:
    return {
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": "https://api.evenside.test",
        "TRUSTED_PROXY_COUNT": "1",
        "PHOTO_DIRECTORY": str(settings.photo_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "MAIL_SENDER": "sign-in@evenside.test",
        "CONTACT_EMAIL": "operator@evenside.test",
        "AFDC_API_KEY": "unused",
    }


class ApiProcess:
    def __init__(
        self, environment: Mapping[str, str], log_path: Path, arguments: Sequence[str] = ()
    ) -> None:
        self.arguments = arguments
        self.environment = environment
        self.log_path = log_path
        self.address = f"127.0.0.1:{find_free_port()}"
        self.url = f"http://{self.address}"
        self.start()

    def start(self) -> None:
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                [sys.executable, "-m", "gunicorn", "--bind", self.address, *self.arguments],
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stderr=log_file,
                start_new_session=True,
            )
        wait_until(self.is_healthy)

    def is_healthy(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"gunicorn exited:\n{self.log_path.read_text()}")
        with suppress(requests.RequestException):
            return self.send("GET", "/health").ok
        return False

    def send(self, method: str, path: str, **options: Any) -> requests.Response:
        return requests.request(method, self.url + path, timeout=TIMEOUT_SECONDS, **options)

    def kill(self) -> None:
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()
