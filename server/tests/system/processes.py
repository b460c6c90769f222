"""Runs the production entry point as gunicorn would in a deployment, on loopback."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import suppress

import requests

from dev.settings import REPOSITORY_ROOT

SERVER_DIRECTORY = REPOSITORY_ROOT / "server"
TIMEOUT_SECONDS = 60


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} s"
        time.sleep(0.05)


def build_production_environment(settings):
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
    def __init__(self, environment, log_path):
        self.environment = environment
        self.log_path = log_path
        self.address = f"127.0.0.1:{find_free_port()}"
        self.url = f"http://{self.address}"
        self.start()

    def start(self):
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                [sys.executable, "-m", "gunicorn", "--bind", self.address],
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stderr=log_file,
                start_new_session=True,
            )
        wait_until(self.is_healthy)

    def is_healthy(self):
        assert self.process.poll() is None, self.log_path.read_text()
        with suppress(requests.RequestException):
            return self.send("GET", "/health").ok
        return False

    def send(self, method, path, **options):
        return requests.request(method, self.url + path, timeout=TIMEOUT_SECONDS, **options)

    def kill(self):
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()
