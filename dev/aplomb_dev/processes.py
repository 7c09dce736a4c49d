"""Starts the production server and maildev on free loopback ports, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path

from aplomb_dev.settings import REPOSITORY_DIRECTORY, DevSettings

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class Inbox:
    smtp_url: str
    directory: Path

    def read_messages(self) -> list[EmailMessage]:
        return [read_message(path) for path in self.directory.glob("*.eml")]


@dataclass(frozen=True)
class ServerProcess:
    url: str
    port: int
    process: subprocess.Popen[bytes]


def read_message(path: Path) -> EmailMessage:
    return message_from_bytes(path.read_bytes(), policy=policy.default)


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return server.getsockname()[1]


def wait_for_port(process: subprocess.Popen[bytes], port: int) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as client:
            if client.connect_ex((HOST, port)) == 0:
                return
        time.sleep(0.05)
    raise RuntimeError(f"{process.args} did not listen on port {port}; exit code {process.poll()}")


@contextmanager
def run_process(
    command: list[str], port: int, log_path: Path, environment: Mapping[str, str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Yield once `port` accepts connections. The working directory is that of `log_path`."""
    with (
        log_path.open("ab") as log,
        subprocess.Popen(command, cwd=log_path.parent, env=environment, stdout=log, stderr=log) as process,
    ):
        try:
            wait_for_port(process, port)
            yield process
        finally:
            process.terminate()


@contextmanager
def run_maildev(directory: Path) -> Iterator[Inbox]:
    port = find_free_port()
    inbox = Inbox(f"smtp://{HOST}:{port}", directory / "inbox")
    inbox.directory.mkdir()
    maildev = REPOSITORY_DIRECTORY / "node_modules/.bin/maildev"
    options = ["--ip", HOST, "--smtp", str(port), "--disable-web", "--mail-directory", str(inbox.directory)]
    with run_process([str(maildev), *options], port, directory / "maildev.log"):
        yield inbox


def create_production_environment(database_url: str, smtp_url: str, directory: Path) -> dict[str, str]:
    """The seven required settings. `dev/` is not on PYTHONPATH."""
    settings = DevSettings()
    return {
        "PATH": os.environ["PATH"],
        "PYTHONPATH": str(REPOSITORY_DIRECTORY / "server"),
        "DATABASE_URL": database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PUBLIC_URL": "https://aplomb.example.com",
        "SMTP_URL": smtp_url,
        "MAIL_FROM": str(settings.mail_from),
        "PHOTO_DIRECTORY": str(directory / "photos"),
        "POSE_MODEL_PATH": str(settings.pose_model_path),
    }


@contextmanager
def run_production_server(
    environment: Mapping[str, str], log_path: Path, port: int | None = None
) -> Iterator[ServerProcess]:
    port = port or find_free_port()
    command = [sys.executable, "-m", "uvicorn", "aplomb.main:app", "--host", HOST, "--port", str(port)]
    with run_process(command, port, log_path, environment) as process:
        yield ServerProcess(f"http://{HOST}:{port}", port, process)
